import { assignCourts } from "../../courts/assignCourts";
import type { CourtPlan } from "../../courts/schema";
import { deriveTournament, type Derivation } from "../derive/deriveTournament";
import type { TargetPair } from "../derive/repechageTargets";
import { isPlayed } from "../outcomes";
import { hasFinalPhase } from "../plan/buildPlan";
import { listRankingEntries } from "../ranking/rankingRows";
import type { StoredResult, Tournament, TournamentChange } from "../types";
import { advancePhases } from "./advancePhases";
import { followAssignments, followLiveScores } from "./followMatches";

/** Sets `courtPlan`, drops its assignments that are no longer valid and fills its free courts. */
export function applyCourtPlan(tournament: Tournament, courtPlan: CourtPlan): Tournament {
  const edited = courtPlan === tournament.courtPlan ? tournament : { ...tournament, courtPlan };
  const filledPlan = assignCourts(edited, deriveTournament(tournament).generatedMatches);
  return filledPlan === courtPlan ? edited : { ...edited, courtPlan: filledPlan };
}

/** Moves each result to the coordinates that its match now has, and removes those that have no match left. */
function alignResults(tournament: Tournament, previousDerivation: Derivation): TournamentChange {
  const { states } = deriveTournament(tournament);
  let alignedCount = 0;
  for (const { result, storedResult } of states) if (result && result === storedResult) alignedCount++;
  if (alignedCount === tournament.results.length) return { tournament, discardedMatches: [] };

  const alignedResults = new Map(states.map(({ storedResult, result }) => [storedResult, result]));
  const discardedResults = new Set<StoredResult | undefined>(
    tournament.results.filter((result) => isPlayed(result) && !alignedResults.has(result))
  );
  return {
    tournament: {
      ...tournament,
      results: tournament.results.flatMap((result) => alignedResults.get(result) ?? [])
    },
    discardedMatches: previousDerivation.matches.filter((_, index) =>
      discardedResults.has(previousDerivation.states[index].storedResult)
    )
  };
}

/** `settleChange` without the court assignment, for a caller that edits the court plan first. */
export function settleResults(
  previous: Tournament,
  draft: Tournament,
  keptTargetPairs?: readonly TargetPair[]
): TournamentChange {
  const previousDerivation = deriveTournament(previous);
  // Derivations are cached by `results`, so a shared array would evict the derivation of `previous`.
  const unshared = draft.results === previous.results ? { ...draft, results: [...draft.results] } : draft;
  const advanced = advancePhases(unshared, { previous, previousDerivation, keptTargetPairs });
  const { tournament: aligned, discardedMatches } = alignResults(advanced, previousDerivation);
  const derivation = deriveTournament(aligned, previousDerivation);
  const isComplete = aligned.results.length === derivation.states.length;
  const isFinishedEarly = aligned.isFinishedEarly && !isComplete && aligned.results.some(isPlayed);

  const tournament: Tournament = {
    ...aligned,
    status: hasFinalPhase(derivation.plan) ? "final" : "pools",
    isFinishedEarly: isFinishedEarly || undefined,
    finalRanking: undefined,
    liveScores: followLiveScores(aligned.liveScores, previousDerivation, derivation)
  };
  if (aligned.courtPlan.assignments.length > 0) {
    const assignments = followAssignments(aligned.courtPlan.assignments, previousDerivation, derivation);
    tournament.courtPlan = { ...aligned.courtPlan, assignments };
  }
  if (isComplete || isFinishedEarly) {
    tournament.status = "done";
    tournament.finalRanking = listRankingEntries(tournament);
  }
  return { tournament, discardedMatches };
}

/**
 * The last step of every change. `draft` is `previous` with edited inputs; the returned tournament also has
 * the seed order, targets, forfeits, status, ranking and courts that follow from them.
 */
export function settleChange(
  previous: Tournament,
  draft: Tournament,
  keptTargetPairs?: readonly TargetPair[]
): TournamentChange {
  const { tournament, discardedMatches } = settleResults(previous, draft, keptTargetPairs);
  return { tournament: applyCourtPlan(tournament, tournament.courtPlan), discardedMatches };
}
