import assert from "node:assert/strict";
import { test } from "node:test";

import { findPlayerCountError } from "../../src";

test("a quick tournament needs 2 players and a full one 3", () => {
  assert.deepEqual(findPlayerCountError(1, "quick").values, { playerCount: 1, minimumCount: 2 });
  assert.equal(findPlayerCountError(2, "quick"), undefined);
  assert.equal(findPlayerCountError(2, "full").code, "tooFewPlayers");
  assert.equal(findPlayerCountError(3, "full"), undefined);
});

test("the limit is 400 players", () => {
  assert.equal(findPlayerCountError(400, "full"), undefined);
  assert.equal(findPlayerCountError(401, "full").code, "tooManyPlayers");
});
