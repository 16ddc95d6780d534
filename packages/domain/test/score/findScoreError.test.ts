import assert from "node:assert/strict";
import { test } from "node:test";

import { findScoreError } from "../../src";

const POINTS = { pointsToWin: 11 };
const TIME = { timeLimitMin: 5 };

for (const [scoreA, scoreB, scoring, expectedCode] of [
  [11, 7, POINTS, undefined],
  [12, 14, POINTS, undefined],
  [9, 7, POINTS, "winnerScoreTooLow"],
  [11, 11, POINTS, "scoreDrawn"],
  [100, 3, POINTS, "scoreOutOfRange"],
  [11, -1, POINTS, "scoreOutOfRange"],
  [11, 1.5, POINTS, "scoreOutOfRange"],
  [NaN, 1, TIME, "scoreOutOfRange"],
  [0, 1, TIME, undefined],
  [4, 4, TIME, "scoreDrawn"]
]) {
  test(`${scoreA}–${scoreB} with ${JSON.stringify(scoring)} gives ${expectedCode ?? "no error"}`, () => {
    assert.equal(findScoreError({ scoreA, scoreB }, scoring)?.code, expectedCode);
  });
}
