import assert from "node:assert/strict";
import { test } from "node:test";

import {
  buildBracketsReport,
  buildPlayersReport,
  buildPoolSheetsReport,
  buildRankingReport,
  renderPdfDocument
} from "../../../src/report";
import { createPlayers, createTestGroup } from "../../support/players";
import { EXPORTED_AT } from "../../support/reports";
import { drawTestTournament, playAllMatches } from "../../support/tournaments";

function listPages(report) {
  return renderPdfDocument(report, EXPORTED_AT).html.split('<section class="page">').slice(1);
}

test("a long table lists each row once, and repeats the title, group, date and headings on every page", () => {
  const pages = listPages(buildPlayersReport(createTestGroup(createPlayers(100))));
  assert.equal(pages.length, 4);
  pages.forEach((page, index) => {
    for (const text of [">Players<", ">5B<", ">7 Jan 2027<", ">Last name<", `Page ${index + 1} of 4`]) {
      assert.ok(page.includes(text), `page ${index + 1} lacks ${text}`);
    }
  });
  const lastNames = pages.join("").match(/LAST\d+/g);
  assert.deepEqual([lastNames.length, new Set(lastNames).size], [100, 100]);
});

test("the ranking of a class of 34 fits one page, and each pool has its own", () => {
  const group = createTestGroup(createPlayers(34));
  const tournament = playAllMatches(drawTestTournament(34));
  assert.equal(listPages(buildRankingReport(group, tournament)).length, 1);
  const poolLetters = listPages(buildPoolSheetsReport(group, tournament)).map(
    (page) => /<h2>Pool (\w)/.exec(page)[1]
  );
  assert.equal(poolLetters.join(""), "ABCDEFGHI");
});

test("brackets are landscape, and tables are portrait", () => {
  const group = createTestGroup(createPlayers(12));
  const reports = {
    landscape: buildBracketsReport(group, drawTestTournament(12)),
    portrait: buildPlayersReport(group)
  };
  for (const [expectedOrientation, report] of Object.entries(reports)) {
    const { html, orientation } = renderPdfDocument(report, EXPORTED_AT);
    assert.equal(orientation, expectedOrientation);
    assert.ok(html.includes(`size: A4 ${expectedOrientation}`));
  }
});
