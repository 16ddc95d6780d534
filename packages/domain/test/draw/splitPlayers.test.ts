import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { splitPlayers } from "../../src";
import {
  countGender,
  createClassArbitrary,
  listIds,
  parsePlayers,
  PROPERTY_OPTIONS
} from "./drawArbitraries";

const getSideSizes = (codes, criterion) =>
  splitPlayers(parsePlayers(codes), criterion).map((side) => side.length);

test("a split by level cuts at the boundary nearest to the middle that leaves 3 on each side", () => {
  assert.deepEqual(getSideSizes("F4 F4 F4 F3 F2 F2 F2 F1 F1 F1", "level"), [4, 6]);
  assert.deepEqual(getSideSizes("F4 F4 F3 F3 F3 F3 F3 F1 F1 F1", "level"), [7, 3]);
});

test("a split by level without such a boundary cuts in the middle", () => {
  assert.deepEqual(getSideSizes("F4 F4 F2 F2 F2 F2 F2 F1", "level"), [4, 4]);
  assert.deepEqual(getSideSizes("F2 F2 F2 F2 F2 F2 F2", "level"), [4, 3]);
});

test("each X player joins the side that is smaller at that moment", () => {
  assert.deepEqual(getSideSizes("F1 M1 M1 M1 M1 X1 X1", "gender"), [3, 4]);
  assert.deepEqual(getSideSizes("F1 F1 F1 M1 X1 X1 X1 X1", "gender"), [4, 4]);
});

test("an impossible split throws its reason", () => {
  assert.throws(() => getSideSizes("F4 F3 F2 M2 M1", "level"), { code: "tooFewPlayersToSplit" });
  assert.throws(() => getSideSizes("F1 F1 F1 F1 M1 M1", "gender"), {
    code: "splitSideTooSmall",
    values: { criterion: "gender", sideIndex: 1, playerCount: 2 }
  });
});

test("the sides partition the present players by the criterion", () => {
  const criterionArbitrary = fc.constantFrom("level", "gender");
  fc.assert(
    fc.property(
      createClassArbitrary({ minLength: 7 }),
      criterionArbitrary,
      fc.nat(),
      (players, criterion, randomSeed) => {
        const [absentPlayer, ...presentPlayers] = players;
        const largestGenderCount = Math.max(
          countGender(presentPlayers, "F"),
          countGender(presentPlayers, "M")
        );
        fc.pre(criterion === "level" || presentPlayers.length - largestGenderCount >= 3);
        const [first, second] = splitPlayers(
          [{ ...absentPlayer, absent: true }, ...presentPlayers],
          criterion,
          randomSeed
        );
        assert.deepEqual(listIds([...first, ...second]).sort(), listIds(presentPlayers).sort());
        assert.ok(first.length >= 3 && second.length >= 3);
        if (criterion === "gender") assert.equal(countGender(first, "M") + countGender(second, "F"), 0);
        else assert.ok(first.every((upper) => second.every((lower) => upper.level >= lower.level)));
      }
    ),
    PROPERTY_OPTIONS
  );
});
