import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import * as v from "valibot";

import { addPlayers, GENDERS, LEVELS, listRosterPlayers, playerInputSchema } from "../../src";
import { parseRoster } from "../../src/csv";
import { buildPlayersReport, renderCsv } from "../../src/report";
import { createTestGroup } from "../support/players";

const SYNTAX_FRAGMENTS = [
  ..."\"';,|\t\n =+-@:#",
  "=1+1",
  "'=",
  "''",
  "sep=;",
  "1. ",
  "```",
  "<img src=x onerror=alert(1)>"
];
const SCRIPT_FRAGMENTS = [
  "Léa",
  "Le\u0301a",
  "VALCŒURET",
  "李明",
  "Мария",
  "ليلى",
  "علی\u200cرضا",
  "अनिका",
  "🏸"
];
const KEYWORD_FRAGMENTS = ["Last name", "First name", "Nom", "Total", "élèves", "Édité le ", "F", "3"];

const name = fc
  .array(
    fc.oneof(
      ...[SYNTAX_FRAGMENTS, SCRIPT_FRAGMENTS, KEYWORD_FRAGMENTS].map((fragments) =>
        fc.constantFrom(...fragments)
      ),
      fc.string({ unit: "grapheme", maxLength: 2 })
    ),
    { maxLength: 3 }
  )
  .map((fragments) => fragments.join(""));

const playerInput = fc
  .record({
    firstName: name,
    lastName: name,
    gender: fc.constantFrom(...GENDERS),
    level: fc.constantFrom(...LEVELS)
  })
  .filter((input) => v.safeParse(playerInputSchema, input).success);

test("exported players are imported unchanged", () => {
  const property = fc.property(fc.array(playerInput, { maxLength: 8 }), (inputs) => {
    const group = addPlayers(
      createTestGroup([]),
      inputs.map((input, index) => ({ ...input, id: `p${index}` }))
    );
    const { rows } = parseRoster(Buffer.from(renderCsv(buildPlayersReport(group))));
    assert.deepEqual(
      rows.map(({ player }) => player),
      listRosterPlayers(group.players).map(({ firstName, lastName, gender, level }) => ({
        firstName,
        lastName,
        gender,
        level
      }))
    );
  });
  fc.assert(property, { seed: 11, numRuns: 2_000 });
});
