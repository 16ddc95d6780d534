import type { AtpTable } from "../cycle/atpTable";
import { listSessionPositions } from "../cycle/sessions";
import type { Group } from "../group/schema";
import { listLinkedTournaments } from "../group/tournaments";
import { findRosterPlayer } from "../roster/players";
import { LEVELS, type Level, type Player } from "../roster/schema";
import type { Tournament } from "../tournament/types";

export interface LevelProposal {
  player: Player;
  position: number;
  playerCount: number;
  level: Level;
  /** Present for a cycle. */
  missedSessionCount?: number;
}

/**
 * Each quartile of a ranking is one level. The `tiedCount` players who share `position` take the quartile
 * of their midpoint, and a midpoint on a boundary takes the higher level.
 */
function getQuartileLevel(position: number, tiedCount: number, playerCount: number): Level {
  const midpoint = position - 1 + tiedCount / 2;
  return LEVELS[LEVELS.length - Math.ceil((LEVELS.length * midpoint) / playerCount)];
}

/**
 * Covers each finished side of a pair. A split by level is always ranked class-wide: by itself, the lower
 * side's winner would get level 4 and the last of the upper side level 1.
 */
export function proposeTournamentLevels(group: Group, tournament: Tournament): LevelProposal[] {
  const entries = listSessionPositions(listLinkedTournaments(group, tournament), "class");
  return entries.flatMap(({ playerId, tournamentId, position, playerCount }) => {
    const player = findRosterPlayer(group, playerId);
    const tiedEntries = entries.filter(
      (other) => other.position === position && other.tournamentId === tournamentId
    );
    const level = getQuartileLevel(position, tiedEntries.length, playerCount);
    return player ? { player, position, playerCount, level } : [];
  });
}

export function proposeCycleLevels({ rows }: AtpTable): LevelProposal[] {
  return rows.map(({ player, rank, missedSessionIndexes }) => ({
    player,
    position: rank,
    playerCount: rows.length,
    level: getQuartileLevel(rank, rows.filter((other) => other.rank === rank).length, rows.length),
    missedSessionCount: missedSessionIndexes.length
  }));
}
