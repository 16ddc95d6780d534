import assert from "node:assert/strict";
import { test } from "node:test";

import { addPlayers, getPlayerNames, updatePlayer } from "../../src";
import { parseRoster } from "../../src/csv";
import { renderClipboardText } from "../../src/report";
import { createPlayers, createTestGroup } from "../support/players";

const players = createPlayers(2, (index) => ({ firstName: "Léa", lastName: [undefined, "MARTIN"][index] }));

test("a player without lastName is named by their first name", () => {
  const { getFullName, getShortName } = getPlayerNames(players);
  assert.deepEqual([getFullName("p1"), getShortName("p1"), getShortName("p2")], ["Léa", "Léa", "Léa M."]);
  const list = { rows: [{ player: players[0], values: { grade: 20 } }] };
  assert.equal(
    renderClipboardText(list, "namesAndValues", { valueKind: "grade", decimalSeparator: "," }),
    "Léa\t20"
  );
});

test("a player without lastName can be added and edited", () => {
  assert.equal(addPlayers(createTestGroup([]), players).players[0].lastName, "");
  assert.equal(updatePlayer(createTestGroup(players), "p1", { level: 1 }).players[0].level, 1);
});

test("an import finds the duplicate of a player without lastName", () => {
  assert.equal(parseRoster("Léa", { existingPlayers: players }).rows[0].status, "duplicate");
});
