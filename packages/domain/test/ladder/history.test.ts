import assert from "node:assert/strict";
import { test } from "node:test";

import { listChallengeDays } from "../../src";
import { createLadderGroup, DEFENDER_WIN, playChallenge } from "../support/ladders";

const { challenges } = [
  ["p2", "p1", "2027-01-04T00:10"],
  ["p4", "p3", "2027-01-04T23:50"],
  ["p3", "p2", "2027-01-05T00:10"]
].reduce(
  (group, [challengerId, defenderId, localTime]) =>
    playChallenge(group, challengerId, defenderId, DEFENDER_WIN, new Date(localTime).toISOString()),
  createLadderGroup()
);

function formatDays(playerId) {
  return listChallengeDays(challenges, playerId).map((day) =>
    [day.calendarDate, ...day.challenges.map(({ id }) => id)].join(" ")
  );
}

test("the history is grouped by local day, latest first", () => {
  assert.deepEqual(formatDays(undefined), ["2027-01-05 p3-p2", "2027-01-04 p4-p3 p2-p1"]);
});

test("a player's history has their challenges on either side, and no empty day", () => {
  assert.deepEqual(formatDays("p2"), ["2027-01-05 p3-p2", "2027-01-04 p2-p1"]);
  assert.deepEqual(formatDays("p4"), ["2027-01-04 p4-p3"]);
});
