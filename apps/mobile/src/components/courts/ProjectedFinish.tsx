import type { Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useTournament } from "../../hooks/common/useTournament";
import { useProjectedFinish } from "../../hooks/courts/useProjectedFinish";
import { AppText } from "../ui";

function FinishText({ tournament }: { tournament: Tournament }): ReactElement | null {
  const text = useProjectedFinish(tournament);
  return text ? (
    <AppText variant="caption" color="muted">
      {text}
    </AppText>
  ) : null;
}

/** Renders nothing without courts, and once the tournament is finished. */
export function ProjectedFinish({ tournamentId }: { tournamentId: string }): ReactElement | null {
  const context = useTournament(tournamentId);
  return context ? <FinishText key={tournamentId} tournament={context.tournament} /> : null;
}
