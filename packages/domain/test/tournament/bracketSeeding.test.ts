import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { createRandomSource, getPoolStandings, listBracketViews } from "../../src";
import { createRandomResult } from "../simulation/randomActions";
import { createFormula, drawTestTournament, listRoundMatches, playPools } from "../support/tournaments";
import { drawNamedPools, getSeededId, listSeedPairs, playBySeed, reachFinalPhase } from "./scenarios";

test("with 3 pools and 2 qualifiers, A1 and B1 have byes and C1 does not meet C2", () => {
  const drawn = drawNamedPools([..."ABC"].map((letter) => [1, 2, 3].map((rank) => letter + rank)));
  const tournament = playPools(drawn, ({ playerAId }) => ({
    scoreA: 11,
    scoreB: playerAId.endsWith("2") ? 3 * "ABC".indexOf(playerAId[0]) : "ABC".indexOf(playerAId[0])
  }));
  assert.deepEqual(
    [1, 2, 3, 4, 5, 6].map((seed) => getSeededId(tournament, seed)),
    ["A1", "B1", "C1", "A2", "B2", "C2"]
  );
  assert.deepEqual(
    listRoundMatches(tournament, "main", 1).map(({ playerAId, playerBId }) => `${playerAId}–${playerBId}`),
    ["A2–C2", "C1–B2"]
  );
  assert.deepEqual(
    listRoundMatches(tournament, "main", 2).map(({ playerAId }) => playerAId),
    ["A1", "B1"]
  );
});

test("the consolation seeds round-1 losers first, and its known pairs are ready at once", () => {
  const generated = reachFinalPhase(12, { consolation: true });
  assert.deepEqual(
    listRoundMatches(generated, "consolation", 1).map(({ status }) => status),
    ["pending", "ready", "pending", "ready"]
  );
  const [[, firstLoser], [, secondLoser]] = listSeedPairs(generated, listRoundMatches(generated, "main", 1));
  const tournament = playBySeed(generated, ({ phase }) => phase === "main");
  assert.deepEqual(listSeedPairs(tournament, listRoundMatches(tournament, "consolation", 1)), [
    [firstLoser, 12],
    [8, 9],
    [secondLoser, 11],
    [7, 10]
  ]);
});

function assertSeedOrder(tournament) {
  const keys = new Map(
    tournament.pools
      .flatMap(({ id }) => getPoolStandings(tournament, id))
      .map(({ playerId, rank, poolPoints, pointsFor, pointsAgainst, matchCount, entrantIndex }) => [
        playerId,
        [
          rank,
          ...[poolPoints, pointsFor - pointsAgainst, pointsFor].map((total) => -total / matchCount),
          entrantIndex
        ]
      ])
  );
  for (let seed = 2; seed <= keys.size; seed++) {
    const [betterKey, key] = [seed - 1, seed].map((value) => keys.get(getSeededId(tournament, value)));
    assert.ok(
      key.map((value, index) => value - betterKey[index]).find(Boolean) > 0,
      `seed ${seed} is out of order`
    );
  }
}

function assertFirstRound(tournament, qualifierCount) {
  const { slots } = listBracketViews(tournament)[0].rounds[0];
  const listSeeds = (selectedSlots) =>
    selectedSlots
      .flatMap(({ sides }) => sides.flatMap(({ seed }) => seed ?? []))
      .sort((first, second) => first - second);
  const createRange = (length) => Array.from({ length }, (_, index) => index + 1);
  assert.equal(2 * slots.length, 2 ** Math.ceil(Math.log2(qualifierCount)));
  assert.deepEqual(listSeeds(slots), createRange(qualifierCount));
  assert.deepEqual(
    listSeeds(slots.filter(({ match }) => !match)),
    createRange(2 * slots.length - qualifierCount)
  );
  for (const { playerAId, playerBId } of tournament.pools.length > 1
    ? listRoundMatches(tournament, "main", 1)
    : []) {
    assert.ok(
      !tournament.pools.some(
        ({ playerIds }) => playerIds.includes(playerAId) && playerIds.includes(playerBId)
      )
    );
  }
}

test("the bracket holds the best seeds, gives them the byes and separates pools, for 3 to 64 players", () => {
  const options = fc.record({
    poolSize: fc.integer({ min: 3, max: 6 }),
    qualifiersPerPool: fc.integer({ min: 1, max: 3 }),
    seeding: fc.constantFrom("snake", "level", "random")
  });
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 64 }), options, fc.nat(), (playerCount, overrides, randomSeed) => {
      const getRandomInteger = createRandomSource(randomSeed);
      const drawn = drawTestTournament(playerCount, createFormula(overrides), { randomSeed });
      const tournament = playPools(drawn, () => createRandomResult(getRandomInteger));
      const qualifierCount = tournament.pools.length * overrides.qualifiersPerPool;
      assertSeedOrder(tournament);
      if (qualifierCount > 1) assertFirstRound(tournament, qualifierCount);
      else assert.equal(tournament.status, "done");
    }),
    { seed: 3, numRuns: 120 }
  );
});
