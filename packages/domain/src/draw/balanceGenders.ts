import type { RandomSource } from "../common";
import { GENDERS, LEVELS, type Player } from "../roster/schema";
import { findExchangeChain, getImbalance, type Exchange, type PoolSlot } from "./exchangeChain";

export interface PoolDraw {
  pools: Player[][];
  /** True when mixed balancing had to exchange players of different levels. */
  hasCrossLevelExchange: boolean;
}

const MAX_LEVEL_GAP = LEVELS.length - 1;
/** Bounds the restarts: their count is this figure divided by the player count. */
const RESTART_BUDGET = 8_000;

function applyExchange([firstSlot, secondSlot]: Exchange): void {
  [firstSlot.player, secondSlot.player] = [secondSlot.player, firstSlot.player];
}

function applySameLevelChains(pools: PoolSlot[][]): void {
  for (let chain = findExchangeChain(pools, 0); chain; chain = findExchangeChain(pools, 0)) {
    chain.forEach(applyExchange);
  }
}

/** Undefined exactly when the F counts and the M counts of `pools` each differ by at most 1. */
function findNearestLevelChain(pools: PoolSlot[][]): Exchange[] | undefined {
  for (let levelGap = 1; levelGap <= MAX_LEVEL_GAP; levelGap++) {
    const chain = findExchangeChain(pools, levelGap);
    if (chain) return chain;
  }
  return undefined;
}

/** The imbalance if F and M could each be balanced without regard to the other. */
function getImbalanceLowerBound(pools: PoolSlot[][]): number {
  let lowerBound = 0;
  for (const ignoredGender of ["F", "M"]) {
    const relaxedPools = pools.map((slots) =>
      slots.map(({ player }): PoolSlot => ({
        player: player.gender === ignoredGender ? { ...player, gender: "X" } : player
      }))
    );
    applySameLevelChains(relaxedPools);
    lowerBound += getImbalance(relaxedPools);
  }
  return lowerBound;
}

/**
 * With two genders, the chains are the augmenting paths of a convex flow and reach the optimum. With three
 * they can stop at a local minimum, so the search restarts from random same-level exchanges.
 */
function balanceWithinLevels(pools: PoolSlot[][], getRandomInteger: RandomSource): void {
  applySameLevelChains(pools);
  const slots = pools.flat();
  if (new Set(slots.map(({ player }) => player.gender)).size < GENDERS.length) return;
  if (!findNearestLevelChain(pools)) return;
  const lowerBound = getImbalanceLowerBound(pools);
  for (let cost = 0; cost < RESTART_BUDGET && getImbalance(pools) > lowerBound; cost += slots.length) {
    const previousPlayers = slots.map(({ player }) => player);
    const previousImbalance = getImbalance(pools);
    for (const level of LEVELS) {
      const levelSlots = slots.filter(({ player }) => player.level === level);
      const pickSlot = (): PoolSlot => levelSlots[getRandomInteger(levelSlots.length)];
      if (levelSlots.length > 1) applyExchange([pickSlot(), pickSlot()]);
    }
    applySameLevelChains(pools);
    if (getImbalance(pools) > previousImbalance) {
      slots.forEach((slot, index) => (slot.player = previousPlayers[index]));
    }
  }
}

/**
 * Evens out the F count and the M count between pools by exchanging players of the same level. Where that is
 * not enough and `canCrossLevels` is true, it exchanges the nearest levels until each differs by at most 1.
 */
export function balanceGenders(
  playerPools: readonly (readonly Player[])[],
  canCrossLevels: boolean,
  getRandomInteger: RandomSource
): PoolDraw {
  const pools = playerPools.map((players) => players.map((player) => ({ player })));
  balanceWithinLevels(pools, getRandomInteger);
  let chain = canCrossLevels ? findNearestLevelChain(pools) : undefined;
  const hasCrossLevelExchange = chain !== undefined;
  while (chain) {
    chain.forEach(applyExchange);
    applySameLevelChains(pools);
    chain = findNearestLevelChain(pools);
  }
  return { pools: pools.map((slots) => slots.map(({ player }) => player)), hasCrossLevelExchange };
}
