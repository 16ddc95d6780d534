import assert from "node:assert/strict";
import { test } from "node:test";

import { buildPlayersReport, renderCsv } from "../../src/report";
import { createPlayers, createTestGroup } from "../support/players";
import { listCsvLines } from "../support/reports";

function createReport(cells) {
  const table = { kind: "table", columns: [{ label: "Value" }], rows: cells.map((cell) => [cell]) };
  return { title: "Test", groupName: "5B", sections: [table] };
}

const WITHOUT_HEADER = { hasHeader: false, decimalSeparator: "," };

test("the players file has a byte order mark, semicolons and CRLF, and no deleted player", () => {
  const group = createTestGroup(createPlayers(3, (index) => ({ deleted: index === 1 })));
  assert.equal(
    renderCsv(buildPlayersReport(group)),
    "\uFEFFLast name;First name;Gender;Level\r\nLAST1;First1;F;4\r\nLAST3;First3;F;3\r\n"
  );
});

test("text that a spreadsheet would run gets an apostrophe", () => {
  const cells = ["=1+1", "+33", "-2", "@SUM(A1)", "\t=1", "'=1", "'t Hooft", "A=B"];
  assert.deepEqual(listCsvLines(createReport(cells), WITHOUT_HEADER), [
    "'=1+1",
    "'+33",
    "'-2",
    "'@SUM(A1)",
    "'\t=1",
    "''=1",
    "'t Hooft",
    "A=B"
  ]);
});

test("numbers are never escaped, and take the chosen decimal separator", () => {
  const report = createReport([-12, 0, -1.5, "J. Doe"]);
  assert.deepEqual(listCsvLines(report), ["Value", "-12", "0", "-1,5", "J. Doe"]);
  assert.deepEqual(listCsvLines(report, { hasHeader: false, decimalSeparator: "." }), [
    "-12",
    "0",
    "-1.5",
    "J. Doe"
  ]);
});

test("separators and quotes stay inside their cell", () => {
  assert.deepEqual(listCsvLines(createReport(["a;=1+1", 'Jo "Jet"']), WITHOUT_HEADER), [
    '"a;=1+1"',
    '"Jo ""Jet"""'
  ]);
});

test("a report without a table has no CSV", () => {
  assert.throws(() => renderCsv({ title: "Brackets", sections: [] }), /"Brackets" has no table/);
});
