import assert from "node:assert/strict";
import { test } from "node:test";

import { parseRoster } from "../../src/csv";
import { summarizeRoster } from "../support/rosters";

const LINES_BY_EXPECTED_ROW = {
  "Léa|MARTIN|X|2": [
    "- MARTIN Léa",
    "•\tMARTIN Léa",
    "* Léa MARTIN",
    "- [x] MARTIN Léa",
    "(12) MARTIN Léa",
    "1/ MARTIN Léa",
    "1° MARTIN Léa",
    "#3 MARTIN Léa",
    "3\tMARTIN Léa",
    "MARTIN\u00a0Léa\u202f",
    "\u200eMARTIN Le\u0301a\u200b",
    "MARTIN, Léa",
    '"MARTIN, Léa"',
    "Léa, MARTIN",
    "MARTIN - Léa",
    "MARTIN Léa,",
    "MARTIN Léa 5B",
    "MARTIN Léa 5ème 3",
    "MARTIN Léa 14/02/2014",
    "MARTIN Léa (asthme)",
    "Léa MARTIN <lea@example.org>",
    "a) MARTIN Léa",
    "5B MARTIN Léa",
    "**MARTIN Léa** 🏸",
    "MARTIN Léa 🏃\u200d♀\ufe0f 👩\u200d🔬",
    "MARTIN Léa *",
    "MARTIN Léa.",
    "MARTIN Léa - dispensée"
  ],
  "Léa|MARTIN|F|3": [
    "MARTIN Léa F 3",
    "MARTIN Léa 3 F",
    "MARTIN Léa F3",
    "MARTIN Léa: F 3",
    "MARTIN Léa ♀ 3,0",
    "MARTIN Léa F/3",
    "MARTIN Léa, F, 3",
    "MARTIN, Léa F 3",
    "MARTIN Léa, F 3",
    "1. MARTIN, Léa, F, 3",
    "- MARTIN Léa; F; 3",
    "MARTIN Léa - F - 3",
    "MARTIN Léa (F, 3)",
    "MARTIN Léa fille niveau 3",
    "MARTIN Léa F MS",
    "1. MARTIN Léa; F; 3",
    "1,MARTIN,Léa,F,3",
    "MARTIN Léa Féminin Maîtrise satisfaisante",
    "MARTIN Léa 14/02/2014 F 3 asthme",
    "MARTIN     Léa    F   3"
  ],
  "Léa|Martin|F|4": ["Léa Martin f 4", "Martin, Léa, F, 4", "Léa Martin girl très bonne maîtrise"],
  "Apolline|de ROUVELZAC|X|2": ["de ROUVELZAC, Apolline"],
  "Zoé|ORTEGA y GASSET|X|2": ["ORTEGA y GASSET Zoé"],
  "Kim|Mi|X|2": ["Kim Mi"],
  "Ping|COURT|F|3": ["COURT Ping F 3"],
  "A||F|3": ["A F 3"],
  "Léa|M.|X|2": ["Léa M."],
  "Léa|GARÇON|X|2": ["Léa GARÇON"],
  "Man|NGUYEN|M|2": ["NGUYEN Man M"],
  "=1+1||X|2": ["=1+1", "'=1+1"],
  "line 1: unreadableLevel": ["MARTIN Léa F 7", "MARTIN Léa F 2,5", "MARTIN Léa F 3+"],
  "line 1: severalNames": ["MARTIN Léa DURAND Tom", "Léa MARTIN Tom DURAND"],
  "line 1: unreadableGender": ["MARTIN Léa Z 3", "MARTIN Léa ?"],
  "line 1: missingFirstName": ["F 2", "12.", "14/02/2014"]
};

for (const [expectedRow, lines] of Object.entries(LINES_BY_EXPECTED_ROW)) {
  for (const line of lines) {
    test(`the typed line ${JSON.stringify(line)} gives ${expectedRow}`, () => {
      assert.deepEqual(summarizeRoster(line), [expectedRow]);
      assert.deepEqual(summarizeRoster(`${line}\nTom\nZoé`), [expectedRow, "Tom||X|2", "Zoé||X|2"]);
    });
  }
}

test("a single letter is an initial in a list of initials, and otherwise a gender", () => {
  assert.deepEqual(summarizeRoster("Léa M\nTom B\nZoé D F"), ["Léa|M|X|2", "Tom|B|X|2", "Zoé|D|F|2"]);
  assert.deepEqual(summarizeRoster("Léa F\nTom M"), ["Léa||F|2", "Tom||M|2"]);
});

test("titles, headings and totals of a typed list are ignored and reported", () => {
  const text = "Classe 5B\n\nNom Prénom\n----------\nMartin Léa\nTerrain 2 :\nDurand Tom\n\n2 élèves";
  assert.deepEqual(summarizeRoster(text), ["Léa|Martin|X|2", "Tom|Durand|X|2"]);
  assert.deepEqual(parseRoster(text).ignoredLineNumbers, [1, 4, 6, 9]);
  assert.deepEqual(summarizeRoster("Léa\nTom\n2 élèves"), ["Léa||X|2", "Tom||X|2"]);
});

test("the numbers of a series of names are not levels", () => {
  assert.deepEqual(summarizeRoster("Player 1\nPlayer 2 F 4\nPlayer 12"), [
    "Player|1|X|2",
    "Player|2|F|4",
    "Player|12|X|2"
  ]);
});

test("a lone line of names is a list", () => {
  assert.deepEqual(summarizeRoster("MARTIN Léa;DURAND Tom"), ["Léa|MARTIN|X|2", "Tom|DURAND|X|2"]);
  assert.deepEqual(summarizeRoster("Léa Martin, Tom Durand, Zoé"), [
    "Léa|Martin|X|2",
    "Tom|Durand|X|2",
    "Zoé||X|2"
  ]);
});

test("a single column of first names keeps compound names whole", () => {
  assert.deepEqual(summarizeRoster("Prénom\nAnne Charlotte"), ["Anne Charlotte||X|2"]);
});

test("every kind of line ending separates lines", () => {
  const { rows } = parseRoster("Léa\rTom\r\n\r\nZoé\u2028Noé\n");
  assert.deepEqual(
    rows.map(({ lineNumber }) => lineNumber),
    [1, 2, 4, 5]
  );
});
