import assert from "node:assert/strict";
import { test } from "node:test";

import { clearResult, decodeTournament, encodeTournamentBody, putTournament } from "../../src";
import { assertCodecRoundTrip } from "../simulation/stateAssertions";
import { CREATED_AT, createPlayers, createTestGroup } from "../support/players";
import { createFormula, drawTestTournament, playAllMatches, playMatches } from "../support/tournaments";

const createId = (index) => String(index).padStart(12, "x");
const drawn = drawTestTournament(
  30,
  createFormula({ repechage: true, consolation: true, placement: "all" }),
  {
    id: createId(100),
    groupId: createId(101),
    players: createPlayers(30, (index) => ({ id: createId(index) })),
    randomSeed: 2 ** 31 - 1,
    courtNumbers: [1, 2, 3, 4, 5, 6, 7],
    hasReferees: true,
    refereeOnlyIds: [createId(30)]
  }
);
const tournament = playMatches(drawn, ({ court }) => court !== undefined);

test("the entry of a finished tournament of 30 players and 101 refereed matches takes at most 4 kB", () => {
  const [entry] = putTournament(createTestGroup([]), tournament).tournamentEntries;
  assert.equal(tournament.results.length, 101);
  assert.ok(Buffer.byteLength(JSON.stringify(entry)) <= 4000);
});

test("the optional fields survive a round trip", () => {
  assertCodecRoundTrip({
    ...tournament,
    scoring: { timeLimitMin: 5 },
    split: { criterion: "level", sideIndex: 1 },
    timer: { elapsedMs: 1500 },
    matchDurationMin: 6,
    changeoverMin: 0,
    attendanceAt: CREATED_AT
  });
});

test("referees survive a round trip before any result, for matches off court and after a cleared result", () => {
  const cleared = clearResult(tournament, tournament.results[0].matchId).tournament;
  assert.equal(Object.keys(cleared.courtPlan.refereeIdsByMatchKey).length, 101);
  for (const state of [drawn, playAllMatches(drawn), cleared]) assertCodecRoundTrip(state);
});

const CORRUPTIONS = {
  "a missing field": (body) => delete body.formula,
  "a duplicated entrant": (body) => (body.entrants[1] = body.entrants[0]),
  "a pool member out of range": (body) => (body.pools[0][0] = 30),
  "a player in two pools": (body) => (body.pools[0][0] = body.pools[1][0]),
  "a withdrawn player out of range": (body) => body.withdrawnPlayerIds.push(30),
  "a malformed result": (body) => (body.results += ",m-1-0 1"),
  "a result of an unknown match": (body) => (body.results += ",z-1-0 0 1 11 5"),
  "a result of an unknown entrant": (body) => (body.results += ",m-1-0 0 30 11 5"),
  "a duplicated result": (body) => (body.results += `,${body.results.split(",")[0]}`),
  "a missing result": (body) => (body.results = body.results.replace(/,m-1-0[^,]+/, "")),
  "a drawn score": (body) => (body.results = body.results.replace(/\d+ \d+,/, "11 11,")),
  "a duplicated seed": (body) => (body.seedOrder.seeds[1] = body.seedOrder.seeds[0]),
  "a wrong pool rank": (body) => (body.seedOrder.seeds[0][1] = 4),
  "a missing seed order": (body) => delete body.seedOrder,
  "a holder out of range": (body) => (body.repechageTargets[0][1] = 8),
  "a vacant target out of range": (body) => (body.repechageTargets[0] = [9, 0, true]),
  "a duplicated target": (body) => (body.repechageTargets[1] = body.repechageTargets[0]),
  "an incomplete ranking": (body) => body.finalRanking.pop(),
  "an impossible position": (body) => (body.finalRanking[0][1] = 2),
  "a missing ranking": (body) => delete body.finalRanking,
  "a live score of a done match": (body) => (body.liveScores["m-1-0"] = { scoreA: 1, scoreB: 0 }),
  "an unknown referee": (body) => delete body.courtPlan.referees.otherIds,
  "a referee without a result": (body) => (body.courtPlan.referees.indexes += ",0"),
  "a court of an unknown match": (body) => body.courtPlan.assignments.push({ matchId: "z", court: 1 })
};

for (const [name, corruptBody] of Object.entries(CORRUPTIONS)) {
  test(`decoding refuses ${name}`, () => {
    const body = JSON.parse(encodeTournamentBody(tournament));
    corruptBody(body);
    const [header] = putTournament(createTestGroup([]), tournament).tournamentEntries;
    assert.throws(() => decodeTournament(header, JSON.stringify(body)), { code: "tournamentCorrupt" });
  });
}

test("decoding refuses a truncated body", () => {
  assert.throws(() => decodeTournament(tournament, encodeTournamentBody(tournament).slice(0, -1)), {
    code: "tournamentCorrupt"
  });
});
