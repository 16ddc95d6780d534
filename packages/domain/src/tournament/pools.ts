import { DomainError } from "../common";
import type { Pool, Tournament } from "./types";

const LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** A quick tournament with more players is a single elimination. */
export const MAX_ROUND_ROBIN_PLAYER_COUNT = 8;

export function createPool(tournamentId: string, index: number, playerIds: readonly string[]): Pool {
  return { id: `p${index}`, tournamentId, index, playerIds: [...playerIds] };
}

export function getPool({ id, pools }: Tournament, poolId: string): Pool {
  const pool = pools.find((candidate) => candidate.id === poolId);
  if (pool) return pool;
  throw new DomainError("poolNotFound", { poolId }, `tournament ${id} has no poolId ${poolId}`);
}

/** 0 → "A", 25 → "Z", 26 → "AA". */
export function getPoolLetter(poolIndex: number): string {
  const prefix = poolIndex < LETTERS.length ? "" : getPoolLetter(Math.floor(poolIndex / LETTERS.length) - 1);
  return prefix + LETTERS[poolIndex % LETTERS.length];
}

/** "Pool A", or "Round robin" for the only pool of a quick tournament. */
export function getPoolName({ formula }: Pick<Tournament, "formula">, poolIndex: number): string {
  return formula.kind === "quick" ? "Round robin" : `Pool ${getPoolLetter(poolIndex)}`;
}
