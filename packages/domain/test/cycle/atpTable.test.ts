import assert from "node:assert/strict";
import { test } from "node:test";

import {
  addCycleSession,
  clearResult,
  deletePlayer,
  getTournament,
  listMatches,
  putTournament,
  recordResult,
  removeTournaments,
  setCycleScale,
  setPairScale
} from "../../src";
import {
  addRankedSessions,
  createCycleGroup,
  createPairCycle,
  CYCLE_ID,
  formatTableRows,
  getTestTable
} from "../support/cycles";
import { createWin, drawTestTournament, hasPlayer, playAllMatches } from "../support/tournaments";

const group = addRankedSessions(createCycleGroup(3), ["p1", "p2", "p3"], ["p2", "p3", "p1"]);

function clearFirstResult(sourceGroup, tournamentId) {
  const tournament = getTournament(sourceGroup, tournamentId);
  return putTournament(sourceGroup, clearResult(tournament, tournament.results[0].matchId).tournament);
}

function listField(sourceGroup, field, basis?) {
  return getTestTable(sourceGroup, basis).rows.map((row) => row[field]);
}

test("1st then 3rd totals 165 points", () => {
  assert.deepEqual(formatTableRows(group), ["1 p2 180", "2 p1 165", "3 p3 145"]);
  assert.deepEqual(listField(group, "grade"), [20, 13.3, 6.7]);
});

test("the best single position breaks a tie, and players equal on both share a rank", () => {
  const tiedGroup = addRankedSessions(
    createCycleGroup(3, [30, 20, 10]),
    ["p1", "p2", "p3"],
    ["p3", "p2", "p1"]
  );
  assert.deepEqual(formatTableRows(tiedGroup), ["1 p1 40", "1 p3 40", "3 p2 40"]);
});

test("a shared position earns that position's points", () => {
  const finishedGroup = putTournament(createCycleGroup(12), playAllMatches(drawTestTournament(12)));
  assert.deepEqual(
    listField(addCycleSession(finishedGroup, CYCLE_ID, "tournament"), "totalPoints"),
    [100, 80, 65, 65, 45, 45, 35, 35, 35, 26, 26, 26]
  );
});

test("the trend compares with the rank before the latest session", () => {
  assert.deepEqual(listField(group, "rankChange"), [1, -1, 0]);
  const newcomerGroup = addRankedSessions(createCycleGroup(3), ["p1", "p2"], ["p1", "p2", "p3"]);
  assert.deepEqual(listField(newcomerGroup, "rankChange"), [0, 0, undefined]);
});

test("a missed session lowers the total but not the mean, and a player without a result is unranked", () => {
  const absenceGroup = addRankedSessions(createCycleGroup(4), ["p1", "p2", "p3"], ["p2", "p3"]);
  assert.deepEqual(formatTableRows(absenceGroup), ["1 p2 180", "2 p3 145", "3 p1 100"]);
  assert.deepEqual(listField(absenceGroup, "missedSessionIndexes"), [[], [], [1]]);
  assert.deepEqual(formatTableRows(absenceGroup, "mean"), ["1 p1 100", "2 p2 180", "3 p3 145"]);
  assert.deepEqual(listField(absenceGroup, "meanPoints", "mean"), [100, 90, 72.5]);
  assert.deepEqual(getTestTable(absenceGroup).unrankedPlayers, [absenceGroup.players[3]]);
});

test("a pair split by level uses one scale by default; by itself or split by gender, each side starts at 1st", () => {
  const levelGroup = createPairCycle("level");
  assert.deepEqual(listField(levelGroup, "totalPoints"), [100, 80, 65, 55, 45, 40]);
  const expectedRows = ["1 p1 100", "1 p4 100", "3 p2 80", "3 p5 80", "5 p3 65", "5 p6 65"];
  assert.deepEqual(formatTableRows(setPairScale(levelGroup, CYCLE_ID, "lower", "separate")), expectedRows);
  assert.deepEqual(formatTableRows(createPairCycle("gender")), expectedRows);
});

test("a correction changes the table", () => {
  const tournament = getTournament(group, "t2");
  const match = listMatches(tournament).find((other) => hasPlayer(other, "p1") && hasPlayer(other, "p3"));
  const correctedGroup = putTournament(
    group,
    recordResult(tournament, match.id, createWin(match, "p1")).tournament
  );
  assert.deepEqual(formatTableRows(correctedGroup), ["1 p1 180", "1 p2 180", "3 p3 130"]);
});

test("a reopened or deleted tournament leaves the table, and nobody has missed it", () => {
  for (const nextGroup of [clearFirstResult(group, "t2"), removeTournaments(group, ["t2"])]) {
    assert.deepEqual(formatTableRows(nextGroup), ["1 p1 100", "2 p2 80", "3 p3 65"]);
    assert.deepEqual(listField(nextGroup, "missedSessionIndexes").flat(), []);
  }
});

test("while the upper side is running, the lower side keeps its class positions and nobody is absent", () => {
  const fullGroup = addRankedSessions(createPairCycle("level"), ["p1", "p2", "p3", "p4", "p5", "p6"]);
  const runningGroup = clearFirstResult(fullGroup, "upper");
  assert.deepEqual(formatTableRows(runningGroup, "mean"), [
    "1 p1 100",
    "2 p2 80",
    "3 p3 65",
    "4 p4 110",
    "5 p5 90",
    "6 p6 80"
  ]);
  assert.deepEqual(listField(runningGroup, "missedSessionIndexes").flat(), []);
});

test("a deleted player leaves the table, and the others keep their points", () => {
  assert.deepEqual(formatTableRows(deletePlayer(group, "p2")), ["1 p1 165", "2 p3 145"]);
});

test("a new scale recounts every session", () => {
  assert.deepEqual(formatTableRows(setCycleScale(group, CYCLE_ID, [50, 20, 10])), [
    "1 p2 70",
    "2 p1 60",
    "3 p3 30"
  ]);
});
