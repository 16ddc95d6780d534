import assert from "node:assert/strict";
import { test } from "node:test";

import {
  admitLatePlayer,
  getTournament,
  listNonEntrants,
  listTournaments,
  setRefereeOnlyPlayers,
  suggestLateArrivalSide
} from "../../src";
import { createLesson, createPairLesson, listAbsentIds, NEXT_WEEK } from "./attendanceFixtures";

test("a non-entrant is in neither side of a pair", () => {
  const group = createPairLesson(10, "gender", ["p3"]);
  assert.deepEqual(
    listNonEntrants(group, "side1").map(({ id }) => id),
    ["p3"]
  );
});

test("a split by gender suggests the player's own side, and the smaller side for X", () => {
  const group = createPairLesson(10, "gender", ["p2"]);
  const sideIds = ["F", "M", "X"].map(
    (gender) => suggestLateArrivalSide(listTournaments(group), { ...group.players[1], gender }).id
  );
  assert.deepEqual(sideIds, ["side0", "side1", "side1"]);
});

test("a split by level suggests the side of the nearest mean level", () => {
  const group = createPairLesson(8, "level");
  const sideIds = [4, 3, 2, 1].map(
    (level) => suggestLateArrivalSide(listTournaments(group), { ...group.players[0], level }).id
  );
  assert.deepEqual(sideIds, ["side0", "side0", "side1", "side1"]);
});

test("an admitted player joins poolId and becomes present", () => {
  const arrival = { tournamentId: "tournament", playerId: "p1", poolId: "p1" };
  const group = admitLatePlayer(createLesson(8, ["p1", "p2"]), arrival, NEXT_WEEK);
  assert.equal(getTournament(group, "tournament").pools[1].playerIds.at(-1), "p1");
  assert.deepEqual(listAbsentIds(group), ["p2"]);
});

test("an admitted player stops being a referee of either side", () => {
  const group = setRefereeOnlyPlayers(createPairLesson(10, "gender", ["p2"]), "side0", ["p2"]);
  assert.deepEqual(getTournament(group, "side0").courtPlan.refereeOnlyIds, ["p2"]);
  const nextGroup = admitLatePlayer(group, { tournamentId: "side1", playerId: "p2" }, NEXT_WEEK);
  assert.deepEqual(
    listTournaments(nextGroup).flatMap(({ courtPlan }) => courtPlan.refereeOnlyIds),
    []
  );
});

test("an entrant of the linked side is refused", () => {
  assert.throws(
    () =>
      admitLatePlayer(createPairLesson(8, "gender"), { tournamentId: "side1", playerId: "p1" }, NEXT_WEEK),
    { code: "entrantDuplicated" }
  );
});
