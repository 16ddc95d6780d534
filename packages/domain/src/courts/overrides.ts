import { DomainError } from "../common";
import { applyCourtPlan } from "../tournament/changes/settleChange";
import { findMatch } from "../tournament/derive/listMatches";
import type { Tournament } from "../tournament/types";
import { getPoolCourts } from "./courtPerPool";
import { listGymCourts, type GymCourt } from "./gymCourts";
import { listBookings, listCallCandidates } from "./queue";
import {
  hasAnyPlayer,
  isReadyMatch,
  listMatchPlayerIds,
  type Booking,
  type ReadyMatch
} from "./readyMatches";

/** The booking, on a court other than `court`, that holds a player of `match`. */
function findConflict(bookings: readonly Booking[], match: ReadyMatch, court: number): Booking | undefined {
  const playerIds = new Set(listMatchPlayerIds(match));
  return bookings.find(
    (booking) =>
      booking.match.id !== match.id && booking.court !== court && hasAnyPlayer(booking.match, playerIds)
  );
}

/** The courts that `moveMatchToCourt` accepts for `match`, other than its own. */
export function listTargetCourts(tournament: Tournament, match: ReadyMatch): GymCourt[] {
  const bookings = listBookings(tournament);
  return listGymCourts([tournament]).filter(
    ({ court }) => court !== match.court && !findConflict(bookings, match, court)
  );
}

/**
 * Puts a ready match on `court`. The match that was there takes the court that `matchId` leaves, or returns
 * to the queue when it leaves none.
 */
export function moveMatchToCourt(tournament: Tournament, matchId: string, court: number): Tournament {
  const { courtPlan } = tournament;
  const match = findMatch(tournament, matchId);
  if (!isReadyMatch(match))
    throw new DomainError("matchNotReady", { matchId }, `matchId ${matchId} is not ready`);
  if (!courtPlan.courtNumbers.includes(court)) {
    throw new DomainError("courtNotFound", { court }, `tournament ${tournament.id} has no court ${court}`);
  }
  const conflict = findConflict(listBookings(tournament), match, court);
  if (conflict) {
    throw new DomainError(
      "playerOnCourt",
      { court: conflict.court },
      `a player of matchId ${matchId} is on court ${conflict.court}`
    );
  }
  const otherAssignments = courtPlan.assignments
    .filter((assignment) => assignment.matchId !== matchId)
    .flatMap((assignment) => {
      if (assignment.court !== court) return assignment;
      return match.court ? { ...assignment, court: match.court } : [];
    });
  const assignments = [...otherAssignments, { matchId, court, refereeId: match.refereeId }];
  return applyCourtPlan(tournament, { ...courtPlan, assignments });
}

/**
 * The match that takes `court` when its match is sent back. A match is usually sent back because a player is
 * not ready, so one without either player comes first.
 */
export function findReplacementMatch(tournament: Tournament, court: number): ReadyMatch | undefined {
  const bookings = listBookings(tournament);
  const poolCourts = getPoolCourts(tournament);
  return listCallCandidates(tournament).find(
    (match) => (poolCourts.get(match.poolId) ?? court) === court && !findConflict(bookings, match, court)
  );
}

/** Sends a match from its court to the back of the queue. Its live score is kept. */
export function deferMatch(tournament: Tournament, matchId: string): Tournament {
  const { courtPlan } = tournament;
  const court = findMatch(tournament, matchId)?.court;
  if (!court) throw new DomainError("matchNotOnCourt", { matchId }, `matchId ${matchId} has no court`);
  const replacement = findReplacementMatch(tournament, court);
  if (!replacement) {
    throw new DomainError("noReplacementMatch", { court }, `no other match can start on court ${court}`);
  }
  return applyCourtPlan(tournament, {
    ...courtPlan,
    deferredMatchIds: [...(courtPlan.deferredMatchIds ?? []), matchId],
    assignments: courtPlan.assignments.map((assignment) =>
      assignment.court === court ? { matchId: replacement.id, court } : assignment
    )
  });
}
