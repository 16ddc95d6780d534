import type { MatchResult } from "../../score";
import { getPlayedDependencies } from "../derive/dependencies";
import { deriveTournament, getMatchState } from "../derive/deriveTournament";
import type { Match, Tournament } from "../types";
import { clearResult, recordResult } from "./results";

export interface CorrectionPreview {
  /** True when a played match depends on the corrected one, so the teacher must confirm. */
  hasPlayedDependent: boolean;
  /** Exactly the played matches that the correction would discard. It can be empty despite a dependent. */
  discardedMatches: Match[];
  /** True when the option `keepsBracket` would avoid those discards. */
  canKeepBracket: boolean;
}

/** The effect of `recordResult` with `outcome`, or of `clearResult` without one. Throws as they do. */
export function previewCorrection(
  tournament: Tournament,
  matchId: string,
  outcome?: MatchResult
): CorrectionPreview {
  const { node } = getMatchState(tournament, matchId);
  const hasPlayedDependent = getPlayedDependencies(deriveTournament(tournament)).has(node);
  const { discardedMatches } = outcome
    ? recordResult(tournament, matchId, outcome)
    : clearResult(tournament, matchId);
  return {
    hasPlayedDependent,
    discardedMatches,
    canKeepBracket: node.phase === "pool" && discardedMatches.length > 0
  };
}
