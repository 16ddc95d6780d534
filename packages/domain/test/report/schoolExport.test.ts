import assert from "node:assert/strict";
import { test } from "node:test";

import { getTournament, putTournament } from "../../src";
import {
  buildSchoolReport,
  getCycleSchoolList,
  getTournamentSchoolList,
  renderClipboardText,
  renderCsv
} from "../../src/report";
import { createPlayers, createTestGroup } from "../support/players";
import { createReportGroup, listCsvLines, playRoundRobin } from "../support/reports";

function listValues({ rows }, valueKind) {
  return rows.map(({ values }) => values?.[valueKind]);
}

/** Ranked Zola, Émery, Adam. Dupont does not play. */
function createTournamentList() {
  const names = [
    ["Léa", "Zola"],
    ["Noé", "Émery"],
    ["Inès", "Adam"],
    ["Tom", "Dupont"]
  ];
  const players = createPlayers(4, (index) => ({ firstName: names[index][0], lastName: names[index][1] }));
  return getTournamentSchoolList(createTestGroup(players), playRoundRobin("t1", players.slice(0, 3)));
}

function createPairGroup(criterion) {
  const players = createPlayers(8);
  const sides = [players.slice(0, 4), players.slice(4)].map((sidePlayers, sideIndex) =>
    playRoundRobin(`t${sideIndex}`, sidePlayers, {
      linkedTournamentId: `t${1 - sideIndex}`,
      split: { criterion, sideIndex }
    })
  );
  return sides.reduce(putTournament, createTestGroup(players));
}

test("every player has a line, by last name, and a player without a result has an empty value", () => {
  assert.equal(
    renderCsv(buildSchoolReport(createTournamentList(), "grade")),
    "\uFEFFNom;Prénom;Note\r\nAdam;Inès;6,7\r\nDupont;Tom;\r\nÉmery;Noé;13,3\r\nZola;Léa;20\r\n"
  );
});

test("the value, the header and the decimal separator are options", () => {
  const list = createTournamentList();
  assert.deepEqual(listCsvLines(buildSchoolReport(list, "position")).slice(0, 2), [
    "Nom;Prénom;Position",
    "Adam;Inès;3"
  ]);
  assert.deepEqual(listCsvLines(buildSchoolReport(list, "atpPoints")).slice(0, 2), [
    "Nom;Prénom;Points ATP",
    "Adam;Inès;65"
  ]);
  assert.equal(
    listCsvLines(buildSchoolReport(list, "grade"), { hasHeader: false, decimalSeparator: "." })[0],
    "Adam;Inès;6.7"
  );
});

test("both clipboard forms have one line per player and no header", () => {
  const list = createTournamentList();
  const options = { valueKind: "grade", hasHeader: true, decimalSeparator: "," };
  assert.equal(
    renderClipboardText(list, "namesAndValues", options),
    "ADAM Inès\t6,7\nDUPONT Tom\t\nÉMERY Noé\t13,3\nZOLA Léa\t20"
  );
  assert.equal(renderClipboardText(list, "valuesOnly", options), "6,7\n\n13,3\n20");
});

test("the clipboard keeps empty first and last lines, and escapes a formula", () => {
  const players = createPlayers(4, (index) => (index === 0 ? { lastName: "=1+1" } : {}));
  const list = getTournamentSchoolList(createTestGroup(players), playRoundRobin("t1", players.slice(1, 3)));
  const options = { valueKind: "position", decimalSeparator: "," };
  assert.equal(renderClipboardText(list, "valuesOnly", options), "\n1\n2\n");
  assert.match(renderClipboardText(list, "namesAndValues", options), /^'=1\+1 First1\t\n/);
});

test("a pair split by level is one class list, on one scale unless the teacher chooses otherwise", () => {
  const group = createPairGroup("level");
  for (const tournamentId of ["t0", "t1"]) {
    const tournament = getTournament(group, tournamentId);
    assert.deepEqual(
      listValues(getTournamentSchoolList(group, tournament), "grade"),
      [20, 17.5, 15, 12.5, 10, 7.5, 5, 2.5]
    );
    assert.deepEqual(
      listValues(getTournamentSchoolList(group, tournament, "separate"), "grade"),
      [20, 15, 10, 5, 20, 15, 10, 5]
    );
  }
});

test("a pair split by gender keeps each side's positions, with the given ATP scale", () => {
  const group = createPairGroup("gender");
  const list = getTournamentSchoolList(group, getTournament(group, "t0"), "class", [50, 40]);
  assert.deepEqual(listValues(list, "atpPoints"), [50, 40, 38, 36, 50, 40, 38, 36]);
});

test("a cycle flags missed sessions, and ranks by total or by mean", () => {
  const group = createReportGroup();
  const totalList = getCycleSchoolList(group, group.cycles[0]);
  assert.deepEqual(
    totalList.rows.map((row) => row.missedSessionCount),
    [1, 0, 0, 0, undefined]
  );
  assert.deepEqual(listValues(totalList, "atpPoints"), [100, 160, 165, 120, undefined]);
  assert.deepEqual(listValues(totalList, "grade"), [5, 15, 20, 10, undefined]);
  const meanList = getCycleSchoolList(group, group.cycles[0], "mean");
  assert.deepEqual(listValues(meanList, "atpPoints"), [100, 80, 82.5, 60, undefined]);
  assert.deepEqual(listValues(meanList, "position"), [1, 3, 2, 4, undefined]);
});
