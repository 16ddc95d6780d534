import type { Group } from "../group/schema";
import type { Tournament } from "../tournament/types";
import { listSides, updateCourtPlans } from "./linkedSides";

export interface CourtHandover {
  finishedSide: Tournament;
  runningSide: Tournament;
}

/** Defined while a finished side of a pair holds courts and the other side is running. */
export function findCourtHandover(sides: readonly Tournament[]): CourtHandover | undefined {
  const finishedSide = sides.find(
    ({ status, courtPlan }) => status === "done" && courtPlan.courtNumbers.length > 0
  );
  const runningSide = sides.find(({ status }) => status !== "done");
  return finishedSide && runningSide && { finishedSide, runningSide };
}

/** Moves the courts and the referee-only players of the finished side to the running side. */
export function handOverCourts(group: Group, tournamentId: string): Group {
  const handover = findCourtHandover(listSides(group, tournamentId));
  if (!handover) return group;
  // The running side's courts come first, so that each of its pools keeps its court.
  const plans = [handover.runningSide.courtPlan, handover.finishedSide.courtPlan];
  return updateCourtPlans(group, tournamentId, (side) => {
    const ownPlans = side === handover.runningSide ? plans : [];
    return {
      courtNumbers: ownPlans.flatMap(({ courtNumbers }) => courtNumbers),
      refereeOnlyIds: ownPlans.flatMap(({ refereeOnlyIds = [] }) => refereeOnlyIds)
    };
  });
}
