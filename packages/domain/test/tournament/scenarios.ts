import { findMatch, listMatches, recordResult } from "../../src";
import { createPlayers } from "../support/players";
import {
  createFormula,
  createWin,
  drawTestTournament,
  playMatch,
  playMatches,
  playPools
} from "../support/tournaments";

/** A tournament whose pools hold exactly `poolPlayerIds`. All players have the same level. */
export function drawNamedPools(poolPlayerIds, formulaOverrides = {}) {
  const playerIds = poolPlayerIds.flat();
  const players = createPlayers(playerIds.length, (index) => ({ id: playerIds[index], level: 2 }));
  return drawTestTournament(0, createFormula(formulaOverrides), { players, poolPlayerIds });
}

/** Plays each [winner id, loser id, loser's score] of `wins`. */
export function playWins(tournament, wins) {
  return wins.reduce((current, win) => playMatch(current, ...win), tournament);
}

/** A tournament whose pools are played. */
export function reachFinalPhase(playerCount, formulaOverrides = {}, overrides = {}) {
  return playPools(drawTestTournament(playerCount, createFormula(formulaOverrides), overrides));
}

/** `seed` starts at 1. */
export function getSeededId(tournament, seed) {
  return tournament.entrants[tournament.seedOrder?.seeds[seed - 1].entrantIndex ?? seed - 1].playerId;
}

export function getSeed(tournament, playerId) {
  return 1 + tournament.entrants.findIndex((_, index) => getSeededId(tournament, index + 1) === playerId);
}

export function listSeedPairs(tournament, matches) {
  return matches.map(({ playerAId, playerBId }) => [
    getSeed(tournament, playerAId),
    getSeed(tournament, playerBId)
  ]);
}

/** `playWins` with seeds in place of player ids. */
export function playSeedWins(tournament, wins) {
  return playWins(
    tournament,
    wins.map(([winner, loser, loserScore]) => [
      getSeededId(tournament, winner),
      getSeededId(tournament, loser),
      loserScore
    ])
  );
}

/** Plays the selected matches, each 11–5 to the better seed. */
export function playBySeed(tournament, isSelected = (_match) => true) {
  return playMatches(tournament, isSelected, (match, current) =>
    createWin(match, getSeededId(current, Math.min(...listSeedPairs(current, [match])[0])))
  );
}

export function getMatchByLabel(tournament, label) {
  return listMatches(tournament).find((match) => match.label === label);
}

export function reverseResult(tournament, matchId, options = {}) {
  const { scoreA, scoreB } = findMatch(tournament, matchId);
  return recordResult(tournament, matchId, { scoreA: scoreB, scoreB: scoreA }, options);
}

export function listLabels(matches) {
  return matches.map(({ label }) => label);
}
