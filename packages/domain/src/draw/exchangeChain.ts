import { LEVELS, type Gender, type Player } from "../roster/schema";

/** A position in a pool. An exchange swaps the players of two slots. */
export interface PoolSlot {
  player: Player;
}

export type Exchange = readonly [outgoingSlot: PoolSlot, incomingSlot: PoolSlot];

type SlotPools = readonly (readonly PoolSlot[])[];

/** A slot at one end of a chain, with the amount by which its pool's imbalance would fall. */
interface Endpoint {
  slot: PoolSlot;
  gain: number;
}

/** Every array is indexed by level. */
interface ExchangeGraph {
  sources: (Endpoint | undefined)[];
  targets: (Endpoint | undefined)[];
  /** By incoming level, then outgoing level: the two slots of a pool that can continue a chain. */
  links: (Exchange | undefined)[][];
}

/** A chain moves the first gender forward and the second backward, so each pair needs one direction only. */
const GENDER_PAIRS = [
  ["F", "M"],
  ["F", "X"],
  ["M", "X"]
] as const;

function countGender(pool: readonly PoolSlot[], gender: Gender): number {
  let count = 0;
  for (const slot of pool) if (slot.player.gender === gender) count++;
  return count;
}

/** The sum of the squared F and M counts. It is lowest when each count differs by at most 1 between pools. */
export function getImbalance(pools: SlotPools): number {
  return pools.reduce((sum, pool) => sum + countGender(pool, "F") ** 2 + countGender(pool, "M") ** 2, 0);
}

function buildGraph(pools: SlotPools, outgoingGender: Gender, incomingGender: Gender): ExchangeGraph {
  const graph: ExchangeGraph = { sources: [], targets: [], links: [[], ...LEVELS.map(() => [])] };
  const incomingWeight = incomingGender === "X" ? 0 : 1;
  for (const pool of pools) {
    const surplus = countGender(pool, outgoingGender) - incomingWeight * countGender(pool, incomingGender);
    for (const slot of pool) {
      const { gender, level } = slot.player;
      if (gender !== outgoingGender && gender !== incomingGender) continue;
      const isSource = gender === outgoingGender;
      const endpoints = isSource ? graph.sources : graph.targets;
      const gain = 2 * (isSource ? surplus : -surplus) - 1 - incomingWeight;
      if (gain > (endpoints[level]?.gain ?? -Infinity)) endpoints[level] = { slot, gain };
      if (isSource) continue;
      for (const nextSlot of pool) {
        if (nextSlot.player.gender === outgoingGender) {
          graph.links[level][nextSlot.player.level] ??= [nextSlot, slot];
        }
      }
    }
  }
  return graph;
}

/** Breadth-first search over levels. A shortest chain visits no level twice, so it uses no slot twice. */
function searchGraph(
  { sources, targets, links }: ExchangeGraph,
  maxLevelGap: number
): Exchange[] | undefined {
  const queue = sources.flatMap((source) =>
    source ? [{ ...source, chain: [] as Exchange[], levelGap: 0 }] : []
  );
  for (const { slot, gain, chain, levelGap: previousGap } of queue) {
    for (const level of LEVELS) {
      const target = targets[level];
      const levelGap = previousGap + Math.abs(level - slot.player.level);
      if (!target || levelGap > maxLevelGap) continue;
      if (gain + target.gain > 0) return [...chain, [slot, target.slot]];
      for (const link of links[level]) {
        if (!link) continue;
        const [nextSlot, incomingSlot] = link;
        const nextChain: Exchange[] = [...chain, [slot, incomingSlot]];
        const isVisited = nextChain.some(([{ player }]) => player.level === nextSlot.player.level);
        if (!isVisited) queue.push({ slot: nextSlot, gain, chain: nextChain, levelGap });
      }
    }
  }
  return undefined;
}

/**
 * Finds exchanges that lower `getImbalance` and whose level differences total at most `maxLevelGap`.
 * Only the first and the last pool of the chain change their gender counts.
 */
export function findExchangeChain(pools: SlotPools, maxLevelGap: number): Exchange[] | undefined {
  for (const [outgoingGender, incomingGender] of GENDER_PAIRS) {
    const chain = searchGraph(buildGraph(pools, outgoingGender, incomingGender), maxLevelGap);
    if (chain) return chain;
  }
  return undefined;
}
