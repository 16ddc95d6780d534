import assert from "node:assert/strict";
import { test } from "node:test";

import { listMatches, recordResult } from "../../../src";
import {
  buildBracketsReport,
  buildMatchResultsReport,
  buildPoolSheetsReport,
  buildRankingReport
} from "../../../src/report";
import { selectColumns } from "../../../src/report/table";
import { createPlayers, createTestGroup } from "../../support/players";
import { listCsvLines, parseCsvRecords } from "../../support/reports";
import {
  createFormula,
  drawTestTournament,
  playAllMatches,
  playMatch,
  QUICK_FORMULA
} from "../../support/tournaments";

const group = createTestGroup(createPlayers(12));

/** Distinct levels fix the pool order at p1, p2, p3. */
function drawRoundRobin() {
  return drawTestTournament(0, QUICK_FORMULA, {
    players: createPlayers(3, (index) => ({ level: 4 - index }))
  });
}

function listPoolSheetRows(tournament) {
  return buildPoolSheetsReport(group, tournament).sections.map((table) => selectColumns(table, "pdf").rows);
}

test("the ranking has numeric positions, shared ones included, and a podium", () => {
  const report = buildRankingReport(group, playAllMatches(drawTestTournament(12)));
  const records = parseCsvRecords(report);
  assert.deepEqual(Object.keys(records[0]), ["Position", "Last name", "First name", "Result"]);
  assert.equal(records.map(({ Position }) => Position).join(" "), "1 2 3 3 5 5 7 7 7 10 10 10");
  assert.equal(records[0].Result, "won the final");
  assert.deepEqual(
    report.sections[0].namesByPosition.map((names) => names.length),
    [1, 1, 2]
  );
});

test("a deleted player keeps their position, without their name", () => {
  const players = createPlayers(3, (index) => ({ deleted: index === 0 }));
  const report = buildRankingReport(createTestGroup(players), playAllMatches(drawRoundRobin()));
  assert.equal(listCsvLines(report)[1], "1;;deleted player;1st in the round robin");
});

test("match results have one cell per score, and no score for a forfeit", () => {
  const results = [{ scoreA: 7, scoreB: 11 }, { forfeit: "B" }, { forfeit: "both" }];
  let tournament = drawRoundRobin();
  assert.equal(listCsvLines(buildMatchResultsReport(group, tournament)).length, 1);
  listMatches(tournament).forEach(({ id }, index) => {
    tournament = recordResult(tournament, id, results[index]).tournament;
  });
  assert.deepEqual(listCsvLines(buildMatchResultsReport(group, tournament)), [
    "Phase;Match;Round;Player A;Score A;Score B;Player B;Winner;Forfeit",
    "pool;Round robin;1;First2 LAST2;7;11;First3 LAST3;First3 LAST3;",
    "pool;Round robin;2;First1 LAST1;;;First3 LAST3;First1 LAST1;B",
    "pool;Round robin;3;First1 LAST1;;;First2 LAST2;;both"
  ]);
});

test("a pool sheet leaves unplayed matches and the totals blank", () => {
  const [gridRows, matchRows] = listPoolSheetRows(playMatch(drawRoundRobin(), "p3", "p1", 0));
  assert.deepEqual(
    gridRows.map((row) => row.join("|")),
    ["1|First1 LAST1|×||0–11|||", "2|First2 LAST2||×||||", "3|First3 LAST3|11–0||×|||"]
  );
  assert.deepEqual(
    matchRows.map((row) => row.join("|")),
    ["1|First2 LAST2|||First3 LAST3", "2|First1 LAST1|0|11|First3 LAST3", "3|First1 LAST1|||First2 LAST2"]
  );
});

test("a complete pool's sheet has points, difference and rank", () => {
  const [gridRows] = listPoolSheetRows(playAllMatches(drawRoundRobin()));
  assert.deepEqual(
    gridRows.map((row) => row.slice(-3).join(" ")),
    ["6 12 1", "4 0 2", "2 -12 3"]
  );
});

test("the brackets show every knockout match with its winner, and the byes", () => {
  const formula = createFormula({ repechage: true, consolation: true, placement: "third" });
  const { sections } = buildBracketsReport(group, playAllMatches(drawTestTournament(12, formula)));
  assert.deepEqual(
    sections.map(({ title }) => title),
    ["Main bracket", "3rd place", "Repechage", "Consolation"]
  );
  const sides = sections.flatMap(({ rounds }) =>
    rounds.flatMap(({ slots }) => slots.flatMap((slot) => slot.sides))
  );
  assert.deepEqual(
    sides.filter(({ isWinner }) => isWinner).map(({ score }) => score),
    Array(13).fill(11)
  );
  assert.equal(sides.filter(({ text }) => text === "Bye").length, 4);
});
