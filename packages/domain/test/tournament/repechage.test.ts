import assert from "node:assert/strict";
import { test } from "node:test";

import { finalizeTournament, listRankingRows, recordResult } from "../../src";
import { createWin, getPosition, listRoundMatches } from "../support/tournaments";
import {
  getSeededId,
  listLabels,
  listSeedPairs,
  playBySeed,
  playSeedWins,
  reachFinalPhase,
  reverseResult
} from "./scenarios";

/** One qualifier per pool, so that no same-pool exchange moves a seed. */
function reachRepechageBracket(qualifierCount) {
  return reachFinalPhase(3 * qualifierCount, { poolSize: 3, qualifiersPerPool: 1, repechage: true });
}

function playFirstRound(tournament) {
  return playBySeed(tournament, ({ phase, round }) => phase === "main" && round === 1);
}

function formatRound(tournament, phase, round) {
  return listSeedPairs(tournament, listRoundMatches(tournament, phase, round))
    .map((seeds) => seeds.join("–"))
    .join(" ");
}

function listSeedPositions(tournament, seedCount) {
  return Array.from({ length: seedCount }, (_, index) =>
    getPosition(tournament, getSeededId(tournament, index + 1))
  );
}

/** 16 qualifiers. The repechage winners rank 11, 12, 10, 9 by point difference. */
function reachPlayIns() {
  return playSeedWins(playFirstRound(reachRepechageBracket(16)), [
    [9, 16, 9],
    [12, 13, 2],
    [10, 15, 5],
    [11, 14, 1]
  ]);
}

test("round-1 losers are paired in bracket order, and round 2 waits for the targets", () => {
  const tournament = playFirstRound(reachRepechageBracket(8));
  assert.equal(formatRound(tournament, "repechage", 1), "8–5 7–6");
  assert.deepEqual(
    listRoundMatches(tournament, "main", 2).map(({ status }) => status),
    ["pending", "pending"]
  );
});

test("the best winners target the lowest seeds outside the match of their round-1 winner", () => {
  assert.equal(formatRound(reachPlayIns(), "repechage", 2), "8–11 7–12");
  const tournament = playSeedWins(playFirstRound(reachRepechageBracket(8)), [
    [5, 8, 0],
    [6, 7, 9]
  ]);
  assert.equal(formatRound(tournament, "repechage", 2), "3–5 4–6");
});

test("with an odd count, the loser of the first match is exempt and goes on last", () => {
  const tournament = playSeedWins(playFirstRound(reachRepechageBracket(7)), [[7, 6]]);
  assert.equal(formatRound(tournament, "repechage", 2), "4–7 3–5");
});

test("when round 2 is the final, a challenger avoids only the slot of their round-1 winner", () => {
  assert.equal(formatRound(playFirstRound(reachRepechageBracket(3)), "repechage", 2), "1–3");
  assert.equal(
    formatRound(playSeedWins(playFirstRound(reachRepechageBracket(4)), [[4, 3]]), "repechage", 2),
    "2–4"
  );
});

test("a play-in winner takes the slot, and its loser ranks with the winners who did not go on", () => {
  const tournament = playBySeed(playSeedWins(reachPlayIns(), [[11, 8]]));
  assert.equal(formatRound(tournament, "main", 2), "1–11 4–5 2–7 3–6");
  assert.deepEqual(listSeedPositions(tournament, 16), [1, 2, 3, 3, 5, 5, 5, 9, 9, 9, 5, 9, 13, 13, 13, 13]);
});

test("a slot left by a double forfeit is filled without a match, and its holder ranks last", () => {
  const generated = reachRepechageBracket(8);
  const forfeited = recordResult(generated, listRoundMatches(generated, "main", 1)[0].id, {
    forfeit: "both"
  }).tournament;
  const undecided = playSeedWins(playFirstRound(forfeited), [[5, 8, 0]]);
  assert.ok(listRankingRows(undecided).every(({ position }) => position > 8));
  const tournament = playBySeed(playSeedWins(undecided, [[6, 7, 9]]));
  assert.equal(formatRound(tournament, "repechage", 2), "3–5");
  assert.equal(formatRound(tournament, "main", 2), "6–4 2–3");
  assert.deepEqual(listSeedPositions(tournament, 8), [8, 1, 3, 2, 5, 3, 6, 6]);
});

test("a correction that keeps its winner changes the targets only until a play-in is played", () => {
  const correctMargin = (tournament) => {
    const [match] = listRoundMatches(tournament, "repechage", 1);
    return recordResult(tournament, match.id, createWin(match, match.winnerId, 0));
  };
  assert.equal(formatRound(correctMargin(reachPlayIns()).tournament, "repechage", 2), "7–9 8–11");
  const { tournament, discardedMatches } = correctMargin(playSeedWins(reachPlayIns(), [[12, 7]]));
  assert.equal(formatRound(playBySeed(tournament), "repechage", 2), "8–11 7–12");
  assert.deepEqual(discardedMatches, []);
});

test("a reversed repechage match discards the play-in of its former winner only", () => {
  const played = playSeedWins(reachPlayIns(), [
    [12, 7],
    [11, 8]
  ]);
  const { tournament, discardedMatches } = reverseResult(
    played,
    listRoundMatches(played, "repechage", 1)[1].id
  );
  assert.deepEqual(listLabels(discardedMatches), ["Play-in 2"]);
  assert.equal(formatRound(tournament, "repechage", 2), "8–11 7–13");
});

test("Finish now gives a play-in to the holder of the slot, even against a better seed", () => {
  const played = playSeedWins(reachRepechageBracket(4), [
    [4, 1],
    [3, 2]
  ]);
  assert.deepEqual(listSeedPositions(finalizeTournament(played).tournament, 4), [3, 4, 1, 2]);
});
