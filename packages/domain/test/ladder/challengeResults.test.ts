import assert from "node:assert/strict";
import { test } from "node:test";

import {
  correctChallenge,
  getPlayerStats,
  listOpponentIds,
  putOpenChallenge,
  removeOpenChallenge,
  setLadderScoring,
  undoChallenge
} from "../../src";
import {
  CHALLENGER_WIN,
  createLadderGroup,
  createPair,
  DEFENDER_WIN,
  formatOrder,
  patchPlayer,
  playChallenge
} from "../support/ladders";
import { CREATED_AT, GROUP_ID } from "../support/players";

const initialGroup = createLadderGroup(6);
const swappedGroup = playChallenge(initialGroup, "p5", "p2");

test("a result stores the previous ranks and the swap, and counts in statistics", () => {
  assert.equal(formatOrder(swappedGroup), "p1 p5 p3 p4 p2 p6");
  assert.deepEqual(swappedGroup.challenges, [
    {
      ...createPair("p5", "p2"),
      ...CHALLENGER_WIN,
      groupId: GROUP_ID,
      date: CREATED_AT,
      challengerRank: 5,
      defenderRank: 2,
      challengerLevel: 2,
      defenderLevel: 4
    }
  ]);
  assert.equal(swappedGroup.lastResultAt, CREATED_AT);
  const { winCount, pointsFor, pointsAgainst } = getPlayerStats("p5", [], swappedGroup.challenges);
  assert.deepEqual([winCount, pointsFor, pointsAgainst], [1, 11, 7]);
});

test("a score follows the ladder's scoring", () => {
  const score = { scoreA: 9, scoreB: 7 };
  assert.throws(() => playChallenge(initialGroup, "p2", "p1", score), { code: "winnerScoreTooLow" });
  assert.throws(() => correctChallenge(swappedGroup, "p5-p2", score), { code: "winnerScoreTooLow" });
  const timedGroup = setLadderScoring(initialGroup, { timeLimitMin: 3 });
  assert.equal(formatOrder(playChallenge(timedGroup, "p2", "p1", score)), "p2 p1 p3 p4 p5 p6");
});

test("a timed score can still be corrected once the ladder is played to points", () => {
  const timedGroup = setLadderScoring(initialGroup, { timeLimitMin: 3 });
  const playedGroup = playChallenge(timedGroup, "p2", "p1", { scoreA: 9, scoreB: 7 });
  const group = setLadderScoring(playedGroup, { pointsToWin: 11 });
  assert.equal(formatOrder(correctChallenge(group, "p2-p1", { scoreA: 7, scoreB: 9 })), "p1 p2 p3 p4 p5 p6");
});

test("an absent player keeps their rank and cannot play", () => {
  const group = patchPlayer(initialGroup, "p3", { absent: true });
  assert.deepEqual(listOpponentIds(group, "p5"), ["p2", "p4"]);
  assert.throws(() => playChallenge(group, "p5", "p3"), { code: "playerAbsent" });
  assert.throws(() => playChallenge(group, "p3", "p2"), { code: "playerAbsent" });
  assert.throws(() => playChallenge(group, "p5", "p1"), { code: "challengeOutOfRange" });
});

test("a correction swaps only when it changes the winner", () => {
  const reversedGroup = correctChallenge(swappedGroup, "p5-p2", DEFENDER_WIN);
  assert.equal(formatOrder(reversedGroup), formatOrder(initialGroup));
  assert.deepEqual(correctChallenge(reversedGroup, "p5-p2", CHALLENGER_WIN), swappedGroup);
  const adjustedGroup = correctChallenge(swappedGroup, "p5-p2", { scoreA: 11, scoreB: 2 });
  assert.equal(formatOrder(adjustedGroup), formatOrder(swappedGroup));
  assert.equal(adjustedGroup.challenges[0].scoreB, 2);
});

test("an undo leaves later swaps of other players and deletions as they are", () => {
  const group = patchPlayer(playChallenge(swappedGroup, "p6", "p3"), "p1", { deleted: true });
  const revertedGroup = undoChallenge(group, "p5-p2");
  assert.equal(formatOrder(revertedGroup), "p2 p6 p4 p5 p3");
  assert.throws(() => undoChallenge(revertedGroup, "p5-p2"), { code: "challengeNotFound" });
});

test("a result is locked while either player has a later challenge, or is deleted", () => {
  const openGroup = putOpenChallenge(swappedGroup, createPair("p6", "p2"));
  const scoredGroup = playChallenge(swappedGroup, "p5", "p1");
  for (const [group, code] of [
    [openGroup, "challengeSuperseded"],
    [scoredGroup, "challengeSuperseded"],
    [patchPlayer(swappedGroup, "p2", { deleted: true }), "challengePlayerDeleted"]
  ]) {
    assert.throws(() => undoChallenge(group, "p5-p2"), { code });
    assert.throws(() => correctChallenge(group, "p5-p2", DEFENDER_WIN), { code });
  }
  for (const group of [removeOpenChallenge(openGroup, "p6-p2"), undoChallenge(scoredGroup, "p5-p1")]) {
    assert.equal(formatOrder(undoChallenge(group, "p5-p2")), formatOrder(initialGroup));
  }
});
