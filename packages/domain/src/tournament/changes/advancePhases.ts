import { isJsonEqual } from "../../common";
import { deriveTournament, type Derivation } from "../derive/deriveTournament";
import { chooseRepechageTargets, type TargetPair } from "../derive/repechageTargets";
import { createResult, type ResolvedPlan } from "../derive/resolvePlan";
import { listWithdrawnFlags } from "../entrants";
import { createAbsenceOutcome } from "../outcomes";
import { listDemotedEntrantIndexes, rankSeeds } from "../ranking/rankSeeds";
import type { Tournament } from "../types";

interface StepContext {
  /** The tournament before the change. */
  previous: Tournament;
  previousDerivation: Derivation;
  keptTargetPairs?: readonly TargetPair[];
}

function updateSeedOrder(
  tournament: Tournament,
  derivation: ResolvedPlan,
  context: StepContext
): Tournament | undefined {
  const { formula, seedOrder } = tournament;
  if (formula.kind === "quick" || seedOrder?.isLocked) return undefined;
  const previousStates = context.previousDerivation.states;
  let isStale = !seedOrder || seedOrder !== context.previous.seedOrder;
  for (const { node, result } of derivation.states) {
    if (node.phase !== "pool") break;
    if (!result) return seedOrder && { ...tournament, seedOrder: undefined, repechageTargets: undefined };
    isStale ||= result !== previousStates[node.index].result;
  }
  if (!isStale) return undefined;
  const demotedEntrantIndexes = listDemotedEntrantIndexes(tournament);
  const seeds = rankSeeds(tournament, derivation, demotedEntrantIndexes);
  if (isJsonEqual(seeds, seedOrder?.seeds)) return undefined;
  return { ...tournament, seedOrder: { seeds, demotedEntrantIndexes, isLocked: false } };
}

function haveSameQualifiers({ formula, pools, seedOrder }: Tournament, previous: Tournament): boolean {
  if (seedOrder === previous.seedOrder || formula.kind === "quick") return true;
  const qualifierCount = pools.length * formula.qualifiersPerPool;
  return isJsonEqual(
    seedOrder?.seeds.slice(0, qualifierCount),
    previous.seedOrder?.seeds.slice(0, qualifierCount)
  );
}

/** Stored targets stand until the qualifiers change, or a result that the targets were chosen from. */
function updateTargets(
  tournament: Tournament,
  derivation: ResolvedPlan,
  context: StepContext
): Tournament | undefined {
  const { plan, states } = derivation;
  const isCurrent =
    tournament.repechageTargets &&
    haveSameQualifiers(tournament, context.previous) &&
    plan.repechage?.nodes.every(
      ({ index }) => states[index].result === context.previousDerivation.states[index].result
    );
  if (isCurrent) return undefined;
  const repechageTargets = chooseRepechageTargets(derivation, context.keptTargetPairs);
  return isJsonEqual(repechageTargets, tournament.repechageTargets)
    ? undefined
    : { ...tournament, repechageTargets };
}

function addAbsenceForfeits(tournament: Tournament, { states }: ResolvedPlan): Tournament | undefined {
  if (tournament.withdrawnPlayerIds.length === 0) return undefined;
  const withdrawnFlags = listWithdrawnFlags(tournament);
  const results = [...tournament.results];
  for (const state of states) {
    if (state.status !== "ready") continue;
    const outcome = createAbsenceOutcome(
      withdrawnFlags[state.entrantIndexA],
      withdrawnFlags[state.entrantIndexB]
    );
    if (outcome) results.push(createResult(state, outcome, true));
  }
  return results.length > tournament.results.length ? { ...tournament, results } : undefined;
}

/**
 * Stores what follows from the results of `tournament`: the seed order, the repechage targets and the
 * absence forfeits. Each can trigger the others, so the steps repeat until none has anything to change.
 */
export function advancePhases(tournament: Tournament, context: StepContext): Tournament {
  const derivation = deriveTournament(tournament, context.previousDerivation);
  const nextTournament =
    updateSeedOrder(tournament, derivation, context) ??
    updateTargets(tournament, derivation, context) ??
    addAbsenceForfeits(tournament, derivation);
  return nextTournament ? advancePhases(nextTournament, context) : tournament;
}
