import assert from "node:assert/strict";
import { test } from "node:test";

import {
  addLatePlayer,
  clearResult,
  findLateArrivalError,
  listBookings,
  listCourtNumbers,
  listMatches,
  listReadyMatches,
  recordResult,
  returnPlayers,
  setLiveScore,
  withdrawPlayers
} from "../../src";
import { createPlayers } from "../support/players";
import {
  createWin,
  drawTestTournament,
  getPosition,
  hasPlayer,
  playAllMatches,
  playMatches,
  playPools,
  QUICK_FORMULA
} from "../support/tournaments";
import {
  drawNamedPools,
  getMatchByLabel,
  getSeededId,
  listLabels,
  playWins,
  reachFinalPhase
} from "./scenarios";

const [LATE_PLAYER] = createPlayers(1, () => ({ id: "D" }));

function listAbsences(tournament) {
  return listMatches(tournament).filter(({ isAbsence }) => isAbsence);
}

function getMeeting(tournament, firstId, secondId) {
  return listMatches(tournament).find((match) => hasPlayer(match, firstId) && hasPlayer(match, secondId));
}

test("a player withdrawn before a quarter-final forfeits three matches in turn and is 8th", () => {
  const generated = reachFinalPhase(16, { placement: "all" });
  const playerId = getSeededId(generated, 1);
  const { tournament } = withdrawPlayers(generated, [playerId]);
  assert.deepEqual(listLabels(listAbsences(tournament)), ["Quarter-final 1"]);
  const finished = playAllMatches(tournament);
  assert.deepEqual(listLabels(listAbsences(finished)), ["Quarter-final 1", "5th–8th", "7th place"]);
  assert.equal(getPosition(finished, playerId), 8);
});

test("one withdrawal of two players is a double forfeit; a later one changes no forfeit", () => {
  const drawn = drawNamedPools([[..."ABCD"]]);
  const together = withdrawPlayers(drawn, ["A", "B"]).tournament;
  const inTurn = withdrawPlayers(withdrawPlayers(drawn, ["A"]).tournament, ["B"]).tournament;
  assert.equal(getMeeting(together, "A", "B").forfeit, "both");
  assert.equal(getMeeting(inTurn, "A", "B").forfeit, "A");
  assert.equal(getMeeting(returnPlayers(together, ["A"]).tournament, "A", "B").forfeit, "B");
});

test("an absence forfeit cannot be changed while its player is withdrawn", () => {
  const { tournament } = withdrawPlayers(drawTestTournament(4), ["p1"]);
  const [{ id }] = listAbsences(tournament);
  assert.throws(() => clearResult(tournament, id), { code: "absenceForfeitLocked" });
  assert.throws(() => recordResult(tournament, id, { scoreA: 11, scoreB: 0 }), {
    code: "absenceForfeitLocked"
  });
  assert.throws(() => withdrawPlayers(tournament, ["unknown"]), { code: "entrantNotFound" });
});

test("a withdrawal after the pools changes no seed, even through a pool correction", () => {
  const generated = reachFinalPhase(8);
  const { tournament } = withdrawPlayers(generated, [getSeededId(generated, 1)]);
  const [match] = listMatches(tournament);
  assert.deepEqual(
    recordResult(tournament, match.id, createWin(match, match.winnerId)).tournament.seedOrder,
    generated.seedOrder
  );
});

test("a return reopens pool forfeits until a knockout match is played", () => {
  const generated = playPools(withdrawPlayers(drawTestTournament(8), ["p1"]).tournament);
  const returned = returnPlayers(generated, ["p1"]).tournament;
  assert.deepEqual([returned.status, listReadyMatches(returned).length], ["pools", 3]);
  assert.deepEqual(playAllMatches(returned).finalRanking, playAllMatches(drawTestTournament(8)).finalRanking);

  const started = playMatches(generated, ({ label }) => label === "Semi-final 1");
  assert.deepEqual(returnPlayers(started, ["p1"]).tournament.results, started.results);
});

test("a return reopens only the knockout forfeits that no played match depends on", () => {
  const generated = reachFinalPhase(16, { placement: "all" });
  const playerId = getSeededId(generated, 1);
  const { tournament } = returnPlayers(playAllMatches(withdrawPlayers(generated, [playerId]).tournament), [
    playerId
  ]);
  assert.deepEqual(listLabels(listReadyMatches(tournament)), ["7th place"]);
});

test("a late arrival in a pool of 3 adds 3 matches, and the result stands", () => {
  const started = playWins(drawNamedPools([[..."ABC"]]), [["A", "B"]]);
  const { tournament } = addLatePlayer(started, LATE_PLAYER);
  assert.equal(listMatches(tournament).length, 6);
  assert.equal(getMeeting(tournament, "A", "B").winnerId, "A");
  assert.equal(tournament.entrants.at(-1).playerId, "D");
  assert.throws(() => addLatePlayer(tournament, LATE_PLAYER), { code: "entrantDuplicated" });
  assert.throws(() => addLatePlayer(started, { ...LATE_PLAYER, deleted: true }), { code: "entrantDeleted" });
});

test("a late player joins a smallest pool, until a knockout match is played", () => {
  const generated = playPools(drawNamedPools([[..."WXYZ"], [..."ABC"]]));
  const { tournament } = addLatePlayer(generated, LATE_PLAYER);
  assert.deepEqual([tournament.status, tournament.pools[1].playerIds], ["pools", [..."ABCD"]]);
  assert.throws(() => addLatePlayer(generated, LATE_PLAYER, generated.pools[0].id), {
    code: "poolNotSmallest"
  });
  const started = recordResult(generated, getMatchByLabel(generated, "Semi-final 1").id, {
    forfeit: "A"
  }).tournament;
  assert.throws(() => addLatePlayer(started, LATE_PLAYER), { code: "knockoutStarted" });
});

test("a quick round robin stays one, and a quick bracket takes a late player up to the limit", () => {
  const countMatches = (playerCount) =>
    listMatches(addLatePlayer(drawTestTournament(playerCount, QUICK_FORMULA), LATE_PLAYER).tournament).length;
  assert.deepEqual([countMatches(8), countMatches(16)], [36, 17]);
  assert.equal(findLateArrivalError(drawTestTournament(400, QUICK_FORMULA)).code, "tooManyPlayers");
});

test("a 17th player in a quick bracket interrupts only the match whose pairing changes", () => {
  const drawn = drawTestTournament(16, QUICK_FORMULA, { courtNumbers: listCourtNumbers(8) });
  const live = setLiveScore(drawn, listBookings(drawn)[7].match.id, { scoreA: 6, scoreB: 4 });
  const { tournament } = addLatePlayer(live, createPlayers(17).at(-1));
  const [courtsBefore, courtsAfter] = [live, tournament].map((current) =>
    listBookings(current).map(({ court, match }) => [
      court,
      match.playerAId,
      match.playerBId,
      match.liveScore
    ])
  );
  // Seeds 1 and 16 had court 1, where seed 16 now meets the late player.
  assert.deepEqual(courtsAfter, [[1, getSeededId(drawn, 16), "p17", undefined], ...courtsBefore.slice(1)]);
});
