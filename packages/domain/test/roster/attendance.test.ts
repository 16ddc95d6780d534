import assert from "node:assert/strict";
import { test } from "node:test";

import { listEarlierAbsences, setAttendance, setPlayerAbsence } from "../../src";
import { createPlayers, createTestGroup } from "../support/players";

const MONDAY_MORNING = new Date(2027, 0, 4, 0, 30).toISOString();
const MONDAY_EVENING = new Date(2027, 0, 4, 23, 30).toISOString();
const TUESDAY_MORNING = new Date(2027, 0, 5, 0, 30).toISOString();

const group = setAttendance(createTestGroup(createPlayers(3)), ["p1", "p2"], MONDAY_MORNING);

function listIds(players) {
  return players.map(({ id }) => id);
}

test("attendance replaces every absent flag", () => {
  const { players } = setAttendance(group, ["p2", "p3"], TUESDAY_MORNING);
  assert.deepEqual(
    players.map(({ absent, absentAt }) => [absent, absentAt]),
    [
      [false, undefined],
      [true, TUESDAY_MORNING],
      [true, TUESDAY_MORNING]
    ]
  );
});

test("attendance that changes nothing returns the same group", () => {
  const presentGroup = createTestGroup(createPlayers(3));
  assert.equal(setAttendance(presentGroup, [], MONDAY_MORNING), presentGroup);
});

test("an absence is earlier from the next local day, until it is confirmed", () => {
  assert.deepEqual(listEarlierAbsences(group, MONDAY_EVENING), []);
  assert.deepEqual(listIds(listEarlierAbsences(group, TUESDAY_MORNING)), ["p1", "p2"]);
  assert.deepEqual(listEarlierAbsences(setAttendance(group, ["p1"], TUESDAY_MORNING), TUESDAY_MORNING), []);
});

test("one player's absence confirms no other", () => {
  const changedGroup = setPlayerAbsence(group, "p3", true, TUESDAY_MORNING);
  assert.equal(changedGroup.players[2].absent, true);
  assert.deepEqual(listIds(listEarlierAbsences(changedGroup, TUESDAY_MORNING)), ["p1", "p2"]);
  assert.equal(setPlayerAbsence(group, "p1", true, TUESDAY_MORNING), group);
});
