import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import * as v from "valibot";

import { DomainError, playerInputSchema } from "../../src";
import { parseRoster } from "../../src/csv";
import { summarizeRoster } from "../support/rosters";

test("each invalid row has its line, name, reason and value", () => {
  const text = `Nom;Prénom;Sexe;Niveau\nA;;F;1\nB;Léa;?;1\nC;Tom;M;7\n${"x".repeat(61)};Zoé;F;1`;
  assert.deepEqual(
    parseRoster(text).rows.map(({ lineNumber, name, error }) => [
      lineNumber,
      name,
      error.reason,
      error.value
    ]),
    [
      [2, "A", "missingFirstName", ""],
      [3, "Léa B", "unreadableGender", "?"],
      [4, "Tom C", "unreadableLevel", "7"],
      [5, `Zoé ${"x".repeat(61)}`, "nameTooLong", "x".repeat(61)]
    ]
  );
});

test("a missing gender or level takes the default and is flagged", () => {
  const { rows } = parseRoster("Prénom;Sexe;Niveau\nLéa;-;3,0\nTom;X;N/A");
  assert.deepEqual(
    rows.map(({ player, hasDefaultGender, hasDefaultLevel }) => [
      player.gender,
      hasDefaultGender,
      player.level,
      hasDefaultLevel
    ]),
    [
      ["X", true, 3, false],
      ["X", false, 2, true]
    ]
  );
});

test("a name with a damaged accent is flagged", () => {
  const names = ["LÃ©a", "Ã‰lise", "L\ufffda", "ZoŽ", "JOÃO", "Ana Žagar", "BOŽIĆ"];
  const rows = parseRoster(["Prénom", ...names].join("\n")).rows.filter((row) => row.hasDamagedLetter);
  assert.deepEqual(
    rows.map(({ player }) => player.firstName),
    names.slice(0, 4)
  );
});

test("G is a girl beside B, and a boy beside F", () => {
  assert.deepEqual(summarizeRoster("Name,Gender\nTom,B\nZoé,G"), ["Tom||M|2", "Zoé||F|2"]);
  assert.deepEqual(summarizeRoster("Name,Gender\nTom,G\nZoé,F\nNoé,B"), [
    "Tom||M|2",
    "Zoé||F|2",
    "line 4: unreadableGender"
  ]);
});

test("a column of G alone holds girls under an English header, and boys under a French one", () => {
  assert.deepEqual(summarizeRoster("Name,Gender\nZoé,G"), ["Zoé||F|2"]);
  assert.deepEqual(summarizeRoster("Prénom;Sexe\nTom;G"), ["Tom||M|2"]);
});

test("the gender codes 1 and 2 are M and F, unless the column follows another convention", () => {
  assert.deepEqual(summarizeRoster("Prénom;Sexe;Niveau\nLéa;2;1\nTom;1;2\nZoé;3;1"), [
    "Léa||F|1",
    "Tom||M|2",
    "line 4: unreadableGender"
  ]);
  assert.deepEqual(summarizeRoster("Prénom;Sexe (1 = masculin, 2 = féminin)\nLéa;2"), ["Léa||F|2"]);
  for (const text of ["Prénom;Sexe\nLéa;1\nTom;0", "Prénom;Sexe (1 = F, 2 = G)\nLéa;1\nTom;2"]) {
    assert.deepEqual(summarizeRoster(text), ["line 2: unreadableGender", "line 3: unreadableGender"]);
  }
});

test("two ditto marks do not hide the row between them", () => {
  assert.deepEqual(summarizeRoster('Nom;Prénom;Classe\nPETIT;Zoé;5B\nMARTIN;Léa;"\nDURAND;Tom;"'), [
    "Zoé|PETIT|X|2",
    "line 3: unbalancedQuote",
    "line 4: unbalancedQuote"
  ]);
});

test("the rule under the header of a Markdown table is not a player", () => {
  assert.deepEqual(summarizeRoster("| Nom | Prénom |\n|---|---|\n| MARTIN | Léa |"), ["Léa|MARTIN|X|2"]);
});

test("a duplicate names its original line, or none for a player of the group", () => {
  const existingPlayers = [{ firstName: "Lou Anne", lastName: "d'Aubrizel" }];
  const { rows } = parseRoster("D’AUBRIZEL Lou-Anne\nVALCŒURET Zoé\nZoe Valcoeuret", { existingPlayers });
  assert.deepEqual(
    rows.map(({ status, originalLineNumber }) => [status, originalLineNumber]),
    [
      ["duplicate", undefined],
      ["valid", undefined],
      ["duplicate", 2]
    ]
  );
});

test("line numbers count the line breaks inside quoted cells", () => {
  const text = 'Nom;Prénom;"Notes de\nsanté"\nMARTIN;Léa;"asthme;\n\nlunettes"\nDURAND;;';
  assert.deepEqual(summarizeRoster(text), ["Léa|MARTIN|X|2", "line 6: missingFirstName"]);
});

