import { findScoreError } from "../../score/findScoreError";
import type { Score } from "../../score/schema";
import { getMatchState } from "../derive/deriveTournament";
import type { Tournament } from "../types";
import { createNotReadyError, findFinishedError, throwIfError } from "./guards";

/** Saves the unfinished score of a ready match. It may be a draw, or below the points to win. */
export function setLiveScore(tournament: Tournament, matchId: string, { scoreA, scoreB }: Score): Tournament {
  const state = getMatchState(tournament, matchId);
  throwIfError(findFinishedError(tournament));
  if (state.status !== "ready") throw createNotReadyError(state);
  const error = findScoreError({ scoreA, scoreB });
  if (error?.code === "scoreOutOfRange") throw error;
  return { ...tournament, liveScores: { ...tournament.liveScores, [matchId]: { scoreA, scoreB } } };
}

export function clearLiveScore(tournament: Tournament, matchId: string): Tournament {
  const { [matchId]: liveScore, ...liveScores } = tournament.liveScores;
  return liveScore ? { ...tournament, liveScores } : tournament;
}
