import assert from "node:assert/strict";
import { test } from "node:test";

import Duel from "duel";

import { createRandomSource, shuffleItems } from "../../src";
import {
  createWin,
  drawTestTournament,
  getPosition,
  listRoundMatches,
  playAllMatches,
  QUICK_FORMULA
} from "../support/tournaments";
import { getSeededId, listSeedPairs, reachFinalPhase } from "./scenarios";

function assertSameAsDuel(generated, entrantCount, hasThirdPlaceMatch) {
  const duel = new Duel(entrantCount, { short: !hasThirdPlaceMatch });
  const isContested = ({ p: seeds }) => seeds.every((seed) => seed > 0);
  const formatPairs = (pairs) => pairs.map((seeds) => `${Math.min(...seeds)}–${Math.max(...seeds)}`).sort();
  assert.deepEqual(
    formatPairs(listSeedPairs(generated, listRoundMatches(generated, "main", 1))),
    formatPairs(
      duel
        .findMatches({ s: Duel.WB, r: 1 })
        .filter(isContested)
        .map(({ p: seeds }) => seeds)
    )
  );

  const strengths = shuffleItems([...Array(entrantCount + 1).keys()], createRandomSource(entrantCount));
  const getWinnerSeed = ([seedA, seedB]) => (strengths[seedA] > strengths[seedB] ? seedA : seedB);
  for (const match of duel.matches) {
    if (isContested(match))
      duel.score(
        match.id,
        match.p.map((seed) => Number(seed === getWinnerSeed(match.p)))
      );
  }
  const finished = playAllMatches(generated, (match) =>
    createWin(match, getSeededId(generated, getWinnerSeed(listSeedPairs(generated, [match])[0])))
  );
  assert.ok(duel.isDone());
  for (const { seed, pos: position } of duel.results()) {
    assert.equal(
      getPosition(finished, getSeededId(finished, seed)),
      position,
      `seed ${seed} of ${entrantCount}`
    );
  }
}

test("quick brackets of 9 to 64 have the round-1 pairs and positions of duel", () => {
  for (let playerCount = 9; playerCount <= 64; playerCount++) {
    assertSameAsDuel(drawTestTournament(playerCount, QUICK_FORMULA), playerCount, true);
  }
});

test("brackets of 4 to 21 pool winners match duel, with and without a third-place match", () => {
  for (let poolCount = 4; poolCount <= 21; poolCount++) {
    for (const placement of ["none", "third"]) {
      const generated = reachFinalPhase(3 * poolCount, { poolSize: 3, qualifiersPerPool: 1, placement });
      assertSameAsDuel(generated, poolCount, placement === "third");
    }
  }
});
