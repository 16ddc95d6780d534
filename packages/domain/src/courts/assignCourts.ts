import { isJsonEqual } from "../common";
import type { Match, Tournament } from "../tournament/types";
import { assignReferees } from "./assignReferees";
import { getPoolCourts } from "./courtPerPool";
import { sortWaitingMatches } from "./matchPriority";
import { hasAnyPlayer, isReadyMatch, type Booking, type ReadyMatch } from "./readyMatches";
import { recordDuties } from "./recordDuties";
import type { CourtAssignment, CourtPlan } from "./schema";

/** Keeps each assignment that is still valid, then fills the free courts in priority order. */
function bookCourts(
  tournament: Tournament,
  matches: readonly Match[],
  matchesById: ReadonlyMap<string, Match>
): Booking[] {
  const { courtNumbers, assignments, hasReferees } = tournament.courtPlan;
  const freeCourts = new Set(courtNumbers);
  const busyPlayerIds = new Set<string>();
  const bookings: Booking[] = [];

  function tryBooking(match: ReadyMatch, court: number, refereeId?: string): void {
    if (hasAnyPlayer(match, busyPlayerIds) || !freeCourts.delete(court)) return;
    busyPlayerIds.add(match.playerAId).add(match.playerBId);
    bookings.push({ match, court, refereeId });
  }

  for (const { matchId, court, refereeId } of assignments) {
    const match = matchesById.get(matchId);
    if (isReadyMatch(match)) tryBooking(match, court, hasReferees ? refereeId : undefined);
  }
  const poolCourts = getPoolCourts(tournament);
  for (const match of freeCourts.size > 0 ? sortWaitingMatches(tournament, matches, bookings) : []) {
    tryBooking(match, poolCourts.get(match.poolId) ?? Math.min(...freeCourts));
    if (freeCourts.size === 0) break;
  }
  return bookings;
}

function toAssignment({ match, court, refereeId }: Booking): CourtAssignment {
  return { matchId: match.id, court, ...(refereeId !== undefined && { refereeId }) };
}

/**
 * The court plan of `tournament` once its derived `matches` have changed. It ignores the `court` and
 * `refereeId` of `matches`, and returns `tournament.courtPlan` itself when nothing changes.
 */
export function assignCourts(tournament: Tournament, matches: readonly Match[]): CourtPlan {
  const plan = tournament.courtPlan;
  if (plan.courtNumbers.length + plan.assignments.length === 0 && !plan.refereeIdsByMatchKey) return plan;

  const matchesById = new Map(matches.map((match) => [match.id, match]));
  const duties = recordDuties(tournament);
  let bookings = tournament.status === "done" ? [] : bookCourts(tournament, matches, matchesById);
  if (plan.hasReferees) bookings = assignReferees(tournament, matches, bookings, duties.dutyCounts);
  const nextPlan: CourtPlan = { ...plan, ...duties, assignments: bookings.map(toAssignment) };
  nextPlan.deferredMatchIds &&= nextPlan.deferredMatchIds.filter(
    (matchId) => isReadyMatch(matchesById.get(matchId)) && !bookings.some(({ match }) => match.id === matchId)
  );
  return isJsonEqual(nextPlan, plan) ? plan : nextPlan;
}
