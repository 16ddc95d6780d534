import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import * as v from "valibot";

import {
  createRandomSource,
  finalizeTournament,
  findFinishError,
  getGroupStats,
  getScopedPlayerStats,
  groupSchema,
  listMatches,
  listReadyMatches,
  listTournaments,
  putTournament,
  recordResult,
  setLiveScore,
  withdrawPlayers
} from "../../src";
import { formulaArbitrary } from "../support/formulaArbitrary";
import { CREATED_AT, createPlayers, createTestGroup, GROUP_ID } from "../support/players";
import { drawTestTournament, hasPlayer, playAllMatches, QUICK_FORMULA } from "../support/tournaments";

const lessonArbitrary = fc.record({
  formula: formulaArbitrary,
  stepCount: fc.nat(90),
  finishesEarly: fc.boolean()
});

function createRandomScore(getRandomInteger) {
  const loserScore = getRandomInteger(11);
  return getRandomInteger(2) === 0 ? { scoreA: 11, scoreB: loserScore } : { scoreA: loserScore, scoreB: 11 };
}

/** Applies a withdrawal, a live score, a forfeit or a score to one ready match. */
function applyRandomStep(tournament, getRandomInteger) {
  const readyMatches = listReadyMatches(tournament);
  const { id, playerAId } = readyMatches[getRandomInteger(readyMatches.length)];
  const stepKind = getRandomInteger(20);
  if (stepKind === 3) return withdrawPlayers(tournament, [playerAId]).tournament;
  if (stepKind === 4) return setLiveScore(tournament, id, { scoreA: 4, scoreB: 2 });
  const forfeit = ["A", "B", "both"][stepKind];
  return recordResult(tournament, id, forfeit ? { forfeit } : createRandomScore(getRandomInteger)).tournament;
}

function createRandomGroup({ playerCount, lessons, challengeCount, randomSeed }) {
  const getRandomInteger = createRandomSource(randomSeed);
  const tournaments = lessons.map(({ formula, stepCount, finishesEarly }, index) => {
    let tournament = drawTestTournament(playerCount, formula, { id: `t${index}`, randomSeed });
    for (let step = 0; step < stepCount && tournament.status !== "done"; step++)
      tournament = applyRandomStep(tournament, getRandomInteger);
    return finishesEarly && !findFinishError(tournament)
      ? finalizeTournament(tournament).tournament
      : tournament;
  });
  const challenges = Array.from({ length: challengeCount }, (_, index) => {
    const defenderRank = 1 + getRandomInteger(playerCount - 1);
    const sides = {
      defenderRank,
      defenderId: `p${defenderRank}`,
      defenderLevel: 1 + (index % 4),
      challengerLevel: 2,
      challengerRank: defenderRank + 1,
      challengerId: `p${defenderRank + 1}`
    };
    return {
      id: `c${index}`,
      groupId: GROUP_ID,
      date: CREATED_AT,
      ...sides,
      ...createRandomScore(getRandomInteger)
    };
  });
  return tournaments.reduce((group, tournament) => putTournament(group, tournament), {
    ...createTestGroup(createPlayers(playerCount)),
    challenges
  });
}

const historyArbitrary = fc.record({
  playerCount: fc.integer({ min: 3, max: 19 }),
  lessons: fc.array(lessonArbitrary, { minLength: 1, maxLength: 3 }),
  challengeCount: fc.nat(8),
  randomSeed: fc.nat()
});

function assertForAnyGroup(assertProperty) {
  fc.assert(
    fc.property(historyArbitrary, (history) => void assertProperty(createRandomGroup(history))),
    { seed: 1 }
  );
}

/** The oracle reads the engine's derived matches, which statistics never use. */
function listDoneMatches(group) {
  return [
    ...listTournaments(group)
      .flatMap(listMatches)
      .filter(({ status }) => status === "done"),
    ...group.challenges.map(({ challengerId, defenderId, scoreA, scoreB }) => ({
      playerAId: challengerId,
      playerBId: defenderId,
      winnerId: scoreA > scoreB ? challengerId : defenderId,
      scoreA,
      scoreB
    }))
  ];
}

function sumField(items, field) {
  return items.reduce((sum, item) => sum + (item[field] ?? 0), 0);
}

test("over a group, points for equal points against and the sum of the scores", () => {
  assertForAnyGroup((group) => {
    const rows = getGroupStats(group);
    const matches = listDoneMatches(group);
    assert.equal(sumField(rows, "pointsFor"), sumField(rows, "pointsAgainst"));
    assert.equal(sumField(rows, "pointsFor"), sumField(matches, "scoreA") + sumField(matches, "scoreB"));
  });
});

test("wins and losses reconcile with the results, so unplayed matches and live scores count nowhere", () => {
  assertForAnyGroup((group) => {
    for (const row of getGroupStats(group)) {
      const matches = listDoneMatches(group).filter((match) => hasPlayer(match, row.player.id));
      const wins = matches.filter(
        ({ winnerId, forfeit }) => winnerId === row.player.id && forfeit !== "both"
      );
      assert.deepEqual(
        [row.matchCount, row.winCount, row.lossCount],
        [matches.length, wins.length, matches.length - wins.length]
      );
      assert.equal(row.forfeitWinCount, wins.filter(({ forfeit }) => forfeit).length);
      assert.equal(
        row.forfeitWinCount + row.forfeitLossCount,
        matches.filter(({ forfeit }) => forfeit).length
      );
      assert.equal(row.winRate, matches.length > 0 ? wins.length / matches.length : undefined);
    }
  });
});

test("a player's breakdowns by opponent and by level add up to their row in the group table", () => {
  assertForAnyGroup((group) => {
    for (const row of getGroupStats(group)) {
      const { opponents, totalsByOpponentLevel, matches } = getScopedPlayerStats(group, row.player.id);
      assert.equal(matches.length, row.matchCount);
      for (const field of ["winCount", "lossCount", "pointsFor", "pointsAgainst"]) {
        assert.equal(sumField(opponents, field), row[field]);
        assert.equal(sumField(Object.values(totalsByOpponentLevel), field), row[field]);
      }
    }
  });
});

test("statistics are the same after the group is stored and loaded", () => {
  assertForAnyGroup((group) => {
    assert.deepEqual(
      getGroupStats(v.parse(groupSchema, JSON.parse(JSON.stringify(group)))),
      getGroupStats(group)
    );
  });
});

test("byes count nowhere: N players in a bracket have no win at the draw, and N with the third-place match", () => {
  fc.assert(
    fc.property(fc.integer({ min: 9, max: 40 }), (playerCount) => {
      const group = createTestGroup(createPlayers(playerCount));
      const countWins = (tournament) => sumField(getGroupStats(putTournament(group, tournament)), "winCount");
      const tournament = drawTestTournament(playerCount, QUICK_FORMULA);
      assert.deepEqual([countWins(tournament), countWins(playAllMatches(tournament))], [0, playerCount]);
    }),
    { seed: 1 }
  );
});
