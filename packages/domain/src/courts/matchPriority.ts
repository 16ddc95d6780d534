import { sortByKeys } from "../common";
import type { Match, Tournament } from "../tournament/types";
import {
  countMatchesByPlayer,
  getBusyPlayerIds,
  isReadyMatch,
  type Booking,
  type ReadyMatch
} from "./readyMatches";

/** The returned function counts the matches in the longest dependency chain that starts at `matchId`. */
function createChainCounter(matches: readonly Match[]): (matchId: string | undefined) => number {
  const openMatchesById = new Map<string | undefined, Match>();
  for (const match of matches) {
    if (match.phase !== "pool" && match.status !== "done") openMatchesById.set(match.id, match);
  }
  const chainLengths = new Map<Match, number>();
  return function getChainLength(matchId): number {
    const match = openMatchesById.get(matchId);
    if (!match) return 0;
    const chainLength =
      chainLengths.get(match) ??
      1 + Math.max(getChainLength(match.nextMatchId), getChainLength(match.loserNextMatchId));
    chainLengths.set(match, chainLength);
    return chainLength;
  };
}

/**
 * By player id, the rotations since their latest played result, at one result per court and rotation. The
 * order of entry within a rotation is arbitrary, and ranking by it would break up the rounds of a pool.
 */
function countWaitedRotations({ entrants, results, courtPlan }: Tournament): Map<string, number> {
  const playedResults = results.filter(({ isAbsence }) => !isAbsence);
  const laterResultCounts = entrants.map(() => playedResults.length);
  playedResults.forEach(({ entrantIndexA, entrantIndexB }, index) => {
    laterResultCounts[entrantIndexA] = laterResultCounts[entrantIndexB] = playedResults.length - 1 - index;
  });
  const courtCount = Math.max(1, courtPlan.courtNumbers.length);
  return new Map(
    entrants.map(({ playerId }, index) => [playerId, Math.floor(laterResultCounts[index] / courtCount)])
  );
}

/**
 * The ready matches without a booking, in the order in which they get a court: most play left behind the
 * match, then longest wait. A match with a live score comes before that order, and a deferred match after it.
 * The players of `bookings` rank as they will when their match ends.
 */
export function sortWaitingMatches(
  tournament: Tournament,
  matches: readonly Match[],
  bookings: readonly Booking[]
): ReadyMatch[] {
  const bookedMatches = new Set(bookings.map(({ match }) => match));
  const waitingMatches = matches.filter(isReadyMatch).filter((match) => !bookedMatches.has(match));
  const remainingCounts = countMatchesByPlayer(waitingMatches);
  const waitedRotations = countWaitedRotations(tournament);
  for (const playerId of getBusyPlayerIds(bookings)) waitedRotations.set(playerId, -1);
  const getChainLength = createChainCounter(matches);
  const { deferredMatchIds = [] } = tournament.courtPlan;
  const sumOverPlayers = (values: Map<string, number>, match: ReadyMatch): number =>
    (values.get(match.playerAId) ?? 0) + (values.get(match.playerBId) ?? 0);

  return sortByKeys(waitingMatches, (match) => [
    deferredMatchIds.indexOf(match.id),
    match.id in tournament.liveScores ? 0 : 1,
    -(match.phase === "pool" ? sumOverPlayers(remainingCounts, match) : getChainLength(match.id)),
    -sumOverPlayers(waitedRotations, match)
  ]);
}
