import { throwIfError } from "../../common";
import { findScoreRangeError } from "../../score/findScoreError";
import type { Score } from "../../score/schema";
import { getMatchState } from "../derive/deriveTournament";
import type { Tournament } from "../types";
import { createNotReadyError, findFinishedError } from "./guards";

/** Saves the unfinished score of a ready match. It may be a draw, or below the points to win. */
export function setLiveScore(tournament: Tournament, matchId: string, { scoreA, scoreB }: Score): Tournament {
  const state = getMatchState(tournament, matchId);
  throwIfError(findFinishedError(tournament));
  if (state.status !== "ready") throw createNotReadyError(state);
  throwIfError(findScoreRangeError({ scoreA, scoreB }));
  return { ...tournament, liveScores: { ...tournament.liveScores, [matchId]: { scoreA, scoreB } } };
}

export function clearLiveScore(tournament: Tournament, matchId: string): Tournament {
  const { [matchId]: liveScore, ...liveScores } = tournament.liveScores;
  return liveScore ? { ...tournament, liveScores } : tournament;
}

/** `setLiveScore` by match id. 0–0 clears the live score, so that a point added by mistake leaves none. */
export function applyLiveScores(tournament: Tournament, liveScores: Tournament["liveScores"]): Tournament {
  return Object.entries(liveScores).reduce(
    (current, [matchId, score]) =>
      score.scoreA === 0 && score.scoreB === 0
        ? clearLiveScore(current, matchId)
        : setLiveScore(current, matchId, score),
    tournament
  );
}