test("an unbalanced quote invalidates its row only", () => {
  assert.deepEqual(summarizeRoster('Nom;Prénom\n"MARTIN;Léa\nDURAND;Tom\n"PETIT";Zoé'), [
    "line 2: unbalancedQuote",
    "Tom|DURAND|X|2",
    "Zoé|PETIT|X|2"
  ]);
});

test("titles, repeated headers, totals and footers are ignored and reported", () => {
  const text =
    "Élèves\nÉlève;Sexe\nTOTAL Léa;F\nPage 1/2\nÉlève;Sexe\nPAGE Tom;G\n1 fille, 1 garçon;Total\nÉdité le 07/09/2026";
  assert.deepEqual(summarizeRoster(text), ["Léa|TOTAL|F|2", "Tom|PAGE|M|2"]);
  assert.deepEqual(parseRoster(text).ignoredLineNumbers, [1, 4, 5, 7, 8]);
});

test("a remark that looks like a heading does not hide its player", () => {
  assert.deepEqual(summarizeRoster("Nom;Prénom;Santé\nMARTIN;Léa;Allergies :"), ["Léa|MARTIN|X|2"]);
});

test("a comma inside names does not hide the delimiter", () => {
  assert.deepEqual(summarizeRoster("5B, 2026\nName;Sex\nMartin, Léa;F"), ["Léa|Martin|F|2"]);
  assert.deepEqual(summarizeRoster('Name,Sex\n"Martin, Léa",F'), ["Léa|Martin|F|2"]);
  assert.deepEqual(summarizeRoster('"Nom", "Prénom"\n"Martin", "Léa"'), ["Léa|Martin|X|2"]);
});

test("only the apostrophe that escapes a formula is removed", () => {
  assert.deepEqual(summarizeRoster("Nom;Prénom\n't Hooft;'=1+1\n''@x;'-"), [
    "=1+1|'t Hooft|X|2",
    "-|'@x|X|2"
  ]);
});

test("a code fence around a pasted table, and a period after a value, change nothing", () => {
  assert.deepEqual(summarizeRoster("```csv\nÉlève;Sexe;Niveau\nMARTIN Léa;Fém.;MS.\n```"), [
    "Léa|MARTIN|F|3"
  ]);
});

test("empty input and a lone header give no rows", () => {
  for (const input of ["", " \n;;\n", new Uint8Array(), "Nom;Prénom\r\n"]) {
    assert.deepEqual(parseRoster(input).rows, []);
  }
});

test("a workbook, a PDF, UTF-16, a web page and a backup are not class lists", () => {
  const inputs = [
    Buffer.from("PK\u0003\u0004\u0014\u0000"),
    Buffer.from("%PDF-1.7\n1 0 obj"),
    Buffer.from("\ufeffNom;Prénom\n", "utf16le"),
    Buffer.from("<html><table><tr><td>Léa"),
    Buffer.from('{"groups":[]}')
  ];
  for (const input of inputs) assert.throws(() => parseRoster(input), { code: "rosterNotText" });
});

test("the limits are 2 MB and 5,000 rows", () => {
  assert.throws(() => parseRoster(new Uint8Array(2_000_001)), { code: "rosterTooLarge" });
  assert.throws(() => parseRoster("é".repeat(1_000_001)), { code: "rosterTooLarge" });
  assert.equal(parseRoster(`Prénom\n${"Léa\n;;\n".repeat(5_000)}`).rows.length, 5_000);
  assert.throws(() => parseRoster("Léa, ".repeat(20_000)), { code: "rosterTooManyRows" });
  for (const rowCount of [5_001, 100_000]) {
    assert.throws(() => parseRoster("Léa\n".repeat(rowCount)), {
      code: "rosterTooManyRows",
      values: { rowCount }
    });
  }
});

test("arbitrary bytes give valid rows or a typed error", () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ...'\n\n\r\t;;,,|"" \'()-.:=?13FM',
      "Nom",
      "Prénom",
      "Sexe",
      "Élève",
      "DE",
      "Léa",
      "sep=;",
      " - "
    ),
    fc.string({ unit: "grapheme", maxLength: 3 })
  );
  const bytes = fc.oneof(
    fc.uint8Array({ maxLength: 200, size: "max" }),
    fc.uint8Array({ min: 26, maxLength: 200, size: "max" }),
    fc.array(fragment, { maxLength: 40, size: "max" }).map((fragments) => Buffer.from(fragments.join("")))
  );
  const property = fc.property(bytes, (input) => {
    let rows;
    try {
      ({ rows } = parseRoster(input));
    } catch (error) {
      assert.ok(error instanceof DomainError, error);
      return;
    }
    assert.equal(new Set(rows.map(({ id }) => id)).size, rows.length);
    for (const [index, { lineNumber, player, error }] of rows.entries()) {
      assert.ok(lineNumber >= (rows[index - 1]?.lineNumber ?? 1));
      if (!error) assert.deepEqual(v.parse(playerInputSchema, player), player);
    }
  });
  fc.assert(property, { seed: 7, numRuns: 5_000 });
});
