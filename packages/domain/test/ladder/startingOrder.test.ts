import assert from "node:assert/strict";
import { test } from "node:test";

import {
  listOrderSources,
  listRankedPlayerIds,
  putOpenChallenge,
  putTournament,
  setStartingOrder
} from "../../src";
import { createLadderGroup, createPair, formatOrder, patchPlayer, playChallenge } from "../support/ladders";
import { createPlayers, createTestGroup } from "../support/players";
import { drawTestTournament, playToRanking, QUICK_FORMULA } from "../support/tournaments";

/** Adds a round robin of `playerIds`, which finishes in that order. */
function addFinishedTournament(group, playerIds, overrides) {
  const players = group.players.filter(({ id }) => playerIds.includes(id));
  const tournament = drawTestTournament(0, QUICK_FORMULA, { players, ...overrides });
  return putTournament(group, playToRanking(tournament, playerIds));
}

test("a new ladder is in level order, then by name", () => {
  const group = patchPlayer(patchPlayer(createTestGroup(createPlayers(5)), "p5", { level: 4 }), "p4", {
    lastName: "Écuyer"
  });
  assert.equal(formatOrder(group), "p1 p2 p5 p4 p3");
});

test("a random order depends on the seed only, and the level order replaces it", () => {
  const shuffleLadder = (randomSeed) => setStartingOrder(createLadderGroup(), { kind: "random", randomSeed });
  assert.equal(formatOrder(shuffleLadder(1)), formatOrder(shuffleLadder(1)));
  assert.notEqual(formatOrder(shuffleLadder(1)), formatOrder(shuffleLadder(2)));
  assert.equal(formatOrder(setStartingOrder(shuffleLadder(1), { kind: "level" })), "p1 p2 p3 p4 p5 p6 p7 p8");
});

test("a move gives the player that rank and shifts those in between", () => {
  const movePlayer = (playerId, rank) =>
    setStartingOrder(createLadderGroup(5), { kind: "move", playerId, rank });
  assert.equal(formatOrder(movePlayer("p4", 1)), "p4 p1 p2 p3 p5");
  assert.equal(formatOrder(movePlayer("p1", 4)), "p2 p3 p4 p1 p5");
});

test("a tournament gives its ranking, then the other players by level", () => {
  const group = patchPlayer(addFinishedTournament(createLadderGroup(6), ["p6", "p2", "p5"], {}), "p2", {
    deleted: true
  });
  const orderedGroup = setStartingOrder(group, { kind: "tournament", tournamentId: "tournament" });
  assert.deepEqual(listRankedPlayerIds(orderedGroup), ["p6", "p5", "p1", "p3", "p4"]);
});

for (const [criterion, expectedOrder] of [
  ["level", "p3 p2 p1 p6 p5 p4"],
  ["gender", "p3 p6 p2 p5 p1 p4"]
]) {
  test(`a pair split by ${criterion} is one source with both rankings`, () => {
    const group = [
      ["p3", "p2", "p1"],
      ["p6", "p5", "p4"]
    ].reduce(
      (current, playerIds, sideIndex) =>
        addFinishedTournament(current, playerIds, {
          id: `side${sideIndex}`,
          linkedTournamentId: `side${1 - sideIndex}`,
          split: { criterion, sideIndex }
        }),
      putTournament(createLadderGroup(6), drawTestTournament(6))
    );
    assert.deepEqual(
      listOrderSources(group).map((sides) => sides.map(({ id }) => id)),
      [["side0", "side1"]]
    );
    assert.equal(
      formatOrder(setStartingOrder(group, { kind: "tournament", tournamentId: "side1" })),
      expectedOrder
    );
  });
}

test("the first challenge, open or scored, fixes the order", () => {
  const group = createLadderGroup();
  for (const startedGroup of [
    putOpenChallenge(group, createPair("p2", "p1")),
    playChallenge(group, "p2", "p1")
  ]) {
    assert.throws(() => setStartingOrder(startedGroup, { kind: "level" }), { code: "ladderStarted" });
  }
});
