import assert from "node:assert/strict";
import { test } from "node:test";

import { addLatePlayer, listMatches, recordResult } from "../../src";
import { createPlayers } from "../support/players";
import { createFormula, drawTestTournament } from "../support/tournaments";

const createExpectedError = (field) => ({ name: "DomainError", code: "inputInvalid", values: { field } });

const INVALID_INPUTS = [
  ["formula.poolSize", { formula: createFormula({ poolSize: 7 }) }],
  ["formula.kind", { formula: { kind: "swiss" } }],
  ["scoring.pointsToWin", { scoring: { pointsToWin: 0 } }],
  ["scoring", { scoring: {} }],
  ["randomSeed", { randomSeed: NaN }],
  ["courtNumbers.1", { courtNumbers: [1, 41] }],
  ["courtNumbers", { courtNumbers: [1, 1] }],
  ["players.0.level", { players: createPlayers(6, () => ({ level: 5 })) }],
  ["players.0.gender", { players: createPlayers(6, () => ({ gender: "G" })) }]
];

for (const [field, overrides] of INVALID_INPUTS) {
  test(`drawTournament names an invalid ${field}`, () => {
    assert.throws(
      () => drawTestTournament(6, createFormula(), overrides),
      createExpectedError(`input.${field}`)
    );
  });
}

const tournament = drawTestTournament(6);
const [{ id: matchId }] = listMatches(tournament);

test("scores beside an empty forfeit field are a score", () => {
  for (const forfeit of [null, undefined]) {
    const { results } = recordResult(tournament, matchId, { scoreA: 11, scoreB: 5, forfeit }).tournament;
    assert.deepEqual(results[0].outcome, { scoreA: 11, scoreB: 5 });
  }
});

test("a malformed result throws a typed error", () => {
  assert.throws(
    () => recordResult(tournament, matchId, { forfeit: "C" }),
    createExpectedError("outcome.forfeit")
  );
  assert.throws(() => recordResult(tournament, matchId, null), createExpectedError("outcome"));
  assert.throws(() => recordResult(tournament, matchId, { forfeit: null }), { code: "scoreOutOfRange" });
});

test("a late player needs a valid level", () => {
  assert.throws(
    () => addLatePlayer(tournament, { id: "late", level: 9 }),
    createExpectedError("player.level")
  );
});
