import { DomainError } from "../../common";
import { deriveTournament } from "../derive/deriveTournament";
import { listTargetPairs } from "../derive/repechageTargets";
import { getPairKey } from "../derive/resolvePlan";
import { isPlayed, swapOutcomeSides } from "../outcomes";
import type { StoredResult, Tournament, TournamentChange } from "../types";
import { isJsonEqual } from "./advancePhases";
import { followAssignments, followLiveScores } from "./followMatches";
import { applyCourtPlan, settleResults } from "./settleChange";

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
  const [results, beforeResults, afterResults] = [tournament, before, after].map(indexByMeeting);
  // Without a change in between, this also restores the order of entry.
  if (isJsonEqual(tournament.results, after.results)) return [...before.results];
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

/** Puts each match that the change took off its court back on it, with its live score. */
function restoreCourts(tournament: Tournament, { before, after }: UndoableChange): Tournament {
  const [origin, target] = [deriveTournament(before), deriveTournament(tournament)];
  const lostScores = Object.entries(before.liveScores).filter(([matchId]) => !(matchId in after.liveScores));
  const liveScores = {
    ...followLiveScores(Object.fromEntries(lostScores), origin, target),
    ...tournament.liveScores
  };
  const lostAssignments = before.courtPlan.assignments.filter(
    ({ matchId }) => !after.courtPlan.assignments.some((assignment) => assignment.matchId === matchId)
  );
  const { assignments } = tournament.courtPlan;
  // The first claim on a court or a player wins, so a match that has begun since then is not interrupted.
  const claims = [
    ...assignments.filter(({ matchId }) => matchId in tournament.liveScores),
    ...followAssignments(lostAssignments, origin, target),
    ...assignments
  ];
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
  const hasLateArrival = tournament.entrants.length > before.entrants.length;
  if (!hasLateArrival && !isJsonEqual(before.seedOrder, after.seedOrder)) draft.seedOrder = before.seedOrder;
  const keptTargetPairs = listTargetPairs(deriveTournament(before), before.repechageTargets);
  const { tournament: reverted, discardedMatches } = settleResults(tournament, draft, keptTargetPairs);
  if (discardedMatches.length > 0) throw createConflictError(discardedMatches[0].id);
  return { tournament: restoreCourts(reverted, change), discardedMatches };
}
