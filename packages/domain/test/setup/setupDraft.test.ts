import assert from "node:assert/strict";
import { test } from "node:test";

import {
  changeScoring,
  changeSplitCriterion,
  estimateLesson,
  getRemainingDurationMin,
  listTournaments,
  mergeAbsenceChanges,
  resolveSetup,
  updateSides
} from "../../src";
import { CREATED_AT, createPlayers, createTestGroup } from "../support/players";
import { applyDraft, createDraft, resolveSides } from "./setupFixtures";

const GROUP = createTestGroup(createPlayers(12));

const listScorings = ({ sides }) => sides.map(({ scoring }) => scoring);

test("each kind of setup preselects its own last settings, and both share the courts", () => {
  const fullDraft = changeScoring(createDraft(GROUP, { splitCriterion: "gender", courtCount: 6 }), [1], {
    timeLimitMin: 3
  });
  const afterFull = applyDraft(GROUP, fullDraft);
  const group = applyDraft(
    afterFull,
    changeScoring(createDraft(afterFull, { kind: "quick" }), [0], { pointsToWin: 7 })
  );

  const { splitCriterion, courtCount, sides } = createDraft(group, { kind: "quick" });
  assert.deepEqual([splitCriterion, courtCount, sides[0].scoring], ["none", 6, { pointsToWin: 7 }]);
  assert.equal(createDraft(group).splitCriterion, "gender");
  assert.deepEqual(listScorings(createDraft(group)), [{ pointsToWin: 11 }, { timeLimitMin: 3 }]);
});

test("changeoverMin reaches the estimate, the projected finish and the next setup", () => {
  const group = createTestGroup(createPlayers(4));
  const draft = createDraft(group, { kind: "quick", courtCount: 2, changeoverMin: 2 });
  const nextGroup = applyDraft(group, draft);
  // 3 rotations of 5 minutes, and 2 changeovers.
  assert.equal(estimateLesson(resolveSetup(group, draft, CREATED_AT).lessonPlan).durationMin, 19);
  assert.equal(getRemainingDurationMin(listTournaments(nextGroup)[0], 0), 19);
  assert.equal(createDraft(nextGroup).changeoverMin, 2);
});

test("a group that used the default points follows a change of the default", () => {
  const group = applyDraft(GROUP, createDraft(GROUP));
  assert.deepEqual(createDraft(group, {}, 21).sides[0].scoring, { pointsToWin: 21 });
});

test("a new split copies the first side's settings, and another criterion keeps both and clears the moves", () => {
  const draft = changeSplitCriterion(changeScoring(createDraft(GROUP), [0], { pointsToWin: 7 }), "level");
  assert.deepEqual(listScorings(draft), [{ pointsToWin: 7 }, { pointsToWin: 7 }]);
  const nextDraft = changeSplitCriterion(
    { ...changeScoring(draft, [1], { pointsToWin: 5 }), sideOverrides: { p1: 1 } },
    "gender"
  );
  assert.deepEqual(listScorings(nextDraft), [{ pointsToWin: 7 }, { pointsToWin: 5 }]);
  assert.deepEqual(nextDraft.sideOverrides, {});
});

test("only a different scoring clears an edited matchDurationMin", () => {
  const draft = updateSides(createDraft(GROUP), [0], () => ({ matchDurationMin: 9 }));
  assert.equal(changeScoring(draft, [0], { pointsToWin: 11 }).sides[0].matchDurationMin, 9);
  assert.equal(changeScoring(draft, [0], { pointsToWin: 7 }).sides[0].matchDurationMin, undefined);
});

test("an absence moves at most one other player of an equal-level split", () => {
  const group = createTestGroup(createPlayers(30, () => ({ level: 2 })));
  const draft = createDraft(group, { splitCriterion: "level" });
  const sides = resolveSides(group, draft);
  const movedPlayers = resolveSides(group, {
    ...draft,
    attendance: { absentPlayerIds: ["p9"], refereeOnlyIds: [] }
  }).flatMap(({ players, sideIndex }) =>
    players.filter((player) => !sides[sideIndex].players.includes(player))
  );
  assert.ok(movedPlayers.length <= 1, `${movedPlayers.length} players moved`);
});

test("absent flags that change in the roster reach the draft, and its other marks stay", () => {
  const previousPlayers = createPlayers(5, (index) => ({ absent: index < 2 }));
  const players = createPlayers(5, (index) => ({ absent: index === 4 }));
  const attendance = { absentPlayerIds: ["p1", "p3"], refereeOnlyIds: ["p2"] };
  assert.deepEqual(mergeAbsenceChanges(attendance, previousPlayers, players), {
    absentPlayerIds: ["p3", "p5"],
    refereeOnlyIds: ["p2"]
  });
});
