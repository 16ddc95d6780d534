import { DomainError, throwIfError } from "../../common";
import type { Score } from "../../score";
import { getMatchState } from "../derive/deriveTournament";
import { createResult, type Pairing } from "../derive/resolvePlan";
import { isPlayed } from "../outcomes";
import { listRankingRows, type RankingRow } from "../ranking/rankingRows";
import type { Tournament, TournamentChange } from "../types";
import { settleChange } from "./settleChange";

export interface FinishOptions {
  /** Records each of `listDecisiveLiveScores` as a result first, whatever the points to win. */
  takesLiveScores?: boolean;
}

/** The live scores that have a leader. */
export function listDecisiveLiveScores({ liveScores }: Tournament): { matchId: string; score: Score }[] {
  return Object.entries(liveScores)
    .filter(([, { scoreA, scoreB }]) => scoreA !== scoreB)
    .map(([matchId, score]) => ({ matchId, score }));
}

/** Returns why "Finish now" is not possible, or undefined when it is. */
export function findFinishError(
  tournament: Tournament,
  { takesLiveScores }: FinishOptions = {}
): DomainError | undefined {
  const { id: tournamentId, results } = tournament;
  if (results.some(isPlayed) || (takesLiveScores && listDecisiveLiveScores(tournament).length > 0))
    return undefined;
  return new DomainError("noPlayedMatch", { tournamentId }, `tournament ${tournamentId} has no played match`);
}

/** "Finish now": ranks every player without recording the unplayed matches. */
export function finalizeTournament(tournament: Tournament, options: FinishOptions = {}): TournamentChange {
  if (tournament.status === "done") return { tournament, discardedMatches: [] };
  throwIfError(findFinishError(tournament, options));
  // Only a ready match has a live score.
  const liveResults = (options.takesLiveScores ? listDecisiveLiveScores(tournament) : []).map(
    ({ matchId, score }) => createResult(getMatchState(tournament, matchId) as Pairing, score)
  );
  const results = [...tournament.results, ...liveResults];
  return settleChange(tournament, { ...tournament, results, isFinishedEarly: true });
}

/** The ranking that `finalizeTournament` would give. Empty when `findFinishError` refuses. */
export function previewFinalRanking(tournament: Tournament, options: FinishOptions = {}): RankingRow[] {
  return findFinishError(tournament, options)
    ? []
    : listRankingRows(finalizeTournament(tournament, options).tournament);
}

/** Reverts "Finish now". It changes nothing unless `isFinishedEarly` is set. */
export function reopenTournament(tournament: Tournament): TournamentChange {
  return settleChange(tournament, { ...tournament, isFinishedEarly: undefined });
}
