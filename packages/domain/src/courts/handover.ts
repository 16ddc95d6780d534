import type { Group } from "../group/schema";
import { listSides } from "../group/tournaments";
import type { Tournament } from "../tournament/types";
import { hasCourts } from "./gymCourts";
import { listRefereeOnlyIds, setRefereeOnlyPlayers } from "./refereeOnly";
import { updateCourtPlans } from "./updateCourtPlans";

export interface CourtHandover {
  finishedSide: Tournament;
  runningSide: Tournament;
}

/** Defined while a finished side of a pair holds courts and the other side is running. */
export function findCourtHandover(sides: readonly Tournament[]): CourtHandover | undefined {
  const finishedSide = sides.find((side) => side.status === "done" && hasCourts(side));
  const runningSide = sides.find(({ status }) => status !== "done");
  return finishedSide && runningSide && { finishedSide, runningSide };
}

/** Moves the finished side's courts to the running side, with its referee-only players who are not entrants. */
export function handOverCourts(group: Group, tournamentId: string): Group {
  const handover = findCourtHandover(listSides(group, tournamentId));
  if (!handover) return group;
  const { runningSide, finishedSide } = handover;
  // The running side's courts come first, so that each of its pools keeps its court.
  const courtNumbers = [...runningSide.courtPlan.courtNumbers, ...finishedSide.courtPlan.courtNumbers];
  const changedGroup = updateCourtPlans(group, tournamentId, (side) => ({
    courtNumbers: side === runningSide ? courtNumbers : []
  }));
  return setRefereeOnlyPlayers(changedGroup, tournamentId, listRefereeOnlyIds(group, tournamentId));
}
