import assert from "node:assert/strict";
import { test } from "node:test";

import {
  createRandomSource,
  getTournamentProgress,
  listBracketViews,
  listMatches,
  listRankingRows,
  summarizeFormula
} from "../../src";
import { createRandomResult } from "../simulation/randomActions";
import {
  createFormula,
  drawTestTournament,
  hasPlayer,
  playAllMatches,
  QUICK_FORMULA
} from "../support/tournaments";
import { getMatchByLabel, reachFinalPhase } from "./scenarios";

const EVERY_OPTION = { repechage: true, consolation: true, placement: "all" };

test("a match names its undecided sides, and where its winner and loser go", () => {
  const tournament = reachFinalPhase(16, { placement: "third" });
  const [quarterFinal, semiFinal, thirdPlace] = ["Quarter-final 2", "Semi-final 1", "3rd place"].map(
    (label) => getMatchByLabel(tournament, label)
  );
  assert.deepEqual(
    [quarterFinal.shortLabel, quarterFinal.nextMatchId, quarterFinal.nextSlot],
    ["QF 2", semiFinal.id, "B"]
  );
  assert.deepEqual(
    [quarterFinal.winnerDestination, quarterFinal.loserDestination],
    ["Semi-final 1", "Joint 5th"]
  );
  assert.deepEqual([semiFinal.placeholderB, thirdPlace.placeholderA], ["Winner of QF 2", "Loser of SF 1"]);
  assert.deepEqual(
    [semiFinal.loserNextMatchId, semiFinal.loserDestination],
    [thirdPlace.id, "3rd-place match"]
  );
});

test("the bracket views hold every knockout match once, with placement grouped by what it decides", () => {
  const tournament = reachFinalPhase(16, EVERY_OPTION);
  const views = listBracketViews(tournament);
  assert.deepEqual(
    views.map(({ title, rounds }) => `${title}: ${rounds.map(({ name }) => name).join(", ")}`),
    [
      "Main bracket: Quarter-finals, Semi-finals, Final",
      "Repechage: Repechage, Play-in",
      "Consolation: Quarter-finals, Semi-finals, Final",
      "3rd place: 3rd place",
      "5th place: 5th place",
      "7th place: 7th place",
      "11th place: 11th place",
      "13th–16th: 13th–16th, 13th place",
      "15th place: 15th place"
    ]
  );
  const listSortedIds = (matches) => matches.map(({ id }) => id).sort();
  assert.deepEqual(
    listSortedIds(
      views.flatMap(({ rounds }) => rounds.flatMap(({ slots }) => slots.map(({ match }) => match)))
    ),
    listSortedIds(listMatches(tournament).filter(({ phase }) => phase !== "pool"))
  );
});

test("a bracket view shows seeds, byes and connectors, and placeholders during the pools", () => {
  const formatFirstRound = (tournament) =>
    listBracketViews(tournament)[0].rounds[0].slots.map(
      ({ sides, nextSlotIndex }) =>
        `${sides.map(({ seed, text, kind }) => seed ?? text ?? kind).join(" v ")} → ${nextSlotIndex}`
    );
  assert.deepEqual(formatFirstRound(reachFinalPhase(24, { qualifiersPerPool: 1 })), [
    "1 v bye → 0",
    "4 v 5 → 0",
    "2 v bye → 1",
    "3 v 6 → 1"
  ]);
  assert.deepEqual(
    formatFirstRound(drawTestTournament(8)),
    Array(2).fill("1st in a pool v 2nd in a pool → 0")
  );
});

test("in the preview, each bye connects to its own slot of round 2", () => {
  const [{ rounds }] = listBracketViews(drawTestTournament(12, createFormula({ qualifiersPerPool: 3 })));
  assert.deepEqual(
    rounds[0].slots.map(({ nextSlotIndex }) => nextSlotIndex),
    [0, 0, 1, 1, 2, 2, 3, 3]
  );
});

test("positions appear once they are decided, each with its reason", () => {
  const formatRows = (tournament) =>
    listRankingRows(tournament).map(
      ({ position, isShared, reason }) => `${isShared ? "=" : ""}${position} ${reason}`
    );
  const generated = reachFinalPhase(6, { poolSize: 3, placement: "third" });
  const poolRows = ["=5 3rd in pool A", "=5 3rd in pool B"];
  assert.deepEqual(formatRows(generated), poolRows);
  assert.deepEqual(formatRows(playAllMatches(generated)), [
    "1 won the final",
    "2 lost the final",
    "3 won the 3rd-place match",
    "4 lost the 3rd-place match",
    ...poolRows
  ]);
});

test("progress counts the final phase before it is generated", () => {
  assert.deepEqual(getTournamentProgress(drawTestTournament(12)), {
    doneCount: 0,
    totalCount: 23,
    readyCount: 18,
    percent: 0
  });
  assert.deepEqual(getTournamentProgress(reachFinalPhase(12)), {
    doneCount: 18,
    totalCount: 23,
    readyCount: 2,
    percent: 78
  });
});

test("a summary's fewest and most matches per player both occur in play", () => {
  const getRandomInteger = createRandomSource(4);
  const cases = [
    [5, QUICK_FORMULA],
    [13, QUICK_FORMULA],
    [11, createFormula()],
    [12, createFormula(EVERY_OPTION)],
    [9, createFormula({ ...EVERY_OPTION, poolSize: 3, qualifiersPerPool: 3 })]
  ];
  for (const [playerCount, formula] of cases) {
    const drawn = drawTestTournament(playerCount, formula);
    const matchCounts = Array.from({ length: 30 }, () =>
      listMatches(playAllMatches(drawn, () => createRandomResult(getRandomInteger, 0)))
    ).flatMap((matches) =>
      drawn.entrants.map(({ playerId }) => matches.filter((match) => hasPlayer(match, playerId)).length)
    );
    const { minMatchesPerPlayer, maxMatchesPerPlayer } = summarizeFormula(playerCount, formula);
    assert.deepEqual(
      [minMatchesPerPlayer, maxMatchesPerPlayer],
      [Math.min(...matchCounts), Math.max(...matchCounts)]
    );
  }
});

test("a summary says why an option has no effect", () => {
  const getReasons = (playerCount, overrides) =>
    summarizeFormula(playerCount, createFormula(overrides)).noEffectReasons;
  assert.deepEqual(getReasons(12, EVERY_OPTION), {});
  assert.deepEqual(getReasons(3, EVERY_OPTION), {
    repechage: "A repechage needs 3 qualifiers, and only 2 players qualify",
    consolation: "Only one player would be in the consolation",
    placement: "The other matches already decide every position"
  });
  assert.match(getReasons(8, { repechage: true, placement: "third" }).placement, /repechage already decides/);
  assert.match(
    getReasons(4, { qualifiersPerPool: 1, placement: "third" }).placement,
    /only 1 player qualifies/
  );
  assert.match(getReasons(6, { ...EVERY_OPTION, qualifiersPerPool: 3 }).consolation, /Everyone qualifies/);
});
