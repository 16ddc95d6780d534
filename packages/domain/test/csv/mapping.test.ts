import assert from "node:assert/strict";
import { test } from "node:test";

import { assignColumn, parseRoster } from "../../src/csv";
import { summarizeRoster } from "../support/rosters";

const PROPOSED_MAPPINGS = [
  ["first_name,LastName,SEX,Skill level\nLéa,Martin,F,3", { firstName: 0, lastName: 1, gender: 2, level: 3 }],
  ["Student surname,Pupil's forename\nMartin,Léa", { lastName: 0, firstName: 1 }],
  ["Name,Surname\nLéa,Martin", { firstName: 0, lastName: 1 }],
  ["Nom du père;Prénom mère;Nom de l'élève;Prénom élève\nA;B;MARTIN;Léa", { lastName: 2, firstName: 3 }],
  ["Prénom 2;Nom d'usage;Prénom 1;Nom\nAnne;;Léa;MARTIN", { firstName: 2, lastName: 3 }],
  ["Élève;Prénom d'usage\nMARTIN Léa;\nDURAND Thomas;Tom", { fullName: 0 }],
  ["N° élève;Nom et prénom;Civilité resp.\n1;MARTIN Léa;Mme", { fullName: 1 }],
  ["Nom;Prénom;Équipe;Présent\nMARTIN;Léa;1;X\nDURAND;Tom;2;X", { lastName: 0, firstName: 1 }],
  [
    "Nom;Prénom;S;Badminton\nMARTIN;Léa;F;MS\nDURAND;Tom;G;MI",
    { lastName: 0, firstName: 1, gender: 2, level: 3 }
  ],
  ["First name,Year level\nEmma,3\nJack,4", { firstName: 0 }],
  ["Prénom;Niveau;Classe\nLéa;4;4B\nTom;3;3A", { firstName: 0 }],
  ["Prénom;Niveau;Classe\nLéa;4;4B\nTom;3;4B", { firstName: 0, level: 1 }],
  ["Nom;Pronoms\nMARTIN Léa;elle", { fullName: 0 }],
  ["Name,\nEmma Smith,Asthma\nJack Jones,Glasses", { fullName: 0 }],
  ["Prénom;Niveau\nLéa;4e\nTom;CM2", { firstName: 0 }],
  ["Prénom;Niveau\nLéa;3\nTom;4\nZoé;5\nNoé;6", { firstName: 0 }],
  [
    "1\tLéa\tMARTIN\t14/02/2014\tF\t3\n2\tTom\tDURAND\t03/09/2014\tG\t1",
    { firstName: 1, lastName: 2, gender: 4, level: 5 }
  ],
  ["MARTIN Léa;Externe\nDURAND Tom;Interne", { fullName: 0 }],
  ["MARTIN;Léa;Élève\nDURAND;Tom;Élève", { lastName: 0, firstName: 1 }],
  ["CM2;MARTIN;Léa\nCM2;DURAND;Tom\nCM2;PETIT;Zoé\nCM2;BLANC;Noé", { lastName: 1, firstName: 2 }],
  ["MARTIN;Léa\nMARTIN;Tom\nMARTIN;Zoé\nMARTIN;Noé", { lastName: 0, firstName: 1 }],
  ["Nom;Sexe\nMARTIN;F", { lastName: 0, gender: 1 }],
  ["Nom;Sexe\nLéa;F", { fullName: 0, gender: 1 }],
  ["Last name;Gender\nMARTIN;F", { lastName: 0, gender: 1 }]
];

for (const [text, expectedMapping] of PROPOSED_MAPPINGS) {
  test(`the proposed mapping of ${JSON.stringify(text)}`, () => {
    assert.deepEqual(parseRoster(text).mapping, expectedMapping);
  });
}

test("a chosen mapping replaces the proposal", () => {
  const text = "Nom;Prénom;Prénom d'usage;Sexe\nBEN ZAHROUK;Mohamed Ilyes;Ilyes;G";
  assert.deepEqual(summarizeRoster(text, { mapping: { lastName: 0, firstName: 2 } }), [
    "Ilyes|BEN ZAHROUK|X|2"
  ]);
});

test("two name columns without a header or upper case are a guess, until the teacher maps them", () => {
  const text = "Léa;Martin\nTom;Durand";
  assert.equal(parseRoster(text).rows[0].isNameOrderGuessed, true);
  assert.deepEqual(summarizeRoster(text, { swappedRowIds: new Set([parseRoster(text).rows[0].id]) }), [
    "Léa|Martin|X|2",
    "Durand|Tom|X|2"
  ]);
  assert.equal(
    parseRoster(text, { mapping: { firstName: 0, lastName: 1 } }).rows[0].isNameOrderGuessed,
    false
  );
});

test("a column has one field, and a full name excludes the separate names", () => {
  const mapping = { lastName: 0, firstName: 1, gender: 2 };
  assert.deepEqual(assignColumn(mapping, "level", 2), { lastName: 0, firstName: 1, level: 2 });
  assert.deepEqual(assignColumn(mapping, "fullName", 0), { fullName: 0, gender: 2 });
  assert.deepEqual(assignColumn({ fullName: 0 }, "firstName", 1), { firstName: 1 });
  assert.deepEqual(assignColumn(mapping, "gender"), { lastName: 0, firstName: 1 });
});
