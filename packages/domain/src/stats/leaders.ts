import { sortByKeys } from "../common";
import type { Group } from "../group/schema";
import type { Player } from "../roster/schema";
import { getGroupStats } from "./groupStats";

interface WinLeader {
  player: Player;
  /** Players with the same `winCount` share a rank. */
  rank: number;
  winCount: number;
}

/** The players who have won a match of a tournament: most wins first, then by point difference. */
export function listWinLeaders(group: Group, tournamentId: string): WinLeader[] {
  const rows = sortByKeys(
    getGroupStats(group, { tournamentId }).filter(({ winCount }) => winCount > 0),
    ({ winCount, pointsFor, pointsAgainst }) => [-winCount, pointsAgainst - pointsFor]
  );
  return rows.map(({ player, winCount }) => ({
    player,
    rank: rows.findIndex((row) => row.winCount === winCount) + 1,
    winCount
  }));
}
