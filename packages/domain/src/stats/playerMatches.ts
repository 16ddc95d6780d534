import { memoizeByIdentity } from "../common";
import type { Challenge } from "../ladder/schema";
import { getOppositeSide, SIDES, type MatchResult, type Side } from "../score";
import { getWinnerSide } from "../tournament/outcomes";
import type { Entrant, Tournament } from "../tournament/types";

export const OPPONENT_LEVELS = ["higher", "equal", "lower"] as const;

export type OpponentLevel = (typeof OPPONENT_LEVELS)[number];

/** A tournament result or a challenge, from one player's side. */
export interface PlayerMatch {
  /** The id of the match in its tournament, or of the challenge. */
  id: string;
  /** Undefined for a challenge. */
  tournamentId?: string;
  /** ISO timestamp of the tournament or the challenge. */
  date: string;
  opponentId: string;
  /** Compares the levels at the draw, or at the challenge. */
  opponentLevel: OpponentLevel;
  /** False for both players of a double forfeit. */
  isWin: boolean;
  /** Undefined for a forfeit. */
  score?: { pointsFor: number; pointsAgainst: number };
  /** True for a forfeit that a withdrawal caused. */
  isAbsence: boolean;
}

type MatchSource = Pick<PlayerMatch, "id" | "tournamentId" | "date" | "isAbsence">;
type MatchIndex = Map<string, PlayerMatch[]>;

function indexMatch(
  matchIndex: MatchIndex,
  source: MatchSource,
  sides: Record<Side, Entrant>,
  outcome: MatchResult
): void {
  const { id, tournamentId, date, isAbsence } = source;
  const points = "forfeit" in outcome ? undefined : { A: outcome.scoreA, B: outcome.scoreB };
  for (const side of SIDES) {
    const opponentSide = getOppositeSide(side);
    const { playerId, level } = sides[side];
    const matches = matchIndex.get(playerId) ?? [];
    matchIndex.set(playerId, matches);
    matches.push({
      id,
      tournamentId,
      date,
      isAbsence,
      opponentId: sides[opponentSide].playerId,
      opponentLevel: OPPONENT_LEVELS[1 + Math.sign(level - sides[opponentSide].level)],
      isWin: getWinnerSide(outcome) === side,
      score: points && { pointsFor: points[side], pointsAgainst: points[opponentSide] }
    });
  }
}

/** By player id, in order of entry. It reads stored results only, so byes and unplayed matches are absent. */
export const indexTournamentMatches = memoizeByIdentity(
  ({ id: tournamentId, createdAt: date, entrants, results }: Tournament): MatchIndex => {
    const matchIndex: MatchIndex = new Map();
    for (const { matchId: id, entrantIndexA, entrantIndexB, outcome, isAbsence } of results) {
      const sides = { A: entrants[entrantIndexA], B: entrants[entrantIndexB] };
      indexMatch(matchIndex, { id, tournamentId, date, isAbsence }, sides, outcome);
    }
    return matchIndex;
  }
);

/** By player id. */
export function indexChallengeMatches(challenges: readonly Challenge[]): MatchIndex {
  const matchIndex: MatchIndex = new Map();
  for (const challenge of challenges) {
    const { id, date, scoreA, scoreB } = challenge;
    const sides = {
      A: { playerId: challenge.challengerId, level: challenge.challengerLevel },
      B: { playerId: challenge.defenderId, level: challenge.defenderLevel }
    };
    indexMatch(matchIndex, { id, date, isAbsence: false }, sides, { scoreA, scoreB });
  }
  return matchIndex;
}
