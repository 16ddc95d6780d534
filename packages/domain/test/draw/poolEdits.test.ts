import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { drawPools, editPools, getPoolComposition } from "../../src";
import {
  createClassArbitrary,
  getSpread,
  listIds,
  parsePlayers,
  poolSizeArbitrary,
  PROPERTY_OPTIONS
} from "./drawArbitraries";

const PLAYERS = parsePlayers("F4 M3 F3 M1 M4 F2 F1");
const POOLS = [PLAYERS.slice(0, 4), PLAYERS.slice(4)];

test("dropping on a player swaps the two", () => {
  const edit = editPools(POOLS, "p1", { playerId: "p7" });
  assert.deepEqual(edit.pools.map(listIds), [
    ["p2", "p3", "p4", "p7"],
    ["p5", "p1", "p6"]
  ]);
  assert.deepEqual([edit.poolIndex, edit.swappedPlayerId], [1, "p7"]);
});

test("dropping on a smaller pool moves the player", () => {
  const edit = editPools(POOLS, "p2", { poolIndex: 1 });
  assert.deepEqual(edit.pools.map(listIds), [
    ["p1", "p3", "p4"],
    ["p5", "p2", "p6", "p7"]
  ]);
  assert.equal(edit.swappedPlayerId, undefined);
});

test("dropping on a full pool swaps with the nearest level, then the same gender", () => {
  assert.equal(editPools(POOLS, "p5", { poolIndex: 0 }).swappedPlayerId, "p1");
  assert.equal(editPools(POOLS, "p6", { poolIndex: 0 }).swappedPlayerId, "p3");
});

test("dropping in the player's own pool is no edit", () => {
  assert.equal(editPools(POOLS, "p1", { poolIndex: 0 }), undefined);
  assert.equal(editPools(POOLS, "p1", { playerId: "p2" }), undefined);
});

test("an unknown playerId throws", () => {
  assert.throws(() => editPools(POOLS, "p8", { poolIndex: 0 }), { code: "playerNotFound" });
});

test("any sequence of edits keeps the pools valid and puts the player in the target pool", () => {
  const dropsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(), fc.boolean()), {
    minLength: 1,
    maxLength: 20
  });
  fc.assert(
    fc.property(createClassArbitrary(), poolSizeArbitrary, dropsArbitrary, (players, poolSize, drops) => {
      let { pools } = drawPools(players, { poolSize, seeding: "snake", mixedBalancing: false }, 0);
      for (const [playerIndex, targetIndex, isPoolTarget] of drops) {
        const player = players[playerIndex % players.length];
        const otherPlayer = players[targetIndex % players.length];
        const poolIndex = pools.findIndex((pool) => pool.includes(otherPlayer));
        const target = isPoolTarget ? { poolIndex } : { playerId: otherPlayer.id };
        pools = editPools(pools, player.id, target)?.pools ?? pools;
        const sizes = pools.map((pool) => pool.length);
        assert.ok(pools[poolIndex].includes(player));
        assert.ok(getSpread(sizes) <= 1 && Math.min(...sizes) >= 3);
        assert.deepEqual(listIds(pools.flat()).sort(), listIds(players).sort());
      }
    }),
    PROPERTY_OPTIONS
  );
});

test("getPoolComposition counts genders and averages levels", () => {
  assert.deepEqual(getPoolComposition(POOLS[0]), { genderCounts: { F: 2, M: 2, X: 0 }, meanLevel: 2.75 });
});
