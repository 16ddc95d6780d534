import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { createRandomSource, estimateLesson, getMatchDurationMin, getRemainingDurationMin } from "../../src";
import { formulaArbitrary } from "../support/formulaArbitrary";
import { drawOnCourts, playRotation } from "../support/courts";
import { createFormula, createWin, playAllMatches, QUICK_FORMULA } from "../support/tournaments";
import { createSide } from "./createSide";

test("the match length is the time limit, the teacher's figure or a default from the points to win", () => {
  assert.equal(getMatchDurationMin({ scoring: { timeLimitMin: 4 }, matchDurationMin: 9 }), 4);
  assert.equal(getMatchDurationMin({ scoring: { pointsToWin: 11 }, matchDurationMin: 9 }), 9);
  assert.deepEqual(
    [1, 7, 11, 21].map((pointsToWin) => getMatchDurationMin({ scoring: { pointsToWin } })),
    [1, 3, 5, 9]
  );
});

test("12 players on 3 courts take 9 rotations and 8 changeovers", () => {
  const plan = { sides: [createSide(12)], courtCount: 3, lessonMin: 63 };
  const { sides, ...totals } = estimateLesson(plan);
  assert.equal(sides[0].rotationCount, 9);
  assert.deepEqual(totals, {
    matchCount: 23,
    minMatchesPerPlayer: 3,
    maxMatchesPerPlayer: 6,
    canUseCourtPerPool: true,
    durationMin: 53,
    availableMin: 53,
    fitsLesson: true
  });
  assert.equal(estimateLesson({ ...plan, warmUpMin: 11 }).fitsLesson, false);
  assert.equal(estimateLesson({ ...plan, changeoverMin: 0 }).durationMin, 45);
});

test("without courts there are match counts and no duration", () => {
  const { matchCount, durationMin, fitsLesson } = estimateLesson({
    sides: [createSide(8, QUICK_FORMULA)],
    courtCount: 0,
    lessonMin: 55
  });
  assert.deepEqual([matchCount, durationMin, fitsLesson], [28, undefined, undefined]);
});

test("a pair lasts as long as its slower side, and one court per pool overrides the share", () => {
  const sides = [
    createSide(12, createFormula({ poolSize: 6 })),
    createSide(12, createFormula({ poolSize: 3 }))
  ];
  const listCourtCounts = (estimate) => estimate.sides.map(({ courtNumbers }) => courtNumbers.length);
  assert.deepEqual(listCourtCounts(estimateLesson({ sides, courtCount: 6 })), [4, 2]);
  const estimate = estimateLesson({ sides, courtCount: 6, isCourtPerPool: true });
  assert.deepEqual(listCourtCounts(estimate), [2, 4]);
  assert.deepEqual(
    [estimate.durationMin, ...estimate.sides.map(({ durationMin }) => durationMin)],
    [101, 101, 35]
  );
  assert.equal(estimateLesson({ sides, courtCount: 5 }).canUseCourtPerPool, false);
});

test("an impossible plan is refused", () => {
  assert.throws(() => estimateLesson({ sides: [createSide(2)], courtCount: 1 }), { code: "tooFewPlayers" });
  assert.throws(() => estimateLesson({ sides: [createSide(6), createSide(6)], courtCount: 1 }), {
    code: "tooFewCourts"
  });
});

for (const [maxPlayerCount, numRuns] of [
  [40, 300],
  [200, 10]
]) {
  test(`up to ${maxPlayerCount} players, the estimate is within one rotation of the played tournament`, () => {
    const caseArbitrary = fc.record({
      playerCount: fc.integer({ min: 3, max: maxPlayerCount }),
      courtCount: fc.integer({ min: 1, max: 14 }),
      formula: formulaArbitrary,
      isCourtPerPool: fc.boolean(),
      randomSeed: fc.nat()
    });
    fc.assert(
      fc.property(caseArbitrary, ({ playerCount, courtCount, ...options }) => {
        const getRandomInteger = createRandomSource(options.randomSeed);
        const getResult = (match) =>
          createWin(match, getRandomInteger(2) ? match.playerAId : match.playerBId, getRandomInteger(10));
        let tournament = drawOnCourts(playerCount, courtCount, options);
        let playedCount = 0;
        for (; tournament.status !== "done"; playedCount++) tournament = playRotation(tournament, getResult);
        const sides = [createSide(playerCount, options.formula)];
        const [{ rotationCount }] = estimateLesson({
          sides,
          courtCount,
          isCourtPerPool: options.isCourtPerPool
        }).sides;
        assert.ok(
          Math.abs(rotationCount - playedCount) <= 1,
          `estimated ${rotationCount}, played ${playedCount}`
        );
      }),
      { seed: 2027, numRuns, unbiased: true }
    );
  });
}

test("the remaining duration falls with each rotation and with the timer", () => {
  const tournament = drawOnCourts(12, 3, { scoring: { timeLimitMin: 4 } });
  assert.equal(getRemainingDurationMin(tournament, 0), 44);
  assert.equal(getRemainingDurationMin(playRotation(tournament), 0), 39);
  assert.equal(
    getRemainingDurationMin({ ...tournament, timer: { elapsedMs: 0, startedAtMs: 0 } }, 180_000),
    41
  );
  assert.equal(getRemainingDurationMin(playAllMatches(tournament), 0), undefined);
  assert.equal(getRemainingDurationMin(drawOnCourts(12, 0), 0), undefined);
});
