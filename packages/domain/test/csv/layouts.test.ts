import assert from "node:assert/strict";
import { test } from "node:test";

import { parseRoster } from "../../src/csv";
import { summarizeRoster } from "../support/rosters";

const LAYOUTS_BY_CLEAN_TEXT = {
  "MARTIN Léa\nDURAND Tom\nPETIT Zoé": [
    ...[", ", "\t", ";", " / ", " - ", " et ", "     "].map(
      (separator) => `MARTIN Léa${separator}DURAND Tom\nPETIT Zoé`
    ),
    "1. MARTIN Léa 3. DURAND Tom\n2. PETIT Zoé",
    "Nom;Prénom;;Nom;Prénom\nMARTIN;Léa;;DURAND;Tom\nPETIT;Zoé;;;",
    "MARTIN;Léa;DURAND;Tom\nPETIT;Zoé",
    "MARTIN\nLéa\nDURAND\nTom\nPETIT\nZoé",
    "MARTIN;Léa\nDURAND;Tom\nNom;Prénom\nPETIT;Zoé"
  ],
  "Léa Martin\nTom Durand\nZoé Petit\nNoé Blanc": [
    "Léa Martin, Tom Durand\nZoé Petit, Noé Blanc",
    "Léa Martin\tTom Durand\nZoé Petit\tNoé Blanc"
  ],
  "Léa\nTom\nZoé\nNoé": [
    "Léa, Tom, Zoé et Noé",
    "Léa;Tom;Zoé;Noé",
    "Léa\tTom\tZoé\tNoé",
    "Léa, Tom, Zoé\nNoé",
    "Léa & Tom\nZoé + Noé",
    "Équipe 1 : Léa, Tom\nÉquipe 2 : Zoé\nAbsents: Noé",
    "Poule A\tPoule B\nLéa\tTom\nZoé\tNoé",
    "Léa\nTom\nÉlèves\nZoé\nNoé"
  ],
  "MARTIN Léa F\nDURAND Tom M": [
    ...[
      "Élève;;Sexe",
      "Élève;;Sexe\nNom;Prénom;",
      "Nom;Pénom;Sexe",
      "Nom;PrÃ©nom;Sexe",
      "lname;fname;Boy/Girl",
      "What is your last name?;Your first name;Gender"
    ].map((header) => `${header}\nMARTIN;Léa;F\nDURAND;Tom;M`),
    "Quel est ton nom ?,Ton prénom,Tu es\nMARTIN,Léa,Une fille\nDURAND,Tom,Un garçon",
    'Civilité;Nom;Prénom;Niveau\nMadame;="MARTIN";="Léa";2\nMonsieur;="DURAND";="Tom";Disp',
    "Prénom,Nom,Sexe;;\nLéa,MARTIN,F;;\nTom,DURAND,M;;"
  ],
  "Léa F\nTom M\nNoé M": [
    "Filles :\nLéa\n\nGarçons (2) :\nTom\nNoé",
    "Girls: Léa\nBoys: Tom, Noé",
    "Filles\tGarçons\nLéa\tTom\n\tNoé"
  ],
  "Léa F\nTom M\nZoé": ["Filles\nLéa\nGarçons\nTom\nDispensés\nZoé"],
  "Léa 1\nTom 3\nZoé 4": ["Niveau 1\nLéa\nNiveau 3\nTom\nZoé 4"],
  "Léa F 3\nTom M 1": ["Léa F 3, Tom M 1", "Léa (F, 3) / Tom (M, 1)"]
};

for (const [cleanText, texts] of Object.entries(LAYOUTS_BY_CLEAN_TEXT)) {
  for (const text of texts) {
    test(`${JSON.stringify(text)} reads like one player per line`, () => {
      assert.deepEqual(summarizeRoster(text), summarizeRoster(cleanText));
      assert.equal(
        parseRoster(text).rows.filter((row) => !row.isDoubtful && !row.unreadText).length,
        cleanText.split("\n").length
      );
    });
  }
}

test("the players of one line share its number, and are swapped one by one", () => {
  const text = "Léa Martin, Durand Tom\nZoé Petit";
  const { rows } = parseRoster(text);
  assert.deepEqual(
    rows.map(({ lineNumber }) => lineNumber),
    [1, 1, 2]
  );
  assert.deepEqual(summarizeRoster(text, { swappedRowIds: new Set([rows[1].id]) }), [
    "Léa|Martin|X|2",
    "Tom|Durand|X|2",
    "Zoé|Petit|X|2"
  ]);
});

test("a compound name or a status is not a second player", () => {
  assert.deepEqual(summarizeRoster("Martin Dupont, Anne Marie\nDurand, Tom"), [
    "Anne Marie|Martin Dupont|X|2",
    "Tom|Durand|X|2"
  ]);
  assert.deepEqual(
    summarizeRoster("Martin, Léa, Externe\nDurand, Tom, Interne\nPetit, Zoé, Externe\nBlanc, Noé, Externe"),
    ["Léa|Martin|X|2", "Tom|Durand|X|2", "Zoé|Petit|X|2", "Noé|Blanc|X|2"]
  );
});

