import { DomainError } from "../common";
import type { Gender, Player } from "../roster/schema";
import { sortByLevel } from "./drawOrder";

type Pools = readonly (readonly Player[])[];

type PoolDropTarget = { playerId: string } | { poolIndex: number };

interface PoolEdit {
  pools: Player[][];
  /** The pool that the player joined. */
  poolIndex: number;
  /** The player who went the other way, unless the edit was a plain move. */
  swappedPlayerId?: string;
}

export interface PoolComposition {
  genderCounts: Record<Gender, number>;
  meanLevel: number;
}

function locatePlayer(pools: Pools, playerId: string): { player: Player; poolIndex: number } {
  for (const [poolIndex, pool] of pools.entries()) {
    const player = pool.find(({ id }) => id === playerId);
    if (player) return { player, poolIndex };
  }
  throw new DomainError("playerNotFound", { playerId }, `no pool has playerId ${playerId}`);
}

/** The nearest level; among those, the same gender. */
function findMostSimilarPlayer(pool: readonly Player[], player: Player): Player {
  const getDistance = (other: Player): number =>
    2 * Math.abs(other.level - player.level) + Number(other.gender !== player.gender);
  return pool.reduce((nearest, other) => (getDistance(other) < getDistance(nearest) ? other : nearest));
}

/**
 * A player target swaps the two players. A pool target moves the player, or swaps them with that pool's most
 * similar player when sizes would differ by more than 1. Undefined when `target` is in the player's own pool.
 */
export function editPools(pools: Pools, playerId: string, target: PoolDropTarget): PoolEdit | undefined {
  const { player, poolIndex: sourceIndex } = locatePlayer(pools, playerId);
  const { player: targetPlayer, poolIndex } =
    "playerId" in target ? locatePlayer(pools, target.playerId) : { ...target, player: undefined };
  if (poolIndex === sourceIndex) return undefined;
  const hasVacancy = pools[poolIndex].length < pools[sourceIndex].length;
  const swappedPlayer =
    targetPlayer ?? (hasVacancy ? undefined : findMostSimilarPlayer(pools[poolIndex], player));
  const editedPools = pools.map((pool) =>
    pool.filter((other) => other !== player && other !== swappedPlayer)
  );
  editedPools[poolIndex].push(player);
  if (swappedPlayer) editedPools[sourceIndex].push(swappedPlayer);
  return { pools: editedPools.map(sortByLevel), poolIndex, swappedPlayerId: swappedPlayer?.id };
}

/** `meanLevel` is 0 when `players` is empty. */
export function getPoolComposition(players: readonly Player[]): PoolComposition {
  const genderCounts = { F: 0, M: 0, X: 0 };
  let levelSum = 0;
  for (const { gender, level } of players) {
    genderCounts[gender]++;
    levelSum += level;
  }
  return { genderCounts, meanLevel: levelSum / Math.max(1, players.length) };
}
