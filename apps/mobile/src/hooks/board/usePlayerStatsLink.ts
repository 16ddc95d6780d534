import { router } from "expo-router";

import { paths } from "../../navigation/paths";
import { useAppState } from "../../providers/AppProvider";

/**
 * Returns a function that gives the press handler which opens a player's statistics in `tournamentId`, or
 * undefined for a deleted player.
 */
export function usePlayerStatsLink(
  groupId: string,
  tournamentId: string
): (playerId: string) => (() => void) | undefined {
  const players = useAppState((state) => state.groups.find(({ id }) => id === groupId)?.players);
  return (playerId) =>
    players?.some(({ id, deleted }) => id === playerId && !deleted)
      ? () => router.navigate(paths.toPlayerStats(groupId, playerId, { tournamentId }))
      : undefined;
}
