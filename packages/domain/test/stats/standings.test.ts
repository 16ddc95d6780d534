import assert from "node:assert/strict";
import { test } from "node:test";

import { addCycleSession, findCycleStanding, findTournamentGrade, getTournament } from "../../src";
import { addRankedPair, addRankedSessions, createCycleGroup, CYCLE_ID } from "../support/cycles";

test("a cycle standing has both ranks and the players tied on points", () => {
  const group = addRankedSessions(createCycleGroup(4, [30, 20, 10]), ["p1", "p2", "p3"], ["p2", "p3"]);
  const { totalRow, meanRow, playerCount, tiedRows } = findCycleStanding(group, group.cycles[0], "p1");
  assert.deepEqual([totalRow.rank, meanRow.rank, playerCount], [2, 1, 3]);
  assert.deepEqual(
    tiedRows.map(({ player }) => player.id),
    ["p3"]
  );
  assert.equal(findCycleStanding(group, group.cycles[0], "p4"), undefined);
});

test("the grade of a pair split by level follows the scale chosen for its cycle", () => {
  const group = addRankedPair(createCycleGroup(6), "level", ["p1", "p2", "p3"], ["p4", "p5", "p6"]);
  const lowerTournament = getTournament(group, "lower");
  assert.equal(findTournamentGrade(group, lowerTournament, "p4").grade, 10);
  assert.equal(
    findTournamentGrade(addCycleSession(group, CYCLE_ID, "lower", "separate"), lowerTournament, "p4").grade,
    20
  );
  assert.equal(findTournamentGrade(group, lowerTournament, "p1"), undefined);
});
