import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import * as v from "valibot";

import { atpScaleSchema, DEFAULT_ATP_SCALE, getAtpPoints, getGrade, isSameAtpScale } from "../../src";

test("the default scale lists 8 positions, then loses 2 points per position down to 10", () => {
  assert.deepEqual(
    [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 17, 18, 19, 400].map((position) => getAtpPoints(position)),
    [100, 80, 65, 55, 45, 40, 35, 30, 28, 26, 12, 10, 10, 10]
  );
});

test("a custom scale continues from its last value", () => {
  assert.deepEqual(
    [1, 2, 3, 4, 5].map((position) => getAtpPoints(position, [50, 15])),
    [50, 15, 13, 11, 10]
  );
});

test("on any valid scale, points never increase with the position or fall below 10", () => {
  const scaleArbitrary = fc
    .array(fc.integer({ min: 10, max: 1000 }), { minLength: 1, maxLength: 40 })
    .map((values) =>
      v.parse(
        atpScaleSchema,
        values.sort((first, second) => second - first)
      )
    );
  fc.assert(
    fc.property(scaleArbitrary, fc.integer({ min: 1, max: 60 }), (atpScale, position) => {
      const nextPoints = getAtpPoints(position + 1, atpScale);
      assert.ok(nextPoints >= 10 && nextPoints <= getAtpPoints(position, atpScale));
    }),
    { seed: 1 }
  );
});

test("an invalid scale is refused at the index of its position", () => {
  for (const points of [9, 1001, 50.5, NaN, 101]) {
    assert.deepEqual(
      v.safeParse(atpScaleSchema, [100, points]).issues[0].path.map(({ key }) => key),
      [1]
    );
  }
  assert.equal(v.safeParse(atpScaleSchema, []).success, false);
  assert.equal(v.safeParse(atpScaleSchema, Array(41).fill(10)).success, false);
});

test("scales are compared by the points that they give", () => {
  assert.equal(isSameAtpScale(DEFAULT_ATP_SCALE, [...DEFAULT_ATP_SCALE, 28]), true);
  assert.equal(isSameAtpScale(DEFAULT_ATP_SCALE, [...DEFAULT_ATP_SCALE, 29]), false);
  assert.equal(isSameAtpScale(DEFAULT_ATP_SCALE, [100]), false);
});

test("a grade is 20 × (N − position + 1) / N, rounded half up to one decimal", () => {
  const cases = [
    [1, 28, 20],
    [3, 28, 18.6],
    [28, 28, 0.7],
    [1, 1, 20],
    [16, 16, 1.3],
    [400, 400, 0.1],
    [378, 400, 1.2]
  ];
  for (const [position, playerCount, expectedGrade] of cases)
    assert.equal(getGrade(position, playerCount), expectedGrade);
});

test("a position outside the ranking is refused", () => {
  for (const position of [0, -1, 1.5, NaN])
    assert.throws(() => getAtpPoints(position), { code: "positionOutOfRange" });
  for (const playerCount of [4, 5.5, Infinity])
    assert.throws(() => getGrade(5, playerCount), { code: "positionOutOfRange" });
});

test("an empty scale gives every participant the minimum", () => {
  assert.equal(getAtpPoints(1, []), 10);
});
