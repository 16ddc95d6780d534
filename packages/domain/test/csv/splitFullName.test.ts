import assert from "node:assert/strict";
import { test } from "node:test";

import { splitFullName } from "../../src/csv/splitFullName";

const DECIDED_NAMES = [
  ["Le GUERVAZEC Loïc", "Loïc", "Le GUERVAZEC"],
  ["Jean de la VERNOUZE", "Jean", "de la VERNOUZE"],
  ["Ben MARTIN", "Ben", "MARTIN"],
  ["McDORVAL Ian", "Ian", "McDORVAL"],
  ["d'ORVANCEL Maëlys", "Maëlys", "d'ORVANCEL"],
  ["ARVOLLIN de ROUVELZAC Anne Zoé", "Anne Zoé", "ARVOLLIN de ROUVELZAC"],
  ["ИВАНОВА Мария", "Мария", "ИВАНОВА"],
  ["李明", "李明", ""]
];

const GUESSED_NAMES = [
  ["Gaël Faudrinot", "Gaël", "Faudrinot"],
  ["Ben Faudrinot", "Ben", "Faudrinot"],
  ["Anne Charlotte Morzelin - Tavriot", "Anne Charlotte", "Morzelin - Tavriot"],
  ["Timéo van der Klouven", "Timéo", "van der Klouven"],
  ["Le Guervazec Loïc", "Loïc", "Le Guervazec"],
  ["MORZELIN - TAVRIOT ANNE CHARLOTTE", "ANNE CHARLOTTE", "MORZELIN - TAVRIOT"],
  ["Robert Lee II", "Robert", "Lee II"],
  ["Sam Brown Jr.", "Sam", "Brown Jr."],
  ["TJ Watson", "TJ", "Watson"],
  ["LE ZOÉ", "ZOÉ", "LE"],
  ["ليلى حداد", "ليلى", "حداد"]
];

for (const [fullName, firstName, lastName] of DECIDED_NAMES) {
  test(`${fullName} needs no guess, so a swap leaves it`, () => {
    for (const isSwapped of [false, true]) {
      assert.deepEqual(splitFullName(fullName, isSwapped), { firstName, lastName, isGuessed: false });
    }
  });
}

for (const [fullName, firstName, lastName] of GUESSED_NAMES) {
  test(`${fullName} is flagged as a guess`, () => {
    assert.deepEqual(splitFullName(fullName, false), { firstName, lastName, isGuessed: true });
  });
}

test("a swap splits the name again from the other end", () => {
  assert.equal(splitFullName("Morzelin Anne Charlotte", true).firstName, "Anne Charlotte");
  assert.equal(splitFullName("LOÏC LE GUERVAZEC", true).lastName, "LE GUERVAZEC");
  assert.equal(splitFullName("Léa, Martin", true).firstName, "Léa");
});
