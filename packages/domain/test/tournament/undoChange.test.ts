import assert from "node:assert/strict";
import { test } from "node:test";

import {
  clearResult,
  findMatch,
  listMatches,
  listReadyMatches,
  recordResult,
  returnPlayers,
  setLiveScore,
  undoChange,
  withdrawPlayers
} from "../../src";
import { createFormula, drawTestTournament, playAllMatches, playMatches } from "../support/tournaments";
import { getMatchByLabel, reachFinalPhase, reverseResult } from "./scenarios";

const WIN_A = { scoreA: 11, scoreB: 5 };
const LIVE_SCORE = { scoreA: 4, scoreB: 2 };

function getMatchOnCourt(tournament) {
  return listMatches(tournament).find(({ court }) => court === 1);
}

function scoreMatchOnCourt() {
  const drawn = drawTestTournament(8, createFormula(), { courtNumbers: [1], hasReferees: true });
  const { id } = getMatchOnCourt(drawn);
  const before = setLiveScore(drawn, id, LIVE_SCORE);
  return { before, after: recordResult(before, id, WIN_A).tournament };
}

test("undo puts the match back on its court, with its referee and live score", () => {
  const change = scoreMatchOnCourt();
  const { tournament } = undoChange(change.after, change);
  assert.deepEqual(listMatches(tournament), listMatches(change.before));
});

test("undo leaves the court to a match that has begun since then", () => {
  const change = scoreMatchOnCourt();
  const { id } = getMatchOnCourt(change.after);
  const { tournament } = undoChange(setLiveScore(change.after, id, LIVE_SCORE), change);
  assert.equal(getMatchOnCourt(tournament).id, id);
  assert.equal(findMatch(tournament, getMatchOnCourt(change.before).id).status, "ready");
});

test("undo restores discarded results, and keeps the results entered in between", () => {
  const before = playMatches(
    reachFinalPhase(8, { consolation: true, placement: "third" }),
    ({ phase }) => phase !== "consolation"
  );
  const after = reverseResult(before, getMatchByLabel(before, "Semi-final 1").id).tournament;
  const later = playMatches(after, ({ phase }) => phase === "consolation");
  assert.deepEqual(
    listMatches(undoChange(later, { before, after }).tournament),
    listMatches(playAllMatches(before))
  );
});

test("undo is refused when a later result depends on the change, or replaced it", () => {
  const before = reachFinalPhase(8);
  const { id } = getMatchByLabel(before, "Semi-final 1");
  const after = recordResult(before, id, WIN_A).tournament;
  for (const later of [playAllMatches(after), reverseResult(after, id).tournament]) {
    assert.throws(() => undoChange(later, { before, after }), { code: "undoConflict" });
  }
});

test("undo of a withdrawal reopens its forfeits, and keeps a later withdrawal", () => {
  const before = drawTestTournament(4);
  const after = withdrawPlayers(before, ["p1"]).tournament;
  const { tournament } = undoChange(withdrawPlayers(after, ["p2"]).tournament, { before, after });
  assert.deepEqual(listMatches(tournament), listMatches(withdrawPlayers(before, ["p2"]).tournament));
  assert.equal(listReadyMatches(tournament).length, 3);
});

test("undo does not restore the absence forfeit of a player who has returned since then", () => {
  const generated = reachFinalPhase(8);
  const before = withdrawPlayers(generated, [
    getMatchByLabel(generated, "Semi-final 1").playerAId
  ]).tournament;
  const after = clearResult(before, before.results[0].matchId).tournament;
  const { tournament } = undoChange(returnPlayers(after, after.withdrawnPlayerIds).tournament, {
    before,
    after
  });
  assert.deepEqual(listMatches(tournament), listMatches(generated));
});
