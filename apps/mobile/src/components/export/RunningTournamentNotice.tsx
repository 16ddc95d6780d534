import { formatList, type Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";

import { Notice } from "../ui";

/** Renders nothing when all of `tournaments` are finished. */
export function RunningTournamentNotice({
  tournaments
}: {
  tournaments: readonly Tournament[];
}): ReactElement | null {
  const names = tournaments.filter(({ status }) => status !== "done").map(({ name }) => name);
  if (names.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`Still running: ${formatList(names)}`}
      message="Players get nothing from a tournament until it is finished."
    />
  );
}
