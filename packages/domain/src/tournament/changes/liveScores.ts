import { throwIfError } from "../../common";
import { findScoreRangeError } from "../../score/findScoreError";
import type { Score } from "../../score/schema";
import { getMatchState } from "../derive/deriveTournament";
import type { Tournament } from "../types";
import { createNotReadyError, findFinishedError } from "./guards";

/**
 * Saves the unfinished score of a ready match. It may be a draw, or below the points to win. 0–0 clears the
 * live score, so that a point added by mistake leaves none.
 */
export function setLiveScore(tournament: Tournament, matchId: string, { scoreA, scoreB }: Score): Tournament {
  if (scoreA === 0 && scoreB === 0) {
    const { [matchId]: liveScore, ...liveScores } = tournament.liveScores;
    return liveScore ? { ...tournament, liveScores } : tournament;
  }
  const state = getMatchState(tournament, matchId);
  throwIfError(findFinishedError(tournament));
  if (state.status !== "ready") throw createNotReadyError(state);
  throwIfError(findScoreRangeError({ scoreA, scoreB }));
  return { ...tournament, liveScores: { ...tournament.liveScores, [matchId]: { scoreA, scoreB } } };
}

export function applyLiveScores(tournament: Tournament, liveScores: Tournament["liveScores"]): Tournament {
  return Object.entries(liveScores).reduce(
    (current, [matchId, score]) => setLiveScore(current, matchId, score),
    tournament
  );
}
