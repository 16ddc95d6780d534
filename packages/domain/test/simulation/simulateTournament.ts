import assert from "node:assert/strict";

import { createRandomSource, getFinalRanking, listMatches, recordResult, summarizeFormula } from "../../src";
import { createWin, drawTestTournament, hasPlayer, playAllMatches } from "../support/tournaments";
import { assertValidChange, listResultKeys } from "./changeAssertions";
import { pickIncidentName, pickItem, runAction } from "./randomActions";
import { assertCodecRoundTrip, assertValidState } from "./stateAssertions";

const MAX_INCIDENT_COUNT = 40;
const MEAN_INCIDENT_COUNT = 16;
const UNDOABLE_ACTION_NAMES = ["play", "correct", "withdraw"];

/** Plays one tournament to its end in random order, with incidents, and checks every step. */
export function simulateTournament(playerCount, formula, randomSeed) {
  const getRandomInteger = createRandomSource(randomSeed);
  const courtNumbers = [1, 2, 3, 4].slice(0, getRandomInteger(5));
  const { totalMatchCount } = summarizeFormula(playerCount, formula);
  const undoableChanges = [];
  let tournament = drawTestTournament(playerCount, formula, { randomSeed, courtNumbers });
  let incidentCount = 0;

  for (;;) {
    const isIncident =
      tournament.isFinishedEarly ||
      (incidentCount < MAX_INCIDENT_COUNT &&
        getRandomInteger(totalMatchCount + MEAN_INCIDENT_COUNT) < MEAN_INCIDENT_COUNT);
    if (!isIncident && tournament.status === "done") break;
    const actionName = isIncident ? pickIncidentName(tournament, getRandomInteger) : "play";
    const change = runAction(actionName, tournament, getRandomInteger, undoableChanges);
    incidentCount += Number(isIncident);
    if (!change) continue;
    assertValidChange(actionName, tournament, change);
    assertValidState(change.tournament);
    // Incidents are bounded and every other step adds a result, so the tournament ends.
    assert.ok(isIncident || change.tournament.results.length > tournament.results.length);
    if (isIncident && incidentCount % 3 === 0) assertCodecRoundTrip(change.tournament);
    if (UNDOABLE_ACTION_NAMES.includes(actionName))
      undoableChanges.push({ before: tournament, after: change.tournament });
    tournament = change.tournament;
  }
  assertCodecRoundTrip(tournament);
}

/** Returns a `getResult` that always gives one pair of players the same result in one phase. */
function createResultOracle(getRandomInteger) {
  const wins = new Map();
  return (match) => {
    const playerIds = [match.playerAId, match.playerBId].sort();
    const key = `${match.phase} ${playerIds}`;
    if (!wins.has(key)) wins.set(key, [pickItem(playerIds, getRandomInteger), getRandomInteger(10)]);
    return createWin(match, ...wins.get(key));
  };
}

function assertSummary(tournament) {
  const summary = summarizeFormula(tournament.entrants.length, tournament.formula);
  const matches = listMatches(tournament);
  assert.equal(matches.length, summary.totalMatchCount);
  for (const { playerId } of tournament.entrants) {
    const matchCount = matches.filter((match) => hasPlayer(match, playerId)).length;
    assert.ok(
      matchCount >= summary.minMatchesPerPlayer && matchCount <= summary.maxMatchesPerPlayer,
      `${playerId} played ${matchCount}`
    );
  }
}

/** A tournament played with one result reversed, then corrected and replayed, equals one played without the error. */
export function simulateReplay(playerCount, formula, randomSeed) {
  const getRandomInteger = createRandomSource(randomSeed);
  const getResult = createResultOracle(getRandomInteger);
  const drawn = drawTestTournament(playerCount, formula, { randomSeed });
  const expected = playAllMatches(drawn, getResult);
  assertSummary(expected);

  const { id, scoreA, scoreB } = pickItem(listMatches(expected), getRandomInteger);
  const reversed = playAllMatches(drawn, (match) =>
    match.id === id ? { scoreA: scoreB, scoreB: scoreA } : getResult(match)
  );
  const replayed = playAllMatches(recordResult(reversed, id, { scoreA, scoreB }).tournament, getResult);
  assert.deepEqual(listResultKeys(replayed), listResultKeys(expected));
  assert.deepEqual(getFinalRanking(replayed), getFinalRanking(expected));
}
