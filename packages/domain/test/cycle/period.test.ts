import assert from "node:assert/strict";
import { test } from "node:test";
import * as v from "valibot";

import {
  addCycle,
  getCycleStatus,
  getTournament,
  suggestCycle,
  suggestCycleName,
  titleSchema,
  updateCycle
} from "../../src";
import { addRankedTournament, createCycleGroup, CYCLE_ID } from "../support/cycles";

const SPRING = { name: "Spring", startDate: "2027-03-01", endDate: "2027-03-31" };
const group = addRankedTournament(addCycle(createCycleGroup(2), "spring", SPRING), "t1", ["p1", "p2"]);

function listStatuses(cycle, dates) {
  return dates.map((date) => getCycleStatus(group, cycle, date));
}

test("both dates of a cycle are inclusive, in local time", () => {
  const lastMinute = new Date(2027, 2, 31, 23, 59).toISOString();
  assert.deepEqual(listStatuses(group.cycles[1], ["2027-02-28", "2027-03-01", lastMinute, "2027-04-01"]), [
    "upcoming",
    "current",
    "current",
    "ended"
  ]);
});

test("a cycle without an end runs until the next one starts", () => {
  assert.deepEqual(listStatuses(group.cycles[0], ["2027-02-28", "2027-03-01"]), ["current", "ended"]);
});

test("the suggested cycle covers the tournament's date, else covers today", () => {
  const tournament = getTournament(group, "t1");
  assert.equal(suggestCycle(group, tournament, "2027-03-05").id, CYCLE_ID);
  const postponedGroup = updateCycle(group, CYCLE_ID, { name: "Winter", startDate: "2027-02-01" });
  assert.equal(suggestCycle(postponedGroup, tournament, "2027-03-05").id, "spring");
  assert.equal(suggestCycle(postponedGroup, tournament, "2027-04-05"), undefined);
});

test("a suggested name is unused and valid", () => {
  assert.equal(suggestCycleName(group), "Badminton cycle");
  assert.equal(
    suggestCycleName(addCycle(group, "third", { ...SPRING, name: "Badminton cycle" })),
    "Badminton cycle 2"
  );
  for (const activity of ["", "x".repeat(40)])
    assert.equal(v.parse(titleSchema, suggestCycleName({ ...group, activity })), "Cycle 1");
});
