import assert from "node:assert/strict";
import { test } from "node:test";
import * as v from "valibot";

import {
  addCycle,
  addCycleSession,
  countCycleSessions,
  groupSchema,
  listAddableSessions,
  listCycleSessions,
  putTournament,
  removeCycle,
  removeCycleSession,
  updateCycle
} from "../../src";
import {
  addRankedPair,
  addRankedSessions,
  addRankedTournament,
  createCycleGroup,
  CYCLE_ID
} from "../support/cycles";
import { drawTestTournament } from "../support/tournaments";

const pairGroup = addRankedPair(createCycleGroup(6), "level", ["p1", "p2", "p3"], ["p4", "p5", "p6"]);

test("a cycle needs a name, real dates, and an end that is not before its start", () => {
  const group = createCycleGroup(2);
  const input = { name: "Spring", startDate: "2027-03-02", endDate: "2027-03-02" };
  assert.equal(addCycle(group, "spring", input).cycles.length, 2);
  for (const changes of [{ name: " " }, { endDate: "2027-03-01" }, { startDate: "2027-02-30" }]) {
    const hasFieldIssue = (error) => error.issues[0].path[0].key in changes;
    assert.throws(() => addCycle(group, "spring", { ...input, ...changes }), hasFieldIssue);
    assert.throws(() => updateCycle(group, CYCLE_ID, { ...input, ...changes }), hasFieldIssue);
  }
});

test("editing a cycle keeps its sessions and can clear its end", () => {
  const input = { name: " Renamed ", startDate: "2027-01-02" };
  const group = updateCycle(addRankedSessions(createCycleGroup(2), ["p1", "p2"]), CYCLE_ID, {
    ...input,
    endDate: "2027-02-01"
  });
  const [{ name, endDate, tournamentIds }] = updateCycle(group, CYCLE_ID, input).cycles;
  assert.deepEqual([name, endDate, tournamentIds], ["Renamed", undefined, ["t1"]]);
});

test("deleting a cycle keeps its tournaments", () => {
  const group = removeCycle(addCycleSession(pairGroup, CYCLE_ID, "upper"), CYCLE_ID);
  assert.deepEqual(group.cycles, []);
  assert.equal(group.tournamentEntries, pairGroup.tournamentEntries);
  assert.throws(() => removeCycle(group, CYCLE_ID), { code: "cycleNotFound" });
});

test("a cycle takes finished tournaments of its own group, each once", () => {
  const group = putTournament(addRankedSessions(createCycleGroup(4), ["p1", "p2"]), drawTestTournament(4));
  assert.throws(() => addCycleSession(group, CYCLE_ID, "tournament"), { code: "sessionNotFinished" });
  assert.throws(() => addCycleSession(group, CYCLE_ID, "foreign"), { code: "tournamentNotFound" });
  assert.throws(() => addCycleSession(group, CYCLE_ID, "t1"), { code: "sessionAlreadyInCycle" });
  assert.deepEqual(listAddableSessions(group, group.cycles[0]), []);
});

test("a pair is added and removed as one session, through either side", () => {
  assert.equal(listAddableSessions(pairGroup, pairGroup.cycles[0]).length, 1);
  const group = addCycleSession(pairGroup, CYCLE_ID, "lower", "separate");
  const sessions = listCycleSessions(group, group.cycles[0]);
  assert.deepEqual(
    sessions.map(({ tournaments }) => tournaments.map(({ id }) => id)),
    [["upper", "lower"]]
  );
  assert.equal(countCycleSessions(group, group.cycles[0]), 1);
  assert.deepEqual(v.parse(groupSchema, JSON.parse(JSON.stringify(group))).cycles, group.cycles);
  assert.throws(() => addCycleSession(group, CYCLE_ID, "upper"), { code: "sessionAlreadyInCycle" });
  const [{ tournamentIds, separateScaleIds }] = removeCycleSession(group, CYCLE_ID, "upper").cycles;
  assert.deepEqual([tournamentIds, separateScaleIds], [[], []]);
});

test("sessions are in date order, whatever the order of addition", () => {
  const group = addRankedSessions(addRankedTournament(createCycleGroup(2), "t1", ["p1", "p2"]), ["p2", "p1"]);
  const nextGroup = addCycleSession(group, CYCLE_ID, "t1");
  assert.deepEqual(
    listCycleSessions(nextGroup, nextGroup.cycles[0]).map(({ id }) => id),
    ["t1", "t2"]
  );
});
