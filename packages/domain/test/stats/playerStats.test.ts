import assert from "node:assert/strict";
import { test } from "node:test";

import {
  deletePlayer,
  getPlayerStats,
  getScopedPlayerStats,
  listMatches,
  listTournaments,
  recordResult,
  setPlayerLevels,
  withdrawPlayers
} from "../../src";
import { addRankedSessions, createCycleGroup } from "../support/cycles";
import { getJanuaryTimestamp } from "../support/timestamps";
import { drawTestTournament, playAllMatches, playMatch, QUICK_FORMULA } from "../support/tournaments";

// p1 and p2 have level 4, p3 and p4 level 3, p5 level 2.
const group = addRankedSessions(createCycleGroup(6), ["p1", "p3", "p4", "p5"], ["p3", "p1"]);
const challenge = {
  id: "c1",
  challengerId: "p5",
  defenderId: "p3",
  challengerLevel: 2,
  defenderLevel: 3,
  scoreA: 11,
  scoreB: 9,
  date: getJanuaryTimestamp(9)
};

function assertFields(actual, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]])), expected);
}

function formatLevelRecords({ totalsByOpponentLevel: { higher, equal, lower } }) {
  return [higher, equal, lower].map(({ winCount, lossCount }) => `${winCount}-${lossCount}`);
}

test("statistics cover tournament matches and challenges, in date order", () => {
  const stats = getPlayerStats("p3", listTournaments(group).reverse(), [challenge]);
  assertFields(stats, {
    matchCount: 5,
    winCount: 3,
    lossCount: 2,
    winRate: 0.6,
    pointsFor: 47,
    pointsAgainst: 37,
    bestPosition: 1
  });
  assert.deepEqual(
    stats.matches.map(({ tournamentId }) => tournamentId),
    ["t1", "t1", "t1", "t2", undefined]
  );
  assert.deepEqual(
    stats.participations.map(({ position, playerCount }) => `${position} of ${playerCount}`),
    ["2 of 4", "1 of 2"]
  );
  assertFields(
    stats.opponents.find(({ opponentId }) => opponentId === "p5"),
    { winCount: 1, lossCount: 1, pointsFor: 20, pointsAgainst: 16 }
  );
  assertFields(stats.opponents.at(-1), { opponentId: "p4", matchCount: 1 });
});

test("a player without a match has no win rate and no best position", () => {
  assertFields(getScopedPlayerStats(group, "p6"), {
    matchCount: 0,
    winRate: undefined,
    bestPosition: undefined,
    participations: []
  });
});

test("a later level change or deletion leaves the records by opponent level as they are", () => {
  const challengeGroup = { ...group, challenges: [challenge] };
  assert.deepEqual(formatLevelRecords(getScopedPlayerStats(challengeGroup, "p3")), ["1-1", "1-0", "1-1"]);
  const editedGroup = deletePlayer(setPlayerLevels(challengeGroup, { p3: 1 }), "p5");
  assert.deepEqual(formatLevelRecords(getScopedPlayerStats(editedGroup, "p3")), ["1-1", "1-0", "1-1"]);
});

test("a running tournament counts at once, without a position", () => {
  const stats = getPlayerStats("p1", [playMatch(drawTestTournament(4), "p1", "p2", 7)], []);
  assertFields(stats, { winCount: 1, pointsFor: 11, pointsAgainst: 7, bestPosition: undefined });
  assertFields(stats.participations[0], { position: undefined, playerCount: 4 });
});

test("a forfeit is a win and a loss without points, and is also counted apart", () => {
  const { tournament } = withdrawPlayers(drawTestTournament(4), ["p1"]);
  assertFields(getPlayerStats("p1", [tournament], []), {
    lossCount: 3,
    forfeitLossCount: 3,
    pointsAgainst: 0
  });
  assertFields(getPlayerStats("p2", [tournament], []), { winCount: 1, forfeitWinCount: 1, pointsFor: 0 });
});

test("a double forfeit in a knockout match is a loss for both", () => {
  const drawnTournament = drawTestTournament(16, QUICK_FORMULA);
  const [{ id, playerAId, playerBId }] = listMatches(drawnTournament);
  const { tournament } = recordResult(drawnTournament, id, { forfeit: "both" });
  for (const playerId of [playerAId, playerBId])
    assertFields(getPlayerStats(playerId, [tournament], []), {
      winCount: 0,
      lossCount: 1,
      forfeitLossCount: 1
    });
});

test("a referee-only player has duties and no match", () => {
  const courtOptions = { courtNumbers: [1], hasReferees: true, refereeOnlyIds: ["referee"] };
  const tournament = playAllMatches(drawTestTournament(2, QUICK_FORMULA, courtOptions));
  assertFields(getPlayerStats("referee", [tournament], []), { matchCount: 0, refereeDutyCount: 1 });
});
