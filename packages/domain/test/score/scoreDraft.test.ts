import assert from "node:assert/strict";
import { test } from "node:test";

import {
  appendDraftDigit,
  createScoreDraft,
  deleteDraftDigit,
  getDraftEntry,
  selectDraftSide,
  setDraftLosingScore,
  stepDraftScore,
  toggleDraftForfeit
} from "../../src";

/** In `keys`, "A" and "B" select a side and "<" deletes a digit. */
function typeKeys(draft, keys) {
  return [...keys].reduce((current, key) => {
    if (key === "<") return deleteDraftDigit(current);
    return /\d/.test(key) ? appendDraftDigit(current, Number(key)) : selectDraftSide(current, key);
  }, draft);
}

for (const [keys, expectedScores] of [
  ["14B9", { A: 14, B: 9 }],
  ["9B14", { A: 9, B: 14 }],
  ["07", { A: 7, B: 3 }],
  ["100", { A: 100, B: 3 }],
  ["100<", { A: 10, B: 3 }],
  ["1005", { A: 5, B: 3 }],
  ["<3", { A: 13, B: 3 }],
  ["<<<", { A: 0, B: 3 }],
  ["1A2", { A: 2, B: 3 }]
]) {
  test(`keys ${keys} turn 12–3 into ${expectedScores.A}–${expectedScores.B}`, () => {
    assert.deepEqual(typeKeys(createScoreDraft({ scoreA: 12, scoreB: 3 }), keys).scores, expectedScores);
  });
}

test("a draft returns the result that it was created from", () => {
  for (const result of [{ scoreA: 3, scoreB: 11 }, { forfeit: "A" }, { forfeit: "B" }, { forfeit: "both" }]) {
    assert.deepEqual(getDraftEntry(createScoreDraft(result)), { result, absentSides: [] });
  }
});

test("a losing score sets both scores and cancels a forfeit", () => {
  const draft = setDraftLosingScore(createScoreDraft({ forfeit: "A" }), "B", 7, 21);
  assert.deepEqual(getDraftEntry(draft).result, { scoreA: 21, scoreB: 7 });
});

test("a stepper stays within 0 and 99", () => {
  const draft = createScoreDraft({ scoreA: 99, scoreB: 0 });
  assert.deepEqual(stepDraftScore(stepDraftScore(draft, "A", 1), "B", -1).scores, { A: 99, B: 0 });
  assert.deepEqual(stepDraftScore(stepDraftScore(draft, "A", -1), "B", 1).scores, { A: 98, B: 1 });
});

test("forfeit toggles combine, and switching them off restores the score", () => {
  const score = { scoreA: 4, scoreB: 2 };
  const toggleBoth = (draft) => toggleDraftForfeit(toggleDraftForfeit(draft, "A", "forfeit"), "B", "absent");
  const draft = toggleBoth(createScoreDraft(score));
  assert.deepEqual(getDraftEntry(draft), { result: { forfeit: "both" }, absentSides: ["B"] });
  assert.deepEqual(getDraftEntry(toggleBoth(draft)), { result: score, absentSides: [] });
});
