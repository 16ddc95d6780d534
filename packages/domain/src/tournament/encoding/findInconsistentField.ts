import { hasDuplicates, isJsonEqual } from "../../common";
import { MIN_POOL_SIZE } from "../../draw/schema";
import { findMatchState } from "../derive/deriveTournament";
import { chooseRepechageTargets, listTargetPairs } from "../derive/repechageTargets";
import { resolvePlan, type ResolvedPlan } from "../derive/resolvePlan";
import { buildPlan, hasFinalPhase } from "../plan/buildPlan";
import { listUndecidedSeeds } from "../plan/finalPhase";
import type { Tournament } from "../types";

function hasUniqueItems(items: readonly unknown[], expectedCount = items.length): boolean {
  return items.length === expectedCount && !hasDuplicates(items);
}

function hasValidPools({ formula, entrants, pools }: Tournament): boolean {
  if (formula.kind === "quick" && pools.length !== 1) return pools.length === 0;
  const hasValidSizes =
    formula.kind === "quick" || pools.every(({ playerIds }) => playerIds.length >= MIN_POOL_SIZE);
  return (
    hasValidSizes &&
    hasUniqueItems(
      pools.flatMap(({ playerIds }) => playerIds),
      entrants.length
    )
  );
}

function hasValidSeedOrder({ formula, entrants, pools, seedOrder }: Tournament): boolean {
  if (!seedOrder) return true;
  const entrantIndexes = seedOrder.seeds.map(({ entrantIndex }) => entrantIndex);
  const expectedSeeds = listUndecidedSeeds(pools.map(({ playerIds }) => playerIds.length));
  return (
    formula.kind === "full" &&
    hasUniqueItems(entrantIndexes, entrants.length) &&
    [...entrantIndexes, ...seedOrder.demotedEntrantIndexes].every((index) => index < entrants.length) &&
    seedOrder.seeds.every(({ poolRank }, index) => poolRank === expectedSeeds[index].poolRank)
  );
}

function hasValidTargets({ repechageTargets }: Tournament, resolvedPlan: ResolvedPlan): boolean {
  if (!repechageTargets) return true;
  const { challengers = [], holders = [] } = resolvedPlan.plan.repechage ?? {};
  const sources = repechageTargets.flatMap((target) => [
    challengers[target.challengerIndex],
    holders[target.holderIndex]
  ]);
  return (
    sources.every(Boolean) &&
    hasUniqueItems(sources) &&
    isJsonEqual(
      repechageTargets,
      chooseRepechageTargets(resolvedPlan, listTargetPairs(resolvedPlan, repechageTargets))
    )
  );
}

function hasValidResults({ results }: Tournament, resolvedPlan: ResolvedPlan): boolean {
  return results.every(
    (result) =>
      findMatchState(resolvedPlan, result.matchId)?.result === result &&
      ("forfeit" in result.outcome || result.outcome.scoreA !== result.outcome.scoreB)
  );
}

function hasValidStatus(
  { status, isFinishedEarly, finalRanking }: Tournament,
  { plan, states }: ResolvedPlan
): boolean {
  if (isFinishedEarly || states.every(({ result }) => result))
    return status === "done" && finalRanking !== undefined;
  const hasReadyMatch = states.some((state) => state.status === "ready");
  return hasReadyMatch && !finalRanking && status === (hasFinalPhase(plan) ? "final" : "pools");
}

/** The first field of a decoded tournament that contradicts the others, or undefined when none does. */
export function findInconsistentField(tournament: Tournament): keyof Tournament | undefined {
  const { entrants, results, finalRanking, liveScores, courtPlan } = tournament;
  if (!hasUniqueItems(entrants.map(({ playerId }) => playerId))) return "entrants";
  if (!hasUniqueItems(tournament.withdrawnPlayerIds)) return "withdrawnPlayerIds";
  if (!hasValidPools(tournament)) return "pools";
  if (!hasValidSeedOrder(tournament)) return "seedOrder";
  if (results.some((result) => Math.max(result.entrantIndexA, result.entrantIndexB) >= entrants.length))
    return "results";
  if (
    finalRanking &&
    !hasUniqueItems(
      finalRanking.map(({ playerId }) => playerId),
      entrants.length
    )
  )
    return "finalRanking";
  if (
    finalRanking?.some(
      ({ position }, index) => position !== index + 1 && position !== finalRanking[index - 1]?.position
    )
  ) {
    return "finalRanking";
  }

  // Not `deriveTournament`: its cache would keep the matches of every decoded tournament in memory.
  const resolvedPlan = resolvePlan(tournament, buildPlan(tournament));
  const isReady = (matchId: string): boolean => findMatchState(resolvedPlan, matchId)?.status === "ready";
  if (!hasValidTargets(tournament, resolvedPlan)) return "repechageTargets";
  if (!hasValidResults(tournament, resolvedPlan)) return "results";
  if (!Object.keys(liveScores).every(isReady)) return "liveScores";
  if (!courtPlan.assignments.every(({ matchId }) => isReady(matchId))) return "courtPlan";
  return hasValidStatus(tournament, resolvedPlan) ? undefined : "status";
}
