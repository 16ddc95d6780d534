import { sortByKeys } from "../../common";
import { countAdvancingWinners } from "../plan/repechage";
import type { RepechageGate } from "../plan/types";
import type { RepechageTarget } from "../types";
import { resolveSource, type MatchState, type ResolvedPlan } from "./resolvePlan";

/** A target by its two entrant indexes, which stay valid when a correction moves players between slots. */
export type TargetPair = [challenger: number | undefined, holder: number | undefined];

interface Contender {
  /** The slot of the round that the player comes from. */
  index: number;
  entrantIndex: number;
  seedIndex: number;
  /** The match that the player won. Absent for the holder of a bye and for the exempt challenger. */
  wonState?: MatchState;
  pointDifference: number;
  isDoubleForfeit: boolean;
}

function listContenders({ plan, states }: ResolvedPlan, sources: RepechageGate["holders"]): Contender[] {
  return sources.map((source, index) => {
    const entrantIndex = resolveSource(states, source) as number;
    const wonState = source.kind === "winner" ? states[source.node.index] : undefined;
    const outcome = wonState?.result?.outcome;
    return {
      index,
      entrantIndex,
      seedIndex: plan.seedIndexes[entrantIndex],
      wonState,
      pointDifference: outcome && "scoreA" in outcome ? Math.abs(outcome.scoreA - outcome.scoreB) : 0,
      isDoubleForfeit: outcome !== undefined && "forfeit" in outcome && outcome.forfeit === "both"
    };
  });
}

/** The best repechage winners, then the exempt player. */
function listAdvancingChallengers(challengers: readonly Contender[]): Contender[] {
  const winners = sortByKeys(
    challengers.filter(({ wonState }) => wonState),
    ({ pointDifference, seedIndex }) => [-pointDifference, seedIndex]
  );
  return [
    ...winners.slice(0, countAdvancingWinners(winners.length)),
    ...challengers.filter(({ wonState }) => !wonState)
  ];
}

function isRematch(challenger: Contender, holder: Contender, holders: readonly Contender[]): boolean {
  const winnerIndex = holders.findIndex(({ wonState }) => wonState?.loserIndex === challenger.entrantIndex);
  // When round 2 is the final, both slots are in the round-1 winner's match.
  if (holders.length === 2) return holder.index === winnerIndex;
  return Math.floor(holder.index / 2) === Math.floor(winnerIndex / 2);
}

function createTarget(challenger: Contender, holder: Contender): RepechageTarget {
  return { challengerIndex: challenger.index, holderIndex: holder.index, isVacant: holder.isDoubleForfeit };
}

/**
 * The repechage targets, or undefined while a match that they depend on has no result. `keptPairs` are used
 * in place of a new choice when all of them are still possible.
 */
export function chooseRepechageTargets(
  resolvedPlan: ResolvedPlan,
  keptPairs: readonly TargetPair[] = []
): RepechageTarget[] | undefined {
  const gate = resolvedPlan.plan.repechage;
  if (!gate?.nodes.every(({ index }) => resolvedPlan.states[index].result)) return undefined;
  const holders = listContenders(resolvedPlan, gate.holders);
  const challengers = listContenders(resolvedPlan, gate.challengers);
  const advancingChallengers = listAdvancingChallengers(challengers);

  const keptTargets = keptPairs.flatMap((pair) => {
    const challenger = challengers.find(({ entrantIndex }) => entrantIndex === pair[0]);
    const holder = holders.find(({ entrantIndex }) => entrantIndex === pair[1]);
    return challenger && holder && !isRematch(challenger, holder, holders)
      ? createTarget(challenger, holder)
      : [];
  });
  const keepsExemptPlayer = challengers[0].wonState || keptTargets.at(-1)?.challengerIndex === 0;
  if (keptTargets.length === advancingChallengers.length && keepsExemptPlayer) return keptTargets;

  const freeHolders = sortByKeys(holders, ({ isDoubleForfeit, seedIndex }) => [
    Number(!isDoubleForfeit),
    -seedIndex
  ]);
  // A challenger excludes at most two holders, and there are always enough others for every challenger.
  return advancingChallengers.map((challenger) => {
    const freeIndex = freeHolders.findIndex((holder) => !isRematch(challenger, holder, holders));
    return createTarget(challenger, freeHolders.splice(freeIndex, 1)[0]);
  });
}

export function listTargetPairs(
  { plan: { repechage }, states }: ResolvedPlan,
  targets: readonly RepechageTarget[] | undefined
): TargetPair[] {
  if (!repechage || !targets) return [];
  return targets.map(({ challengerIndex, holderIndex }) => [
    resolveSource(states, repechage.challengers[challengerIndex]),
    resolveSource(states, repechage.holders[holderIndex])
  ]);
}
