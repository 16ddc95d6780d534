import type { Group } from "../group/schema";
import { listRosterPlayers } from "../roster/names";
import type { Player } from "../roster/schema";
import { indexChallengeMatches } from "./playerMatches";
import { getPlayerStats, type PlayerStats } from "./playerStats";
import { summarizePlayer, type PlayerSummary } from "./playerSummary";
import { resolveScope, type StatsScope } from "./scope";

export interface GroupStatsRow extends PlayerSummary {
  player: Player;
}

/** One row for each player who is not deleted, by name. */
export function getGroupStats(group: Group, scope?: StatsScope): GroupStatsRow[] {
  const { tournaments, challenges } = resolveScope(group, scope);
  const challengeIndex = indexChallengeMatches(challenges);
  return listRosterPlayers(group.players).map((player) => ({
    player,
    ...summarizePlayer(player.id, tournaments, challengeIndex.get(player.id))
  }));
}

export function getScopedPlayerStats(group: Group, playerId: string, scope?: StatsScope): PlayerStats {
  const { tournaments, challenges } = resolveScope(group, scope);
  return getPlayerStats(playerId, tournaments, challenges);
}
