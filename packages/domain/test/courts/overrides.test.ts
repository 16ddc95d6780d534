import assert from "node:assert/strict";
import { test } from "node:test";

import {
  deferMatch,
  findMatch,
  listTargetCourts,
  listWaitingMatches,
  moveMatchToCourt,
  setLiveScore
} from "../../src";
import { drawOnCourts, findBooking, listPlayerIds, playCourt, playRotation } from "../support/courts";
import { hasPlayer, QUICK_FORMULA } from "../support/tournaments";

test("moving a match to a busy court swaps the two, referees included", () => {
  const before = drawOnCourts(16, 3, { hasReferees: true });
  const after = moveMatchToCourt(before, findBooking(before, 1).match.id, 3);
  for (const [origin, target] of [
    [1, 3],
    [2, 2],
    [3, 1]
  ]) {
    assert.equal(findBooking(after, target).match.id, findBooking(before, origin).match.id);
    assert.equal(findBooking(after, target).refereeId, findBooking(before, origin).refereeId);
  }
});

test("a waiting match takes a court, whose match returns to the queue", () => {
  const before = drawOnCourts(16, 2);
  const waitingMatch = listWaitingMatches(before).find(({ poolId }) => poolId === "p3");
  const after = moveMatchToCourt(before, waitingMatch.id, 2);
  assert.equal(findBooking(after, 2).match.id, waitingMatch.id);
  assert.equal(findMatch(after, findBooking(before, 2).match.id).court, undefined);
});

test("a move is refused for a busy player, a foreign court and a played match", () => {
  const tournament = drawOnCourts(4, 2, { formula: QUICK_FORMULA });
  const [waitingMatch] = listWaitingMatches(tournament);
  const matchId = findBooking(tournament, 1).match.id;
  assert.deepEqual(listTargetCourts(tournament, waitingMatch), []);
  assert.throws(() => moveMatchToCourt(tournament, waitingMatch.id, 1), {
    code: "playerOnCourt",
    values: { court: 2 }
  });
  assert.throws(() => moveMatchToCourt(tournament, matchId, 3), { code: "courtNotFound" });
  assert.throws(() => moveMatchToCourt(playCourt(tournament, 1), matchId, 2), { code: "matchNotReady" });
});

test("a deferred match keeps its live score, and its court goes to two other players", () => {
  const start = drawOnCourts(12, 1);
  const { match } = findBooking(start, 1);
  const tournament = deferMatch(setLiveScore(start, match.id, { scoreA: 4, scoreB: 2 }), match.id);
  assert.ok(listPlayerIds(match).every((playerId) => !hasPlayer(findBooking(tournament, 1).match, playerId)));
  assert.deepEqual(listWaitingMatches(tournament).at(-1).liveScore, { scoreA: 4, scoreB: 2 });
});

test("deferred matches stay off court until no other match can start", () => {
  let tournament = drawOnCourts(4, 1, { formula: QUICK_FORMULA });
  const deferredIds = [];
  for (let count = 0; count < 2; count++) {
    deferredIds.push(findBooking(tournament, 1).match.id);
    tournament = deferMatch(tournament, deferredIds.at(-1));
  }
  while (tournament.status !== "done") tournament = playRotation(tournament);
  assert.deepEqual(
    tournament.results.slice(-2).map(({ matchId }) => matchId),
    deferredIds
  );
  assert.deepEqual(tournament.courtPlan.deferredMatchIds, []);
});

test("deferring is refused when the court would stay idle, and for a match without a court", () => {
  const tournament = drawOnCourts(4, 2, { formula: QUICK_FORMULA });
  assert.throws(() => deferMatch(tournament, findBooking(tournament, 1).match.id), {
    code: "noReplacementMatch"
  });
  assert.throws(() => deferMatch(tournament, listWaitingMatches(tournament)[0].id), {
    code: "matchNotOnCourt"
  });
});
