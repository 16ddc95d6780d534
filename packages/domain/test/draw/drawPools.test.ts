import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { drawPools, getDrawOrder, getPoolSizes } from "../../src";
import { createPlayers } from "../support/players";
import {
  createClassArbitrary,
  listIds,
  listLevels,
  poolSizeArbitrary,
  PROPERTY_OPTIONS
} from "./drawArbitraries";

function drawUnbalancedPools(playerCount, seeding, randomSeed = 1) {
  return drawPools(createPlayers(playerCount), { poolSize: 4, seeding, mixedBalancing: false }, randomSeed)
    .pools;
}

test("the draw order descends by level and omits absent and deleted players", () => {
  const players = createPlayers(12, (index) => ({ absent: index === 0, deleted: index === 2 }));
  assert.deepEqual(listLevels([getDrawOrder(players, 5)]), [[4, 4, 4, 3, 3, 3, 2, 2, 1, 1]]);
});

test("the draw order of equal levels is a function of randomSeed", () => {
  const players = createPlayers(24);
  assert.deepEqual(getDrawOrder(players, 1), getDrawOrder(players, 1));
  assert.notDeepEqual(getDrawOrder(players, 1), getDrawOrder(players, 2));
});

test("snake seeding fills the pools in the order A B C C B A", () => {
  assert.deepEqual(drawUnbalancedPools(10, "snake").map(listIds), [
    ["p1", "p6", "p7"],
    ["p2", "p5", "p8"],
    ["p3", "p4", "p9", "p10"]
  ]);
});

test("level seeding cuts the draw order into consecutive pools", () => {
  assert.deepEqual(drawUnbalancedPools(10, "level").map(listIds), [
    ["p1", "p2", "p3", "p4"],
    ["p5", "p6", "p7"],
    ["p8", "p9", "p10"]
  ]);
});

test("random seeding puts the two top seeds in one pool as often as chance does", () => {
  const sharedCount = Array.from({ length: 1100 }, (_, randomSeed) =>
    drawUnbalancedPools(12, "random", randomSeed)
  ).filter((pools) => pools.some(([first, second]) => first.id === "p1" && second.id === "p2")).length;
  // The probability is 3 / 11, so the expected count is 300 with a standard deviation of 15.
  assert.ok(Math.abs(sharedCount - 300) < 50, `sharedCount ${sharedCount}`);
});

test("every formula partitions the players into pools of the expected sizes", () => {
  const formulaArbitrary = fc.record({
    poolSize: poolSizeArbitrary,
    seeding: fc.constantFrom("snake", "level", "random"),
    mixedBalancing: fc.boolean()
  });
  fc.assert(
    fc.property(createClassArbitrary(), formulaArbitrary, fc.nat(), (players, formula, randomSeed) => {
      const { pools } = drawPools(getDrawOrder(players, randomSeed), formula, randomSeed);
      assert.deepEqual(listIds(pools.flat()).sort(), listIds(players).sort());
      assert.deepEqual(
        pools
          .map((pool) => pool.length)
          .sort()
          .reverse(),
        getPoolSizes(players.length, formula.poolSize)
      );
    }),
    PROPERTY_OPTIONS
  );
});
