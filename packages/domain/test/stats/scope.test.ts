import assert from "node:assert/strict";
import { test } from "node:test";

import { getGroupStats, resolveScope, updateCycle } from "../../src";
import { addRankedSessions, addRankedTournament, createCycleGroup, CYCLE_ID } from "../support/cycles";
import { getJanuaryTimestamp } from "../support/timestamps";

const RANKING = ["p1", "p2"];
const PERIOD = { name: "Winter", startDate: "2027-01-10", endDate: "2027-01-20" };

const group = {
  ...addRankedTournament(
    addRankedSessions(updateCycle(createCycleGroup(2), CYCLE_ID, PERIOD), RANKING),
    "friendly",
    RANKING
  ),
  challenges: [9, 10, 20, 21].map((day) => ({
    id: `c${day}`,
    challengerId: "p2",
    defenderId: "p1",
    scoreA: 3,
    scoreB: 11,
    date: getJanuaryTimestamp(day)
  }))
};

for (const [scope, expectedName, expectedIds] of [
  [{}, "All time", ["t1", "friendly", "c9", "c10", "c20", "c21"]],
  [{ cycleId: CYCLE_ID }, "Winter", ["t1", "c10", "c20"]],
  [{ tournamentId: "friendly" }, "Lesson friendly", ["friendly"]]
]) {
  test(`the scope "${expectedName}" covers ${expectedIds.join(", ")}`, () => {
    const { name, tournaments, challenges } = resolveScope(group, scope);
    assert.equal(name, expectedName);
    assert.deepEqual(
      [...tournaments, ...challenges].map(({ id }) => id),
      expectedIds
    );
    assert.deepEqual(
      getGroupStats(group, scope).map(({ winCount }) => winCount),
      [expectedIds.length, 0]
    );
  });
}

test("the scope of a deleted cycle or tournament is all time", () => {
  assert.equal(resolveScope(group, { cycleId: "deleted", tournamentId: "deleted" }).name, "All time");
});