const UNREAD_TEXTS = [
  ["MARTIN Léa F 3 DURAND Tom M 2\nPETIT Zoé (asthme)", ["DURAND Tom", undefined]],
  ["Nom;Prénom\nMARTIN;Léa;DURAND;Tom\nPETIT;Zoé", ["DURAND Tom", undefined]],
  ["MARTIN Léa;MARTIN Paul\nPETIT Zoé;PETIT Anne", ["MARTIN Paul", "PETIT Anne"]],
  ["Élève;Responsable\nMARTIN Léa;DURAND Paul", [undefined]]
];

for (const [text, expectedTexts] of UNREAD_TEXTS) {
  test(`the text that ${JSON.stringify(text)} reports as unread`, () => {
    assert.deepEqual(
      parseRoster(text).rows.map(({ unreadText }) => unreadText),
      expectedTexts
    );
  });
}

const HEADERLESS_LISTS = ["Léa\nTom", "MARTIN Léa\nDURAND Tom", "MARTIN;Léa;F\nDURAND;Tom;M"];
const TITLES = [
  "Badminton 5B",
  "Ping-pong CM2",
  "Year 8 Badminton",
  "Tournoi de Noël",
  "Collège Jean Moulin",
  "EPS 2026-2027",
  "Lundi 12 janvier",
  "Prof : M. DUPONT",
  "Poule A",
  "Niveau 1",
  "Nom Prénom Classe",
  "## Les Aigles"
];

for (const title of TITLES) {
  test(`the title ${JSON.stringify(title)} above a list without a header is ignored and reported`, () => {
    for (const list of HEADERLESS_LISTS) {
      assert.deepEqual(summarizeRoster(`${title}\n${list}`), summarizeRoster(list));
      assert.deepEqual(parseRoster(`${title}\n${list}`).ignoredLineNumbers, [1]);
    }
  });
}

const DOUBTFUL_LINE_NUMBERS = [
  ["Kinball 5B\nLéa\nTom", [1]],
  ["Les Aigles\nLéa F 3\nTom M 2", [1]],
  ["Aigles\n\nLéa\nTom", [1]],
  ["Winter Cup\nEmma Smith\nJack Jones", [1]],
  ["Les Aigles\nLéa Martin\nTom Durand", [1]],
  ["AS Badminton\nMARTIN Léa\nDURAND Tom", [1]],
  ["JEAN MOULIN\nLéa Martin\nTom Durand", [1]],
  ["Jean Moulin\nGymnase Nord\n\nLéa Martin\nTom Durand\nZoé Petit", [1, 2]],
  ["Débutants\nLéa\nTom\n\nConfirmés\nZoé\nNoé", [1, 5]],
  ["Benjamin Winter\nTom Court\nZoé Cadet\nLeslie Page", []],
  ["MARTIN Léa\nDURAND Tom\nMme DUPONT", [3]],
  ["Léa Tom Zoé Noé Eva Max", [1]],
  ["Sara Do\nTom Durand\nZoé Petit", []],
  ["Léa 5B\nTom 5B\nZoé 5A", []],
  ["Léa\n\nTom\n\nZoé", []],
  ["Player 1\nPlayer 2\nPlayer 3", []],
  ["Prénom\nLéa 2\nTom\nZoé", []]
];

for (const [text, expectedLineNumbers] of DOUBTFUL_LINE_NUMBERS) {
  test(`the doubtful rows of ${JSON.stringify(text)}`, () => {
    const rows = parseRoster(text).rows.filter(({ isDoubtful }) => isDoubtful);
    assert.deepEqual(
      rows.map(({ lineNumber }) => lineNumber),
      expectedLineNumbers
    );
  });
}

for (const lastName of ["SEXTON", "GENRE", "CHILD", "LEVEL", "ECOLE", "COURT"]) {
  test(`the last name ${lastName} is neither a header nor a title`, () => {
    for (const separator of [" ", ";"]) {
      for (const index of [0, 1, 2]) {
        const names = [
          ["MARTIN", "Léa"],
          ["PETIT", "Zoé"]
        ];
        names.splice(index, 0, [lastName, "Tom"]);
        assert.deepEqual(
          summarizeRoster(names.map((name) => name.join(separator)).join("\n")),
          names.map(([last, first]) => `${first}|${last}|X|2`)
        );
      }
    }
  });
}

test("a header that may be a player is reported", () => {
  assert.deepEqual(parseRoster("Child;Lou\nMartin;Léa").ignoredLineNumbers, [1]);
  assert.deepEqual(parseRoster("Child;Class\nLéa;5B").ignoredLineNumbers, []);
});
