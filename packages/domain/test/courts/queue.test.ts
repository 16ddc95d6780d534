import assert from "node:assert/strict";
import { test } from "node:test";

import {
  getPlayerActivity,
  listCourtCalls,
  listGymCourts,
  listNextMatches,
  listUpcomingMatches,
  setLiveScore,
  withdrawPlayers
} from "../../src";
import {
  createPairGroup,
  drawOnCourts,
  findBooking,
  getSides,
  listPlayerIds,
  playCourt
} from "../support/courts";
import { playAllMatches, playPools, QUICK_FORMULA } from "../support/tournaments";

test("the next matches are one per court, list nobody twice, and the first is called first", () => {
  const tournament = drawOnCourts(16, 3);
  const matches = listNextMatches(tournament).map(({ match }) => match);
  assert.equal(new Set(matches.flatMap(listPlayerIds)).size, 6);
  assert.equal(findBooking(playCourt(tournament, 2), 2).match.id, matches[0].id);
});

test("resting players are listed before those who are on court now", () => {
  const before = drawOnCourts(6, 2, { formula: QUICK_FORMULA });
  const restingIds = listPlayerIds(findBooking(before, 1).match);
  const nextIds = listNextMatches(playCourt(before, 1)).flatMap(({ match }) => listPlayerIds(match));
  assert.deepEqual(
    restingIds.filter((playerId) => nextIds.includes(playerId)),
    restingIds
  );
});

test("with one court per pool, each next match names its court", () => {
  const entries = listNextMatches(drawOnCourts(12, 3, { isCourtPerPool: true }));
  assert.deepEqual(
    entries.map(({ match, poolCourt }) => `${match.poolId} ${poolCourt}`),
    ["p0 1", "p1 2", "p2 3"]
  );
});

test("a result calls the match on the freed court, and a live score calls none", () => {
  const before = drawOnCourts(16, 3);
  const after = playCourt(before, 3);
  assert.deepEqual(listCourtCalls(before, after), [findBooking(after, 3)]);
  const live = setLiveScore(before, findBooking(before, 1).match.id, { scoreA: 1, scoreB: 0 });
  assert.deepEqual(listCourtCalls(before, live), []);
});

test("the gym lists the courts of both sides in order, free ones included", () => {
  const gymCourts = listGymCourts(getSides(createPairGroup(3, [[3, 1], [2]])));
  assert.deepEqual(
    gymCourts.map(({ court, tournament, match }) => `${court} ${tournament.id} ${match ? "busy" : "free"}`),
    ["1 upper busy", "2 lower busy", "3 upper free"]
  );
});

test("a player's activity follows the courts and the queue", () => {
  const tournament = drawOnCourts(12, 1, { hasReferees: true, refereeOnlyIds: ["first", "second"] });
  const { match } = findBooking(tournament, 1);
  const waitingId = tournament.pools[2].playerIds[0];
  assert.deepEqual(getPlayerActivity(tournament, match.playerBId), { kind: "playing", court: 1 });
  assert.deepEqual(getPlayerActivity(tournament, "first"), { kind: "refereeing", court: 1 });
  assert.equal(getPlayerActivity(tournament, "second").kind, "refereeOnly");
  assert.equal(
    getPlayerActivity(tournament, listNextMatches(tournament)[0].match.playerAId).queuePosition,
    1
  );
  assert.equal(getPlayerActivity(tournament, waitingId).kind, "ready");
  assert.equal(
    getPlayerActivity(withdrawPlayers(tournament, [waitingId]).tournament, waitingId).kind,
    "withdrawn"
  );
  assert.deepEqual(
    listUpcomingMatches(tournament, match.playerBId).map(({ court }) => court),
    [1, undefined, undefined]
  );
});

test("a player with a bye waits for a pending match, and ends with a position", () => {
  const tournament = playPools(drawOnCourts(12, 0));
  const { playerId } = tournament.entrants[0];
  assert.deepEqual(
    listUpcomingMatches(tournament, playerId).map(({ status }) => status),
    ["pending"]
  );
  assert.equal(getPlayerActivity(tournament, playerId).kind, "pending");
  assert.deepEqual(getPlayerActivity(playAllMatches(tournament), playerId), {
    kind: "finished",
    position: 1
  });
});
