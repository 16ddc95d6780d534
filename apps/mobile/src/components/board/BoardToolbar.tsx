import { getTournamentProgress, type Tournament } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { ProgressBar } from "../ui";
import { SideSwitch } from "./SideSwitch";

interface BoardToolbarProps {
  tournament: Tournament;
  /** `tournament` alone, or both sides of its pair. */
  tournaments: readonly Tournament[];
}

export function BoardToolbar({ tournament, tournaments }: BoardToolbarProps): ReactElement {
  return (
    <>
      {tournaments.length > 1 ? (
        <SideSwitch
          tournaments={tournaments}
          selectedId={tournament.id}
          onSelect={({ id }) => router.setParams({ tournamentId: id })}
        />
      ) : (
        <ProgressBar fraction={getTournamentProgress(tournament).percent / 100} />
      )}
    </>
  );
}
