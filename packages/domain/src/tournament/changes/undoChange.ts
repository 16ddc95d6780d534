import { DomainError, isJsonEqual } from "../../common";
import { deriveTournament, findMatchState } from "../derive/deriveTournament";
import { listTargetPairs } from "../derive/repechageTargets";
import { getPairKey } from "../derive/resolvePlan";
import { isPlayed, swapOutcomeSides } from "../outcomes";
import type { StoredResult, Tournament, TournamentChange } from "../types";
import { findSameMatch, followAssignments, followLiveScores } from "./followMatches";
import { applyCourtPlan, settleResults } from "./settleChange";
import { returnPlayers } from "./withdrawals";

/** The tournament on each side of one `recordResult`, `clearResult` or `withdrawPlayers`. */
export interface UndoableChange {
  before: Tournament;
  after: Tournament;
}

/** The results in their order of entry, by a key that does not depend on the slot or the side. */
function indexByMeeting(tournament: Tournament): Map<string, StoredResult> {
  const { nodesById } = deriveTournament(tournament).plan;
  return new Map(
    tournament.results.map((result) => [
      `${nodesById.get(result.matchId)?.stagePrefix}${getPairKey(result.entrantIndexA, result.entrantIndexB)}`,
      result
    ])
  );
}

function isSameResult(first: StoredResult | undefined, second: StoredResult | undefined): boolean {
  if (!first || !second || first === second) return first === second;
  const outcome =
    first.entrantIndexA === second.entrantIndexA ? second.outcome : swapOutcomeSides(second.outcome);
  return first.isAbsence === second.isAbsence && isJsonEqual(first.outcome, outcome);
}

function createConflictError(matchId: string): DomainError {
  return new DomainError(
    "undoConflict",
    { matchId },
    `undo conflicts with a later change to matchId ${matchId}`
  );
}

function revertResults(tournament: Tournament, { before, after }: UndoableChange): StoredResult[] {
  // Without a change in between, this also restores the order of entry.
  if (isJsonEqual(tournament.results, after.results)) return [...before.results];
  const [results, beforeResults, afterResults] = [tournament, before, after].map(indexByMeeting);
  for (const key of new Set([...beforeResults.keys(), ...afterResults.keys()])) {
    const [result, beforeResult, afterResult] = [
      results.get(key),
      beforeResults.get(key),
      afterResults.get(key)
    ];
    if (isSameResult(beforeResult, afterResult) || isSameResult(beforeResult, result)) continue;
    if (result && isPlayed(result) && !isSameResult(result, afterResult))
      throw createConflictError(result.matchId);
    if (beforeResult) results.set(key, beforeResult);
    else results.delete(key);
  }
  return [...results.values()];
}

/** The restored results can include absence forfeits of players who have returned since `before`. */
function reopenReturnedForfeits(tournament: Tournament, before: Tournament): Tournament {
  const returnedIds = before.withdrawnPlayerIds.filter((id) => !tournament.withdrawnPlayerIds.includes(id));
  if (returnedIds.length === 0 || tournament.isFinishedEarly) return tournament;
  return returnPlayers(tournament, returnedIds).tournament;
}

/** Puts each match that the change took off its court back on it, with its live score. */
function restoreCourts(
  tournament: Tournament,
  { before, after }: UndoableChange,
  begunMatchIds: readonly string[]
): Tournament {
  const [origin, target] = [deriveTournament(before), deriveTournament(tournament)];
  const wasClosed = (matchId: string): boolean =>
    findSameMatch(deriveTournament(after), findMatchState(origin, matchId))?.status !== "ready";
  const lostScores = Object.entries(before.liveScores).filter(([matchId]) => wasClosed(matchId));
  const lostAssignments = before.courtPlan.assignments.filter(({ matchId }) => wasClosed(matchId));
  const liveScores = {
    ...followLiveScores(Object.fromEntries(lostScores), origin, target),
    ...tournament.liveScores
  };
  const { assignments } = tournament.courtPlan;
  // The first claim on a court or a player wins, so a match that has begun since then is not interrupted.
  const claims = [
    ...assignments.filter(({ matchId }) => begunMatchIds.includes(matchId)),
    ...followAssignments(lostAssignments, origin, target),
    ...assignments
  ].filter(({ matchId }) => findMatchState(target, matchId)?.status === "ready");
  return applyCourtPlan({ ...tournament, liveScores }, { ...tournament.courtPlan, assignments: claims });
}

/**
 * Reverts `change` in `tournament`, with the results that it discarded and the court that it freed. Whatever
 * was entered since then stands: throws `undoConflict` rather than lose a played result.
 */
export function undoChange(tournament: Tournament, change: UndoableChange): TournamentChange {
  const { before, after } = change;
  const draft = {
    ...tournament,
    results: revertResults(tournament, change),
    withdrawnPlayerIds: tournament.withdrawnPlayerIds.filter(
      (playerId) =>
        before.withdrawnPlayerIds.includes(playerId) || !after.withdrawnPlayerIds.includes(playerId)
    )
  };
  if (before.isFinishedEarly !== after.isFinishedEarly) draft.isFinishedEarly = before.isFinishedEarly;
  const hasLateArrival = tournament.entrants.length > before.entrants.length;
  if (!hasLateArrival && !isJsonEqual(before.seedOrder, after.seedOrder)) draft.seedOrder = before.seedOrder;
  const keptTargetPairs = listTargetPairs(deriveTournament(before), before.repechageTargets);
  const { tournament: reverted, discardedMatches } = settleResults(tournament, draft, keptTargetPairs);
  if (discardedMatches.length > 0) throw createConflictError(discardedMatches[0].id);
  const begunMatchIds = Object.keys(tournament.liveScores).filter(
    (matchId) => !isJsonEqual(tournament.liveScores[matchId], after.liveScores[matchId])
  );
  return {
    tournament: restoreCourts(reopenReturnedForfeits(reverted, before), change, begunMatchIds),
    discardedMatches
  };
}
