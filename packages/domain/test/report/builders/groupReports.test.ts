import assert from "node:assert/strict";
import { test } from "node:test";

import { recordChallenge } from "../../../src";
import {
  buildAtpReport,
  buildChallengesReport,
  buildGroupStatsReport,
  buildLadderReport,
  buildPlayerStatsReport
} from "../../../src/report";
import { createReportGroup, EXPORTED_AT, listCsvLines, parseCsvRecords } from "../../support/reports";

const group = createReportGroup();

test("the ATP table has the points of each session, and empty cells for a player without a result", () => {
  assert.deepEqual(listCsvLines(buildAtpReport(group, group.cycles[0])), [
    "Rank;Last name;First name;Session 1 (4 Jan 2027);Session 2 (6 Jan 2027);Sessions attended;Best position;Trend;Points",
    "1;LAST3;First3;65;100;2;1;2;165",
    "2;LAST2;First2;80;80;2;2;0;160",
    "3;LAST4;First4;55;65;2;3;1;120",
    "4;LAST1;First1;100;;1;1;-3;100",
    ";LAST5;First5;;;0;;;"
  ]);
});

test("the ATP table can be ranked by mean points", () => {
  const records = parseCsvRecords(buildAtpReport(group, group.cycles[0], "mean")).slice(0, 2);
  assert.deepEqual(
    records.map((record) => [record["Last name"], record.Mean]),
    [
      ["LAST1", "100"],
      ["LAST3", "82,5"]
    ]
  );
});

test("the group statistics follow the scope", () => {
  assert.deepEqual(listCsvLines(buildGroupStatsReport(group)).slice(3), [
    "LAST3;First3;5;3;2;60;0;0;47;43;4;1;0",
    "LAST4;First4;5;0;5;0;0;0;35;55;-20;3;0",
    "LAST5;First5;0;0;0;;0;0;0;0;0;;0"
  ]);
  assert.equal(
    listCsvLines(buildGroupStatsReport(group, { tournamentId: "t2" }))[3],
    "LAST3;First3;2;2;0;100;0;0;22;14;8;1;0"
  );
});

test("the ladder and its history show a won challenge", () => {
  const challenge = {
    id: "c1",
    challengerId: "p3",
    defenderId: "p1",
    scoreA: 11,
    scoreB: 9,
    date: EXPORTED_AT
  };
  const ladderGroup = recordChallenge(group, challenge);
  assert.deepEqual(listCsvLines(buildLadderReport(ladderGroup)).slice(0, 4), [
    "Rank;Last name;First name;Wins;Losses",
    "1;LAST3;First3;1;0",
    "2;LAST2;First2;0;0",
    "3;LAST1;First1;0;1"
  ]);
  assert.equal(
    listCsvLines(buildChallengesReport(ladderGroup))[1],
    "2027-01-07;First3 LAST3;11;9;First1 LAST1;2"
  );
});

test("a player's report has their figures, ATP points and matches", () => {
  const [{ figures }, atpTable, matchTable] = buildPlayerStatsReport(group, group.players[0]).sections;
  assert.equal(figures.map(({ value }) => value).join(" "), "3 3 0 100% 33 21 1st 4");
  assert.equal(atpTable.title, "Winter: 4th, 100 points");
  assert.deepEqual(atpTable.rows, [
    ["4 Jan 2027", "1st of 4", 100],
    ["6 Jan 2027", "No result", undefined]
  ]);
  assert.deepEqual(
    matchTable.rows.map((row) => row.slice(-2).join(" ")),
    Array(3).fill("11–7 Won")
  );
});

test("a player without a match gets the figures only", () => {
  assert.deepEqual(
    buildPlayerStatsReport(group, group.players[4]).sections.map(({ kind }) => kind),
    ["figures"]
  );
});
