import { sortByKeys } from "../common";
import type { Match, Tournament } from "../tournament/types";
import { countMatchesByPlayer, getBusyPlayerIds, isReadyMatch, type Booking } from "./readyMatches";
import type { CourtPlan } from "./schema";

function getAvailableRefereeIds(tournament: Tournament, bookings: readonly Booking[]): Set<string> {
  const playerIds = new Set(tournament.entrants.map(({ playerId }) => playerId));
  for (const playerId of tournament.withdrawnPlayerIds) playerIds.delete(playerId);
  for (const playerId of tournament.courtPlan.refereeOnlyIds ?? []) playerIds.add(playerId);
  for (const playerId of getBusyPlayerIds(bookings)) playerIds.delete(playerId);
  return playerIds;
}

/**
 * Gives each booking a referee who is not playing, while one is available. A referee keeps their match
 * until they are called to play, so that refereeing never delays a match.
 */
export function assignReferees(
  tournament: Tournament,
  matches: readonly Match[],
  bookings: readonly Booking[],
  dutyCounts: CourtPlan["dutyCounts"] = {}
): Booking[] {
  const availableIds = getAvailableRefereeIds(tournament, bookings);
  const refereeIds = bookings.map(({ refereeId }) =>
    refereeId !== undefined && availableIds.delete(refereeId) ? refereeId : undefined
  );
  const readyCounts = countMatchesByPlayer(matches.filter(isReadyMatch));

  function takeReferee(candidateIds: readonly string[]): string | undefined {
    const [refereeId] = sortByKeys(
      candidateIds.filter((playerId) => availableIds.has(playerId)),
      // Among equal duty counts, the player with the fewest ready matches is the least likely to be called.
      (playerId) => [dutyCounts[playerId] ?? 0, readyCounts.get(playerId) ?? 0]
    );
    availableIds.delete(refereeId);
    return refereeId;
  }

  // Every pool takes from its own players before any match takes from another pool.
  bookings.forEach(({ match }, index) => {
    const pool = tournament.pools.find(({ id }) => id === match.poolId);
    const { refereeOnlyIds = [] } = tournament.courtPlan;
    if (pool) refereeIds[index] ??= takeReferee([...refereeOnlyIds, ...pool.playerIds]);
  });
  return bookings.map((booking, index) => ({
    ...booking,
    refereeId: refereeIds[index] ?? takeReferee([...availableIds])
  }));
}
