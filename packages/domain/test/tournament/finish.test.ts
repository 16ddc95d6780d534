import assert from "node:assert/strict";
import { test } from "node:test";

import {
  applyLiveScores,
  finalizeTournament,
  listMatches,
  listRankingRows,
  listReadyMatches,
  previewFinalRanking,
  recordResult,
  reopenTournament,
  setLiveScore,
  withdrawPlayers
} from "../../src";
import { drawTestTournament, getPosition, hasPlayer, listPositions } from "../support/tournaments";
import {
  drawNamedPools,
  getSeed,
  getSeededId,
  playSeedWins,
  playWins,
  reachFinalPhase,
  reverseResult
} from "./scenarios";

function listRankedIds(tournament) {
  return tournament.finalRanking.map(({ playerId }) => playerId);
}

test("Finish now needs a played match, and an absence forfeit is not one", () => {
  const { tournament } = withdrawPlayers(drawTestTournament(8), ["p1"]);
  assert.throws(() => finalizeTournament(tournament), { code: "noPlayedMatch" });
  assert.deepEqual(previewFinalRanking(tournament), []);
});

test("during the pools, points per match rank the players, with 2 for a player without a result", () => {
  // B has the most pool points, at 2.33 per match against 3 for A.
  const started = playWins(drawNamedPools([[..."ABCDE"]]), [
    ["A", "B"],
    ["B", "D", 9],
    ["B", "E", 0]
  ]);
  const { tournament } = finalizeTournament(started);
  assert.deepEqual(listRankedIds(tournament), [..."ABCDE"]);
  assert.deepEqual(listPositions(tournament), [1, 2, 3, 4, 5]);
  assert.deepEqual(previewFinalRanking(started), listRankingRows(tournament));
});

test("during the pools, a withdrawn player is ranked by their results, forfeits included", () => {
  const finishWithoutA = (wins) =>
    finalizeTournament(withdrawPlayers(playWins(drawNamedPools([[..."ABCD"]]), wins), ["A"]).tournament)
      .tournament;
  assert.equal(getPosition(finishWithoutA(["AB", "AC", "AD"]), "A"), 1);
  // Two forfeits leave A with 1 point per match, like B, whom A beat.
  assert.equal(getPosition(finishWithoutA(["AB"]), "A"), 3);
});

test("in the final phase, a withdrawn player forfeits and the better seed wins, for the ranking only", () => {
  const started = playSeedWins(reachFinalPhase(24, { poolSize: 3, qualifiersPerPool: 1, placement: "all" }), [
    [1, 8],
    [7, 2]
  ]);
  const { tournament } = finalizeTournament(withdrawPlayers(started, [getSeededId(started, 1)]).tournament);
  assert.deepEqual(
    listRankedIds(tournament)
      .slice(0, 9)
      .map((playerId) => getSeed(tournament, playerId)),
    [3, 4, 7, 1, 2, 6, 5, 8, 9]
  );
  assert.deepEqual(tournament.results, started.results);
});

test("Finish now can take each live score that has a leader", () => {
  const drawn = drawTestTournament(4);
  const [led, tied] = listMatches(drawn);
  const live = setLiveScore(setLiveScore(drawn, led.id, { scoreA: 2, scoreB: 6 }), tied.id, {
    scoreA: 3,
    scoreB: 3
  });
  const { tournament } = finalizeTournament(live, { takesLiveScores: true });
  assert.deepEqual(
    tournament.results.map(({ outcome }) => outcome),
    [{ scoreA: 2, scoreB: 6 }]
  );
  assert.equal(getPosition(tournament, led.playerBId), 1);
  assert.throws(() => finalizeTournament(live), { code: "noPlayedMatch" });
  const cleared = setLiveScore(live, led.id, { scoreA: 0, scoreB: 0 });
  assert.throws(() => finalizeTournament(cleared, { takesLiveScores: true }), { code: "noPlayedMatch" });
  assert.throws(() => setLiveScore(drawn, led.id, { scoreA: -1, scoreB: 0 }), { code: "scoreOutOfRange" });
});

test("only a score that Finish now took below the points to win is corrected below them", () => {
  const started = playWins(drawNamedPools([[..."ABCD"]]), ["CD"]);
  const { id } = listReadyMatches(started).find((match) => hasPlayer(match, "A") && hasPlayer(match, "B"));
  const live = setLiveScore(started, id, { scoreA: 7, scoreB: 5 });
  const { tournament } = finalizeTournament(live, { takesLiveScores: true });
  assert.deepEqual(listRankedIds(tournament), [..."CABD"]);
  assert.deepEqual(listRankedIds(reverseResult(tournament, id).tournament), [..."CBAD"]);
  assert.throws(() => recordResult(tournament, id, { scoreA: 7, scoreB: 7 }), { code: "scoreDrawn" });
  assert.throws(() => recordResult(tournament, started.results[0].matchId, { scoreA: 7, scoreB: 5 }), {
    code: "winnerScoreTooLow"
  });
});

test("applyLiveScores clears the live score of a match at 0–0", () => {
  const drawn = drawNamedPools([[..."ABCD"]]);
  const [first, second, third] = listMatches(drawn);
  const live = applyLiveScores(drawn, { [first.id]: { scoreA: 1, scoreB: 0 } });
  const { liveScores } = applyLiveScores(live, {
    [first.id]: { scoreA: 0, scoreB: 0 },
    [second.id]: { scoreA: 0, scoreB: 0 },
    [third.id]: { scoreA: 0, scoreB: 3 }
  });
  assert.deepEqual(liveScores, { [third.id]: { scoreA: 0, scoreB: 3 } });
});

test("a tournament finished early takes corrections but no new result, until it is reopened", () => {
  const started = playWins(drawNamedPools([[..."ABC"]]), [["A", "C"]]);
  const finished = finalizeTournament(started).tournament;
  assert.deepEqual([finished.status, listReadyMatches(finished)], ["done", []]);
  assert.throws(() => recordResult(finished, listReadyMatches(started)[0].id, { forfeit: "A" }), {
    code: "tournamentFinished"
  });
  assert.deepEqual(listRankedIds(reverseResult(finished, finished.results[0].matchId).tournament), [
    ..."CBA"
  ]);
  assert.deepEqual(reopenTournament(finished).tournament, started);
});
