import type { Group } from "../group/schema";
import { listSides, putTournament } from "../group/tournaments";
import { applyCourtPlan } from "../tournament/changes/settleChange";
import type { Tournament } from "../tournament/types";
import type { CourtPlan } from "./schema";

/** Changes the court plan of `tournamentId` and of its linked side in one new `Group`. */
export function updateCourtPlans(
  group: Group,
  tournamentId: string,
  getChanges: (side: Tournament, sideIndex: number) => Partial<CourtPlan>
): Group {
  return listSides(group, tournamentId)
    .map((side, sideIndex) => applyCourtPlan(side, { ...side.courtPlan, ...getChanges(side, sideIndex) }))
    .reduce(putTournament, group);
}
