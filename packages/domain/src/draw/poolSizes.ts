import { MIN_POOL_SIZE } from "./schema";

/**
 * The pool sizes, largest first; they differ by at most 1. `MIN_POOL_SIZE` takes precedence over `poolSize`,
 * so 5 players at `poolSize` 4 form one pool of 5. Empty when `playerCount` is below `MIN_POOL_SIZE`.
 */
export function getPoolSizes(playerCount: number, poolSize: number): number[] {
  const poolCount = Math.min(Math.ceil(playerCount / poolSize), Math.floor(playerCount / MIN_POOL_SIZE));
  return Array.from({ length: poolCount }, (_, poolIndex) =>
    Math.ceil((playerCount - poolIndex) / poolCount)
  );
}
