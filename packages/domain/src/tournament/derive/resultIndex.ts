import type { MatchNode } from "../plan/types";
import type { StoredResult, Tournament } from "../types";

const END_OF_CHAIN = -1;

/**
 * A chained hash table of `results`, keyed by the higher entrant index of each pair. It is rebuilt after
 * every score, so it uses two flat arrays and allocates nothing per result.
 */
interface ResultIndex {
  results: readonly StoredResult[];
  headIndexes: number[];
  nextIndexes: number[];
}

export function indexResults({ entrants, results }: Tournament): ResultIndex {
  const headIndexes = entrants.map(() => END_OF_CHAIN);
  const nextIndexes = results.map(({ entrantIndexA, entrantIndexB }, index) => {
    const key = Math.max(entrantIndexA, entrantIndexB);
    const nextIndex = headIndexes[key];
    headIndexes[key] = index;
    return nextIndex;
  });
  return { results, headIndexes, nextIndexes };
}

/** A result belongs to the match in which its two players meet at its stage, whatever the slot or side. */
export function findStoredResult(
  { results, headIndexes, nextIndexes }: ResultIndex,
  node: MatchNode,
  entrantIndexA: number,
  entrantIndexB: number
): StoredResult | undefined {
  const key = Math.max(entrantIndexA, entrantIndexB);
  for (let index = headIndexes[key]; index !== END_OF_CHAIN; index = nextIndexes[index]) {
    const result = results[index];
    if (result.entrantIndexA + result.entrantIndexB !== entrantIndexA + entrantIndexB) continue;
    if (result.matchId === node.id || result.matchId.startsWith(node.stagePrefix)) return result;
  }
  return undefined;
}
