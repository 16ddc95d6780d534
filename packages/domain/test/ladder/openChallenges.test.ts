import assert from "node:assert/strict";
import { test } from "node:test";

import { listOpenChallenges, listOpponentIds, MAX_COURT_COUNT, putOpenChallenge } from "../../src";
import { createLadderGroup, createPair, formatOrder, patchPlayer, playChallenge } from "../support/ladders";
import { createPlayers, createTestGroup } from "../support/players";

const openGroup = [createPair("p3", "p1"), createPair("p5", "p4")].reduce(
  putOpenChallenge,
  createLadderGroup()
);

function listCourts(group) {
  return listOpenChallenges(group).map(({ id, court }) => `${court}: ${id}`);
}

test("a challenge takes the lowest free court, and its result frees it", () => {
  assert.deepEqual(listCourts(openGroup), ["1: p3-p1", "2: p5-p4"]);
  const group = putOpenChallenge(playChallenge(openGroup, "p3", "p1"), createPair("p8", "p7"));
  assert.deepEqual(listCourts(group), ["1: p8-p7", "2: p5-p4"]);
});

test("a player is in one open challenge at most", () => {
  assert.deepEqual(listOpponentIds(openGroup, "p7"), ["p6"]);
  assert.throws(() => putOpenChallenge(openGroup, createPair("p2", "p1")), { code: "playerInOpenChallenge" });
  assert.throws(() => playChallenge(openGroup, "p3", "p2"), { code: "playerInOpenChallenge" });
});

test("a live score keeps the court, may be a draw, and is removed at 0–0", () => {
  const putScore = (group, scoreA, scoreB) =>
    putOpenChallenge(group, { ...createPair("p5", "p4"), liveScore: { scoreA, scoreB } });
  const group = putScore(playChallenge(openGroup, "p3", "p1"), 4, 4);
  assert.deepEqual(listOpenChallenges(group), [
    { ...createPair("p5", "p4"), court: 2, liveScore: { scoreA: 4, scoreB: 4 } }
  ]);
  assert.equal(listOpenChallenges(putScore(group, 0, 0))[0].liveScore, undefined);
  assert.throws(() => putScore(group, 100, 4), { code: "scoreOutOfRange" });
});

test("deleting a player ends their open challenge and frees the opponent", () => {
  const group = patchPlayer(openGroup, "p1", { deleted: true });
  assert.deepEqual(listCourts(group), ["2: p5-p4"]);
  assert.equal(formatOrder(playChallenge(group, "p3", "p2")), "p3 p2 p4 p5 p6 p7 p8");
});

test("a level change no longer reorders a ladder that has an open challenge", () => {
  const group = putOpenChallenge(createTestGroup(createPlayers(4)), createPair("p2", "p1"));
  assert.equal(formatOrder(patchPlayer(group, "p1", { level: 1 })), "p1 p2 p3 p4");
});

test("the court limit bounds the open challenges", () => {
  const pairs = Array.from({ length: MAX_COURT_COUNT + 1 }, (_, index) =>
    createPair(`p${2 * index + 2}`, `p${2 * index + 1}`)
  );
  const group = pairs.slice(1).reduce(putOpenChallenge, createLadderGroup(2 * pairs.length));
  assert.throws(() => putOpenChallenge(group, pairs[0]), { code: "tooManyOpenChallenges" });
});
