import assert from "node:assert/strict";
import { test } from "node:test";

import { getPoolStandings, listMatches, recordResult } from "../../src";
import { getPoolLetter } from "../../src/tournament/pools";
import { createPlayers } from "../support/players";
import {
  createFormula,
  drawTestTournament,
  playAllMatches,
  playMatches,
  QUICK_FORMULA
} from "../support/tournaments";
import { reachFinalPhase } from "./scenarios";

test("the draw leaves out absent players, and refuses too few, a duplicate or invalid pools", () => {
  const drawSixPlayers = (overrides) => drawTestTournament(6, createFormula(), overrides);
  assert.equal(
    drawSixPlayers({ players: createPlayers(6, (index) => ({ absent: index < 2 })) }).entrants.length,
    4
  );
  assert.throws(() => drawSixPlayers({ players: createPlayers(2) }), { code: "tooFewPlayers" });
  assert.throws(() => drawSixPlayers({ players: createPlayers(4, () => ({ id: "same" })) }), {
    code: "entrantDuplicated"
  });
  for (const pools of ["p1 p2,p3 p4 p5 p6", "p1 p2 p3,p4 p5 p5", "p1 p2 p3"]) {
    assert.throws(() => drawSixPlayers({ poolPlayerIds: pools.split(",").map((pool) => pool.split(" ")) }), {
      code: "poolsInvalid"
    });
  }
});

test("in a round robin each pair meets once, and nobody plays twice in a round", () => {
  for (let playerCount = 2; playerCount <= 8; playerCount++) {
    const matches = listMatches(drawTestTournament(playerCount, QUICK_FORMULA));
    const appearances = matches.flatMap(({ round, playerAId, playerBId }) => [
      `${round} ${playerAId}`,
      `${round} ${playerBId}`
    ]);
    assert.equal(
      new Set(matches.map(({ playerAId, playerBId }) => [playerAId, playerBId].sort().join())).size,
      matches.length
    );
    assert.equal(new Set(appearances).size, playerCount * (playerCount - 1));
    assert.equal(matches.at(-1).round, playerCount - 1 + (playerCount % 2));
  }
});

test("pool letters continue after Z", () => {
  assert.deepEqual([0, 25, 26, 132].map(getPoolLetter), ["A", "Z", "AA", "EC"]);
});

test("a score replaces one match object, and the standings of its pool only", () => {
  const before = drawTestTournament(12);
  const matches = listMatches(before);
  const standings = before.pools.map(({ id }) => getPoolStandings(before, id));
  const after = recordResult(before, matches[0].id, { scoreA: 11, scoreB: 3 }).tournament;
  assert.deepEqual(
    listMatches(after)
      .filter((match) => !matches.includes(match))
      .map(({ id }) => id),
    [matches[0].id]
  );
  assert.deepEqual(
    after.pools.map(({ id }, index) => getPoolStandings(after, id) === standings[index]),
    [false, true, true]
  );
});

test("a shallow copy and a JSON round trip derive like the original", () => {
  const tournament = playMatches(reachFinalPhase(16, { repechage: true }), ({ round }) => round === 1);
  assert.equal(listMatches({ ...tournament, name: "Renamed" }), listMatches(tournament));
  assert.ok(listMatches({ ...tournament, id: "copy" }).every(({ tournamentId }) => tournamentId === "copy"));
  assert.deepEqual(
    listMatches(playAllMatches(JSON.parse(JSON.stringify(tournament)))),
    listMatches(playAllMatches(tournament))
  );
});
