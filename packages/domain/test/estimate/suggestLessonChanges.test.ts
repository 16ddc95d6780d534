import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { estimateLesson, suggestLessonChanges } from "../../src";
import { formulaArbitrary } from "../support/formulaArbitrary";
import { createFormula } from "../support/tournaments";
import { createSide } from "./createSide";

const HEAVY_FORMULA = createFormula({ poolSize: 6, repechage: true, consolation: true, placement: "all" });

test("nothing is suggested for a plan that fits, has no lesson length or cannot be made to fit", () => {
  for (const lessonMin of [120, undefined, 15]) {
    assert.deepEqual(suggestLessonChanges({ sides: [createSide(12)], courtCount: 3, lessonMin }), []);
  }
});

test("the first suggestion is the longest match that fits, in each scoring mode", () => {
  for (const [matchLength, expectedScoring, expectedDurationMin] of [
    [{}, { pointsToWin: 9 }, 44],
    [{ matchDurationMin: 6 }, { pointsToWin: 7 }, 44],
    [{ scoring: { timeLimitMin: 8 } }, { timeLimitMin: 4 }, 44]
  ]) {
    const sides = [createSide(12, createFormula(), matchLength)];
    const [{ changes, durationMin }] = suggestLessonChanges({ sides, courtCount: 3, lessonMin: 55 });
    assert.deepEqual(
      [changes, durationMin],
      [[{ kind: "shorterMatch", scoring: expectedScoring }], expectedDurationMin]
    );
  }
});

test("single changes of different kinds follow the shorter match", () => {
  const sides = [createSide(12, createFormula({ poolSize: 6 }))];
  assert.deepEqual(
    suggestLessonChanges({ sides, courtCount: 3, lessonMin: 75 }).map(({ changes }) => changes),
    [
      [{ kind: "shorterMatch", scoring: { pointsToWin: 9 } }],
      [{ kind: "poolSize", poolSize: 4 }],
      [{ kind: "qualifiersPerPool", qualifiersPerPool: 1 }]
    ]
  );
});

test("changes are combined when no single one is enough", () => {
  const suggestions = suggestLessonChanges({
    sides: [createSide(30, HEAVY_FORMULA)],
    courtCount: 4,
    lessonMin: 55
  });
  assert.equal(suggestions.length, 1);
  assert.ok(suggestions[0].changes.length > 2);
});

test("every suggestion fits, there are at most three, and one shortens the match", () => {
  const sideArbitrary = fc.record({
    playerCount: fc.integer({ min: 3, max: 32 }),
    formula: formulaArbitrary,
    scoring: fc.constantFrom({ pointsToWin: 11 }, { pointsToWin: 21 }, { timeLimitMin: 6 })
  });
  const planArbitrary = fc.record({
    sides: fc.array(sideArbitrary, { minLength: 1, maxLength: 2 }),
    courtCount: fc.integer({ min: 2, max: 10 }),
    isCourtPerPool: fc.boolean(),
    lessonMin: fc.integer({ min: 30, max: 120 })
  });
  fc.assert(
    fc.property(planArbitrary, (plan) => {
      const suggestions = suggestLessonChanges(plan);
      fc.pre(suggestions.length > 0);
      assert.ok(suggestions.length <= 3);
      assert.ok(suggestions.some(({ changes }) => changes.some(({ kind }) => kind === "shorterMatch")));
      for (const suggestion of suggestions) {
        const { fitsLesson, durationMin } = estimateLesson(suggestion.plan);
        assert.deepEqual([fitsLesson, durationMin], [true, suggestion.durationMin]);
      }
    }),
    { seed: 2027, numRuns: 150 }
  );
});
