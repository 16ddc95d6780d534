import {
  addLatePlayer,
  clearResult,
  finalizeTournament,
  findFinishError,
  findLateArrivalError,
  findMatch,
  listAbsentPlayerIds,
  listReadyMatches,
  previewCorrection,
  recordResult,
  reopenTournament,
  returnPlayers,
  setLiveScore,
  undoChange,
  withdrawPlayers
} from "../../src";
import { createPlayers } from "../support/players";

export function pickItem(items, getRandomInteger) {
  return items.length === 0 ? undefined : items[getRandomInteger(items.length)];
}

export function createRandomResult(getRandomInteger, forfeitPercent = 12) {
  if (getRandomInteger(100) < forfeitPercent)
    return { forfeit: pickItem(["A", "B", "both"], getRandomInteger) };
  const loserScore = getRandomInteger(10);
  return getRandomInteger(2) === 0 ? { scoreA: 11, scoreB: loserScore } : { scoreA: loserScore, scoreB: 11 };
}

/** Each action returns its change, or undefined when it does not apply to the tournament. */
const ACTIONS = {
  play(tournament, getRandomInteger) {
    const match = pickItem(listReadyMatches(tournament), getRandomInteger);
    return match && recordResult(tournament, match.id, createRandomResult(getRandomInteger));
  },
  setLiveScore(tournament, getRandomInteger) {
    const match = pickItem(listReadyMatches(tournament), getRandomInteger);
    const score = { scoreA: getRandomInteger(4), scoreB: getRandomInteger(4) };
    return match && { tournament: setLiveScore(tournament, match.id, score), discardedMatches: [] };
  },
  correct(tournament, getRandomInteger) {
    // Recent results are the likeliest, so that the final phase gets as many corrections as the pools.
    const candidates = getRandomInteger(3) === 0 ? tournament.results : tournament.results.slice(-12);
    const matchId = pickItem(candidates, getRandomInteger)?.matchId;
    const correctedMatch = findMatch(tournament, matchId);
    if (!correctedMatch || listAbsentPlayerIds(tournament, correctedMatch).length > 0) return undefined;
    const result = getRandomInteger(5) === 0 ? undefined : createRandomResult(getRandomInteger);
    const preview = previewCorrection(tournament, matchId, result);
    const options = { keepsBracket: preview.canKeepBracket && getRandomInteger(2) === 0 };
    const change = result
      ? recordResult(tournament, matchId, result, options)
      : clearResult(tournament, matchId, options);
    return {
      ...change,
      ...options,
      preview,
      correctedMatch
    };
  },
  withdraw(tournament, getRandomInteger) {
    const playerIds = Array.from(
      { length: 1 + getRandomInteger(2) },
      () => pickItem(tournament.entrants, getRandomInteger).playerId
    );
    return withdrawPlayers(tournament, playerIds);
  },
  return(tournament, getRandomInteger) {
    const playerId = pickItem(tournament.withdrawnPlayerIds, getRandomInteger);
    return playerId && returnPlayers(tournament, [playerId]);
  },
  arriveLate(tournament) {
    const player = createPlayers(tournament.entrants.length + 1).at(-1);
    return findLateArrivalError(tournament) ? undefined : addLatePlayer(tournament, player);
  },
  finish(tournament, getRandomInteger) {
    const options = { takesLiveScores: getRandomInteger(2) === 0 };
    return findFinishError(tournament, options) ? undefined : finalizeTournament(tournament, options);
  },
  reopen: reopenTournament,
  undo(tournament, getRandomInteger, undoableChanges) {
    const undoneChange = pickItem(undoableChanges.slice(-4), getRandomInteger);
    try {
      return undoneChange && { ...undoChange(tournament, undoneChange), undoneChange };
    } catch (error) {
      if (error.code === "undoConflict" && tournament !== undoneChange.after) return undefined;
      throw error;
    }
  }
};

const INCIDENT_NAMES = [
  "setLiveScore",
  "correct",
  "correct",
  "correct",
  "withdraw",
  "return",
  "arriveLate",
  "finish",
  "undo"
];

/** An action other than playing a match. */
export function pickIncidentName(tournament, getRandomInteger) {
  return pickItem(
    tournament.isFinishedEarly ? ["reopen", "reopen", "correct"] : INCIDENT_NAMES,
    getRandomInteger
  );
}

export function runAction(actionName, tournament, getRandomInteger, undoableChanges) {
  return ACTIONS[actionName](tournament, getRandomInteger, undoableChanges);
}
