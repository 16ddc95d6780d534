import assert from "node:assert/strict";
import { test } from "node:test";

import {
  clearResult,
  findMatch,
  getPoolStandings,
  listMatches,
  previewCorrection,
  recordResult,
  recordResults,
  setLiveScore
} from "../../src";
import {
  createWin,
  drawTestTournament,
  getPosition,
  hasPlayer,
  listRoundMatches,
  playAllMatches,
  playMatches
} from "../support/tournaments";
import {
  drawNamedPools,
  getMatchByLabel,
  listLabels,
  playWins,
  reachFinalPhase,
  reverseResult
} from "./scenarios";

const WIN_A = { scoreA: 11, scoreB: 5 };

function getPoolDecider(tournament) {
  const [first, second] = getPoolStandings(tournament, tournament.pools[0].id);
  return listMatches(tournament).find(
    (match) => hasPlayer(match, first.playerId) && hasPlayer(match, second.playerId)
  );
}

test("an invalid result, an unknown match and a pending match are refused", () => {
  const tournament = reachFinalPhase(8);
  const { id } = getMatchByLabel(tournament, "Semi-final 1");
  assert.throws(() => recordResult(tournament, id, { scoreA: 9, scoreB: 7 }), { code: "winnerScoreTooLow" });
  assert.throws(() => recordResult(tournament, id, { scoreA: 11, scoreB: 11 }), { code: "scoreDrawn" });
  assert.throws(() => recordResult(tournament, id, { scoreA: 100, scoreB: 1 }), { code: "scoreOutOfRange" });
  assert.throws(() => recordResult(tournament, id, { forfeit: "C" }), /"A"/);
  assert.throws(() => recordResult(tournament, "unknown", WIN_A), { code: "matchNotFound" });
  assert.throws(() => recordResult(tournament, getMatchByLabel(tournament, "Final").id, WIN_A), {
    code: "matchNotReady"
  });
  assert.throws(() => clearResult(tournament, id), { code: "matchNotPlayed" });
});

test("recording a batch equals recording its results one by one", () => {
  const drawn = drawTestTournament(8);
  const { tournament } = recordResults(drawn, new Map(listMatches(drawn).map(({ id }) => [id, WIN_A])));
  assert.deepEqual(
    tournament,
    playMatches(
      drawn,
      ({ phase }) => phase === "pool",
      () => WIN_A
    )
  );
});

test("the final stays playable after the third-place match, and its loser is 2nd", () => {
  const tournament = playMatches(
    reachFinalPhase(8, { placement: "third" }),
    ({ label }) => label !== "Final"
  );
  const final = getMatchByLabel(tournament, "Final");
  assert.deepEqual([getMatchByLabel(tournament, "3rd place").status, final.status], ["done", "ready"]);
  assert.equal(getPosition(recordResult(tournament, final.id, WIN_A).tournament, final.playerBId), 2);
});

test("a reversed semi-final warns, then discards the final and the third-place match only", () => {
  const finished = playAllMatches(reachFinalPhase(16, { placement: "all" }));
  const { id, scoreA, scoreB } = getMatchByLabel(finished, "Semi-final 1");
  const { tournament, discardedMatches } = reverseResult(finished, id);
  assert.deepEqual(listLabels(discardedMatches), ["Final", "3rd place"]);
  assert.deepEqual(previewCorrection(finished, id, { scoreA: scoreB, scoreB: scoreA }), {
    hasPlayedDependent: true,
    discardedMatches,
    canKeepBracket: false
  });
  assert.equal(tournament.results.length, finished.results.length - 2);
  assert.deepEqual([tournament.status, tournament.finalRanking], ["final", undefined]);
});

test("a semi-final changed from 11–5 to 11–7 after the final discards nothing", () => {
  const finished = playAllMatches(reachFinalPhase(8));
  const semiFinal = getMatchByLabel(finished, "Semi-final 1");
  const outcome = createWin(semiFinal, semiFinal.winnerId, 7);
  const { tournament, discardedMatches } = recordResult(finished, semiFinal.id, outcome);
  assert.deepEqual(discardedMatches, []);
  assert.equal(previewCorrection(finished, semiFinal.id, outcome).hasPlayedDependent, true);
  assert.deepEqual(tournament.results.find(({ matchId }) => matchId === semiFinal.id).outcome, outcome);
  assert.deepEqual(tournament.finalRanking, finished.finalRanking);
});

test("a result and a live score follow their two players to the other sides", () => {
  const generated = playWins(drawNamedPools([[..."ABC"]]), [
    ["A", "B"],
    ["A", "C"],
    ["B", "C"]
  ]);
  const { id } = getMatchByLabel(generated, "Final");
  const reverseDecider = (tournament) =>
    findMatch(reverseResult(tournament, getPoolDecider(tournament).id).tournament, id);
  const final = reverseDecider(recordResult(generated, id, WIN_A).tournament);
  assert.deepEqual([final.playerAId, final.scoreA, final.scoreB, final.winnerId], ["B", 5, 11, "A"]);
  assert.deepEqual(reverseDecider(setLiveScore(generated, id, { scoreA: 3, scoreB: 1 })).liveScore, {
    scoreA: 1,
    scoreB: 3
  });
});

test("Keep the bracket fixes the seed order through every later pool change", () => {
  const finished = playAllMatches(reachFinalPhase(8));
  const decider = getPoolDecider(finished);
  assert.equal(previewCorrection(finished, decider.id).canKeepBracket, true);
  assert.equal(reverseResult(finished, decider.id).discardedMatches.length, 3);

  const kept = reverseResult(finished, decider.id, { keepsBracket: true }).tournament;
  assert.notEqual(getPoolStandings(kept, decider.poolId)[0].playerId, decider.winnerId);
  assert.deepEqual(kept.finalRanking, finished.finalRanking);

  const cleared = clearResult(kept, listMatches(kept)[0].id);
  assert.deepEqual([cleared.discardedMatches, cleared.tournament.status], [[], "final"]);
  assert.deepEqual(
    playAllMatches(cleared.tournament, () => ({ forfeit: "both" })).finalRanking,
    finished.finalRanking
  );
});

test("clearing a pool result takes the final phase back", () => {
  const generated = reachFinalPhase(8);
  assert.equal(previewCorrection(generated, getPoolDecider(generated).id).hasPlayedDependent, false);
  const { tournament } = clearResult(generated, getPoolDecider(generated).id);
  assert.deepEqual([tournament.status, listRoundMatches(tournament, "main", 1)], ["pools", []]);
});
