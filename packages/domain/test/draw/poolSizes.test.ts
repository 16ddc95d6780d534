import assert from "node:assert/strict";
import { test } from "node:test";

import { getPoolSizes } from "../../src";
import { getSpread } from "./drawArbitraries";

test("pool sizes sum to playerCount, differ by at most 1 and are at least 3", () => {
  for (let playerCount = 3; playerCount <= 400; playerCount++) {
    for (const poolSize of [3, 4, 5, 6]) {
      const sizes = getPoolSizes(playerCount, poolSize);
      assert.equal(
        sizes.reduce((sum, size) => sum + size),
        playerCount
      );
      assert.ok(getSpread(sizes) <= 1 && Math.min(...sizes) >= 3, `${playerCount} at ${poolSize}: ${sizes}`);
    }
  }
});

test("the pool count is ceil(playerCount / poolSize) unless a pool would have fewer than 3", () => {
  assert.deepEqual(getPoolSizes(12, 4), [4, 4, 4]);
  assert.deepEqual(getPoolSizes(13, 4), [4, 3, 3, 3]);
  assert.deepEqual(getPoolSizes(7, 6), [4, 3]);
  assert.deepEqual(getPoolSizes(5, 4), [5]);
  assert.deepEqual(getPoolSizes(11, 3), [4, 4, 3]);
  assert.deepEqual(getPoolSizes(2, 3), []);
});
