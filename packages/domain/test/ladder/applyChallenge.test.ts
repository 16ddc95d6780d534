import assert from "node:assert/strict";
import { test } from "node:test";

import { applyChallenge } from "../../src";
import { CHALLENGER_WIN, createPair, DEFENDER_WIN } from "../support/ladders";

const ORDER = Object.freeze(["a", "b", "c", "d", "e", "f"]);

test("a challenger who wins swaps with the defender, and nobody else moves", () => {
  assert.deepEqual(applyChallenge(ORDER, { ...createPair("e", "b"), ...CHALLENGER_WIN }), [..."aecdbf"]);
});

test("a challenger who loses changes nothing", () => {
  assert.deepEqual(applyChallenge(ORDER, { ...createPair("e", "b"), ...DEFENDER_WIN }), ORDER);
});

for (const [challengerId, defenderId, score, code] of [
  ["f", "b", CHALLENGER_WIN, "challengeOutOfRange"],
  ["f", "b", DEFENDER_WIN, "challengeOutOfRange"],
  ["b", "c", CHALLENGER_WIN, "defenderNotAbove"],
  ["b", "b", CHALLENGER_WIN, "defenderNotAbove"],
  ["b", "unknown", CHALLENGER_WIN, "playerNotFound"],
  ["b", "a", { scoreA: 5, scoreB: 5 }, "scoreDrawn"],
  ["b", "a", { scoreA: 100, scoreB: 5 }, "scoreOutOfRange"]
]) {
  test(`${challengerId} against ${defenderId} at ${score.scoreA}–${score.scoreB} throws ${code}`, () => {
    assert.throws(() => applyChallenge(ORDER, { challengerId, defenderId, ...score }), { code });
  });
}
