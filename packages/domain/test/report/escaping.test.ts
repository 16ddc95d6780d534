import assert from "node:assert/strict";
import { test } from "node:test";

import { listRankedPlayerIds, putTournament, recordChallenge } from "../../src";
import { buildSchoolReport, getCycleSchoolList, renderPdfDocument } from "../../src/report";
import { createPlayers } from "../support/players";
import { buildAllReports, createReportGroup, EXPORTED_AT, parseCsvRecords } from "../support/reports";
import { createFormula, drawTestTournament, playAllMatches } from "../support/tournaments";

const PDF_ONLY_REPORT_NAMES = ["brackets", "poolSheets", "playerStats"];

/** The reports of a group in which every player, tournament and cycle, and the group itself, is named `name`. */
function buildReportsWithName(name) {
  const players = createPlayers(8, () => ({ firstName: name, lastName: name }));
  const tournament = playAllMatches(drawTestTournament(0, createFormula(), { name, players }));
  const baseGroup = { ...putTournament(createReportGroup(players, name), tournament), name };
  const [defenderId, challengerId] = listRankedPlayerIds(baseGroup);
  const group = recordChallenge(baseGroup, {
    id: "c1",
    challengerId,
    defenderId,
    scoreA: 11,
    scoreB: 2,
    date: EXPORTED_AT
  });
  return {
    ...buildAllReports(group),
    school: buildSchoolReport(getCycleSchoolList(group, group.cycles[0]), "grade")
  };
}

function listCsvCells(name) {
  return Object.entries(buildReportsWithName(name))
    .filter(([reportName]) => !PDF_ONLY_REPORT_NAMES.includes(reportName))
    .map(([reportName, report]) => [
      reportName,
      parseCsvRecords(report).flatMap((record) => Object.entries(record).flat())
    ]);
}

test("HTML in a name stays text in every PDF", () => {
  for (const [reportName, report] of Object.entries(buildReportsWithName("<img src=x onerror=alert(1)>"))) {
    const { html } = renderPdfDocument(report, EXPORTED_AT);
    assert.ok(html.includes("&#60;img src=x onerror=alert(1)&#62;"), reportName);
    assert.ok(!html.includes("<img"), reportName);
  }
});

test("a formula in a name stays text in every CSV", () => {
  for (const [reportName, cells] of listCsvCells("=1+1")) {
    assert.ok(
      cells.some((cell) => cell.startsWith("'=1+1")),
      reportName
    );
    assert.deepEqual(
      cells.filter((cell) => cell.startsWith("=")),
      [],
      reportName
    );
  }
});

test("no CSV cell joins two numbers, which a spreadsheet would read as a date", () => {
  for (const [reportName, cells] of listCsvCells("Léa")) {
    assert.deepEqual(
      cells.filter((cell) => /^\d+ ?[-–/:.] ?\d+$/.test(cell)),
      [],
      reportName
    );
  }
});
