import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { drawPools, getDrawOrder } from "../../src";
import {
  countGender,
  createClassArbitrary,
  getSpread,
  listLevels,
  parsePlayers,
  poolSizeArbitrary,
  PROPERTY_OPTIONS
} from "./drawArbitraries";

function drawWithBaseline(players, poolSize, seeding, randomSeed) {
  const drawOrder = getDrawOrder(players, randomSeed);
  return {
    ...drawPools(drawOrder, { poolSize, seeding, mixedBalancing: true }, randomSeed),
    baselinePools: drawPools(drawOrder, { poolSize, seeding, mixedBalancing: false }, randomSeed).pools
  };
}

function assertEachDraw(classOptions, seedings, assertDraw) {
  fc.assert(
    fc.property(
      createClassArbitrary(classOptions),
      poolSizeArbitrary,
      fc.constantFrom(...seedings),
      fc.nat(),
      (...inputs) => assertDraw(drawWithBaseline(...inputs))
    ),
    PROPERTY_OPTIONS
  );
}

function isBalanced(pools) {
  return ["F", "M"].every((gender) => getSpread(pools.map((pool) => countGender(pool, gender))) <= 1);
}

const getPoolCost = (pool) => countGender(pool, "F") ** 2 + countGender(pool, "M") ** 2;
const getTotalCost = (pools) => pools.reduce((sum, pool) => sum + getPoolCost(pool), 0);

/** Exhaustive oracle: the lowest `getTotalCost` of the assignments that keep the levels of every pool. */
function findMinimumCost(pools) {
  const remainingCounts = {};
  for (const { gender, level } of pools.flat())
    remainingCounts[gender + level] = (remainingCounts[gender + level] ?? 0) + 1;
  const cache = {};
  function fillPool(poolIndex, assigned) {
    if (poolIndex === pools.length) return 0;
    if (assigned.length === pools[poolIndex].length) {
      return (
        getPoolCost(assigned) + (cache[Object.values(remainingCounts).join()] ??= fillPool(poolIndex + 1, []))
      );
    }
    const { level } = pools[poolIndex][assigned.length];
    let minimumCost = Infinity;
    for (const gender of ["F", "M", "X"].filter((candidate) => remainingCounts[candidate + level] > 0)) {
      remainingCounts[gender + level]--;
      minimumCost = Math.min(minimumCost, fillPool(poolIndex, [...assigned, { gender }]));
      remainingCounts[gender + level]++;
    }
    return minimumCost;
  }
  return fillPool(0, []);
}

test("the F count and the M count each differ by at most 1 between pools", () => {
  for (const genders of [
    ["F", "M"],
    ["F", "M", "M", "M"],
    ["F", "M", "X"],
    ["F", "X"]
  ]) {
    assertEachDraw({ genders }, ["snake", "random"], ({ pools }) => assert.ok(isBalanced(pools)));
  }
});

test("every pool keeps its levels unless a cross-level exchange is reported", () => {
  assertEachDraw({}, ["snake", "random"], ({ pools, baselinePools, hasCrossLevelExchange }) =>
    assert.equal(String(listLevels(pools)) !== String(listLevels(baselinePools)), hasCrossLevelExchange)
  );
});

test("levels are crossed only when an exhaustive search finds no balanced same-level assignment", () => {
  for (const classOptions of [{ genders: ["F", "M"], maxLength: 24 }, { maxLength: 16 }]) {
    assertEachDraw(classOptions, ["snake", "random"], ({ pools, baselinePools, hasCrossLevelExchange }) =>
      assert.equal(hasCrossLevelExchange, findMinimumCost(baselinePools) > getTotalCost(pools))
    );
  }
});

test("level seeding never crosses levels", () => {
  assertEachDraw({}, ["level"], ({ pools, baselinePools, hasCrossLevelExchange }) => {
    assert.deepEqual(listLevels(pools), listLevels(baselinePools));
    assert.equal(hasCrossLevelExchange, false);
  });
});

test("level seeding is as balanced as an exhaustive search can make it", () => {
  assertEachDraw({ maxLength: 32 }, ["level"], ({ pools, baselinePools }) =>
    assert.equal(getTotalCost(pools), findMinimumCost(baselinePools))
  );
});

test("a class that same-level exchanges cannot balance gets one exchange of adjacent levels", () => {
  const players = parsePlayers("M4 F3 F3 M3 M3 M2 M2 F1 F1 F1 F1 M1");
  for (let randomSeed = 0; randomSeed < 50; randomSeed++) {
    const { pools, baselinePools, hasCrossLevelExchange } = drawWithBaseline(players, 4, "snake", randomSeed);
    const baselineLevels = listLevels(baselinePools).flat();
    const levelChanges = listLevels(pools)
      .flat()
      .map((level, index) => level - baselineLevels[index]);
    assert.deepEqual(
      pools.map((pool) => countGender(pool, "F")),
      [2, 2, 2]
    );
    assert.equal(hasCrossLevelExchange, true);
    assert.deepEqual(levelChanges.filter(Boolean).sort(), [-1, 1]);
  }
});
