import type { Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useProjectedFinish } from "../../hooks/courts/useProjectedFinish";
import { AppText } from "../ui";

/** Renders nothing without courts, and once the tournament is finished. Key it by the tournament id. */
export function ProjectedFinish({ tournament }: { tournament: Tournament }): ReactElement | null {
  const text = useProjectedFinish(tournament);
  return text ? (
    <AppText variant="caption" color="muted">
      {text}
    </AppText>
  ) : null;
}
