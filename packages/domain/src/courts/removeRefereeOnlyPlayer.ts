import { applyCourtPlan } from "../tournament/changes/settleChange";
import type { Tournament } from "../tournament/types";

/** Returns `tournament` itself when `playerId` is not one of its referee-only players. */
export function removeRefereeOnlyPlayer(tournament: Tournament, playerId: string): Tournament {
  const { courtPlan } = tournament;
  if (!courtPlan.refereeOnlyIds?.includes(playerId)) return tournament;
  const refereeOnlyIds = courtPlan.refereeOnlyIds.filter((id) => id !== playerId);
  return applyCourtPlan(tournament, { ...courtPlan, refereeOnlyIds });
}
