import { sortByKeys } from "../common";
import type { Challenge } from "../ladder/schema";
import { isEntrant } from "../tournament/entrants";
import type { Tournament } from "../tournament/types";
import { sumMatches, type MatchTotals } from "./matchTotals";
import {
  indexChallengeMatches,
  OPPONENT_LEVELS,
  type OpponentLevel,
  type PlayerMatch
} from "./playerMatches";
import { findPosition, listTournamentMatches, summarizePlayer, type PlayerSummary } from "./playerSummary";

/** One tournament that the player entered. */
export interface Participation {
  tournament: Tournament;
  /** In the tournament's own final ranking. Undefined while it is running. */
  position?: number;
  playerCount: number;
  /** In order of entry. */
  matches: readonly PlayerMatch[];
}

export interface OpponentRecord extends MatchTotals {
  opponentId: string;
}

export interface PlayerStats extends PlayerSummary {
  /** Tournament matches and challenges, oldest first. */
  matches: PlayerMatch[];
  /** Oldest first. */
  participations: Participation[];
  /** Most matches first, then most wins. */
  opponents: OpponentRecord[];
  totalsByOpponentLevel: Record<OpponentLevel, MatchTotals>;
}

function listOpponentRecords(matches: readonly PlayerMatch[]): OpponentRecord[] {
  const matchesByOpponent = new Map<string, PlayerMatch[]>(matches.map(({ opponentId }) => [opponentId, []]));
  for (const match of matches) matchesByOpponent.get(match.opponentId)?.push(match);
  return sortByKeys(
    [...matchesByOpponent].map(([opponentId, opponentMatches]) => ({
      opponentId,
      ...sumMatches(opponentMatches)
    })),
    ({ matchCount, winCount }) => [-matchCount, -winCount]
  );
}

export function getPlayerStats(
  playerId: string,
  tournaments: readonly Tournament[],
  challenges: readonly Challenge[]
): PlayerStats {
  const participations = sortByKeys(
    tournaments.filter((tournament) => isEntrant(tournament, playerId)),
    ({ createdAt }) => [Date.parse(createdAt)]
  ).map((tournament) => ({
    tournament,
    position: findPosition(tournament, playerId),
    playerCount: tournament.entrants.length,
    matches: listTournamentMatches(tournament, playerId)
  }));
  const challengeMatches = indexChallengeMatches(challenges).get(playerId) ?? [];
  const matches = sortByKeys(
    [...participations.flatMap((participation) => participation.matches), ...challengeMatches],
    ({ date }) => [Date.parse(date)]
  );
  const levelEntries = OPPONENT_LEVELS.map((level) => [
    level,
    sumMatches(matches.filter(({ opponentLevel }) => opponentLevel === level))
  ]);
  return {
    ...summarizePlayer(playerId, tournaments, challengeMatches),
    matches,
    participations,
    opponents: listOpponentRecords(matches),
    totalsByOpponentLevel: Object.fromEntries(levelEntries)
  };
}
