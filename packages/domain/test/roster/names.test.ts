import assert from "node:assert/strict";
import { test } from "node:test";

import { getPlayerNames, listRosterPlayers } from "../../src";
import { createPlayers } from "../support/players";

function createNamedPlayers(names) {
  return createPlayers(names.length, (index) => ({ firstName: names[index][0], lastName: names[index][1] }));
}

test("a short name takes as much of the last name as it needs", () => {
  const players = createNamedPlayers([
    ["Léa", "Martin"],
    ["Lea", "Moreau"],
    ["Léa", "Blanc"],
    ["Noé", ""],
    ["Tom", "Li"],
    ["Tom", "Li"]
  ]);
  assert.deepEqual(
    players.map(({ id }) => getPlayerNames(players).getShortName(id)),
    ["Léa Ma.", "Lea Mo.", "Léa B.", "Noé", "Tom Li (1)", "Tom Li (2)"]
  );
});

test("a deleted or unknown player has no name", () => {
  const names = getPlayerNames(createPlayers(1, () => ({ deleted: true })));
  assert.equal(names.getFullName("p1"), "deleted player");
  assert.equal(names.getShortName("unknown"), "deleted player");
});

test("the roster sorts by last name, whatever the case and accents", () => {
  const players = createNamedPlayers([
    ["A", "Zed"],
    ["B", "ÉTRAVON"],
    ["C", "de Rou"],
    ["Fanny", ""]
  ]);
  assert.deepEqual(
    listRosterPlayers(players).map(({ id }) => id),
    ["p3", "p2", "p4", "p1"]
  );
});

test("ligatures, stroked letters and typographic apostrophes sort as in a school's class list", () => {
  const lastNames = ["D’ARC", "D'ORVANCEL", "DUPONT", "LEBŒUF", "LEBON", "ŁUKASIK", "MARTIN"];
  const players = createNamedPlayers(lastNames.map((lastName) => ["Léa", lastName])).reverse();
  assert.deepEqual(
    listRosterPlayers(players).map(({ lastName }) => lastName),
    lastNames
  );
});
