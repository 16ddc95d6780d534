import assert from "node:assert/strict";
import { test } from "node:test";

import { previewSideRemoval, removeTournaments } from "../../src";
import { createPairCycle, formatTableRows } from "../support/cycles";

test("removing the upper side reports the lower winner's points before and after", () => {
  const group = createPairCycle("level");
  assert.deepEqual(previewSideRemoval(group, ["upper"]), [
    { cycleName: "Winter", tournamentName: "Lesson lower", previousPoints: 55, points: 100 }
  ]);
  assert.equal(formatTableRows(group)[3], "4 p4 55");
  assert.equal(formatTableRows(removeTournaments(group, ["upper"]))[0], "1 p4 100");
});

test("a removal that shifts no position reports nothing", () => {
  assert.deepEqual(previewSideRemoval(createPairCycle("level"), ["lower"]), []);
  assert.deepEqual(previewSideRemoval(createPairCycle("level"), ["upper", "lower"]), []);
  assert.deepEqual(previewSideRemoval(createPairCycle("level", "separate"), ["upper"]), []);
  assert.deepEqual(previewSideRemoval(createPairCycle("gender"), ["upper"]), []);
});
