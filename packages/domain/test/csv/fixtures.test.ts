import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { parseRoster } from "../../src/csv";

function readFixture(fileName) {
  return readFileSync(new URL(`./fixtures/${fileName}`, import.meta.url));
}

// The names are invented, and expected.json is model-labelled.
for (const [fileName, expected] of Object.entries(JSON.parse(readFixture("expected.json")))) {
  test(`${fileName} gives its expected players with the proposed mapping`, () => {
    const { rows } = parseRoster(readFixture(fileName));
    assert.deepEqual(
      rows
        .filter(({ player }) => player)
        .map(({ lineNumber, player, status }) => ({
          lineNumber,
          ...player,
          isDuplicate: status === "duplicate"
        })),
      expected.players.map(({ isSplitAmbiguous, ...player }) => ({ isDuplicate: false, ...player }))
    );
    assert.deepEqual(
      rows.filter(({ status }) => status === "invalid").map(({ lineNumber }) => lineNumber),
      expected.invalidLineNumbers
    );
    for (const { lineNumber } of expected.players.filter(({ isSplitAmbiguous }) => isSplitAmbiguous)) {
      assert.equal(rows.find((row) => row.lineNumber === lineNumber).isNameOrderGuessed, true);
    }
  });
}
