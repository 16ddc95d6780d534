import { memoizeByIdentity, sortByKeys } from "../common";
import { listMatches, listReadyMatches } from "../tournament/derive/listMatches";
import type { Tournament } from "../tournament/types";
import { getPoolCourts } from "./courtPerPool";
import { sortWaitingMatches } from "./matchPriority";
import {
  getBusyPlayerIds,
  hasAnyPlayer,
  listMatchPlayerIds,
  type Booking,
  type ReadyMatch
} from "./readyMatches";

export interface QueueEntry {
  match: ReadyMatch;
  /** True while one of its players is on court. */
  isBlocked: boolean;
  /** The court that it will get, known with "One court per pool". */
  poolCourt?: number;
}

/** The matches on court, by court number. */
export function listBookings(tournament: Tournament): Booking[] {
  return listReadyMatches(tournament)
    .flatMap((match) => (match.court ? { match, court: match.court, refereeId: match.refereeId } : []))
    .sort((first, second) => first.court - second.court);
}

/** The bookings that the change from `previous` to `tournament` made, to announce them. */
export function listCourtCalls(previous: Tournament, tournament: Tournament): Booking[] {
  const getCallKey = ({ court, match }: Booking): string =>
    [court, ...listMatchPlayerIds(match).sort()].join();
  const previousKeys = new Set(listBookings(previous).map(getCallKey));
  return listBookings(tournament).filter((booking) => !previousKeys.has(getCallKey(booking)));
}

/** The ready matches without a court, in priority order. */
export const listWaitingMatches = memoizeByIdentity((tournament: Tournament): ReadyMatch[] =>
  sortWaitingMatches(tournament, listMatches(tournament), listBookings(tournament))
);

/** The waiting matches: those whose players are free, then the blocked ones, then the deferred ones. */
export function listCallCandidates(tournament: Tournament): ReadyMatch[] {
  const { deferredMatchIds = [] } = tournament.courtPlan;
  const busyPlayerIds = getBusyPlayerIds(listBookings(tournament));
  return sortByKeys(listWaitingMatches(tournament), (match) => [
    deferredMatchIds.indexOf(match.id),
    Number(hasAnyPlayer(match, busyPlayerIds))
  ]);
}

/**
 * "Who is next": the waiting matches expected in the next rotation, at most one per court and per player.
 * Those that can start at once come first. The actual order depends on which court is freed first.
 */
export const listNextMatches = memoizeByIdentity((tournament: Tournament): QueueEntry[] => {
  const { courtNumbers } = tournament.courtPlan;
  const busyPlayerIds = getBusyPlayerIds(listBookings(tournament));
  const poolCourts = getPoolCourts(tournament);
  const queuedPlayerIds = new Set<string>();
  const entries: QueueEntry[] = [];
  for (const match of listCallCandidates(tournament)) {
    if (entries.length === courtNumbers.length) break;
    const poolCourt = poolCourts.get(match.poolId);
    const isCourtTaken = poolCourt !== undefined && entries.some((entry) => entry.poolCourt === poolCourt);
    if (isCourtTaken || hasAnyPlayer(match, queuedPlayerIds)) continue;
    queuedPlayerIds.add(match.playerAId).add(match.playerBId);
    entries.push({ match, isBlocked: hasAnyPlayer(match, busyPlayerIds), poolCourt });
  }
  return entries;
});
