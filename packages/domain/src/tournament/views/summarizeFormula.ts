import { throwIfError } from "../../common";
import { findPlayerCountError } from "../../draw/playerCount";
import { getPoolSizes } from "../../draw/poolSizes";
import type { Formula } from "../../draw/schema";
import { addFinalPhase, listUndecidedSeeds, type PlanSeed } from "../plan/finalPhase";
import { createEmptyPlan } from "../plan/nodes";
import { countAdvancingWinners } from "../plan/repechage";
import type { Plan, RepechageGate, Source } from "../plan/types";
import { MAX_ROUND_ROBIN_PLAYER_COUNT } from "../pools";
import type { MatchPhase, RepechageTarget } from "../types";
import { listNoEffectReasons, type NoEffectReasons } from "./noEffectReasons";

export interface FormulaSummary {
  /** Largest first. Empty for a quick bracket. */
  poolSizes: number[];
  /** The players of the main bracket. 0 for a round robin. */
  qualifierCount: number;
  byeCount: number;
  /** The players of the consolation bracket; more than the non-qualifiers when round-1 losers enter it. */
  consolationPlayerCount: number;
  matchCounts: Record<MatchPhase, number>;
  totalMatchCount: number;
  minMatchesPerPlayer: number;
  maxMatchesPerPlayer: number;
  isEveryPositionDecided: boolean;
  noEffectReasons: NoEffectReasons;
}

type Range = [min: number, max: number];

/** Every choice of targets gives paths of the same lengths, so one choice stands for all. */
function chooseSampleTargets({ holders, challengers }: RepechageGate): RepechageTarget[] {
  const listIndexes = (sources: Source[], kind: Source["kind"]): number[] =>
    sources.flatMap((source, index) => (source.kind === kind ? index : []));
  const winnerIndexes = listIndexes(challengers, "winner");
  // A holder with a bye is targeted only when the single round-1 winner must be avoided.
  const holderIndexes = listIndexes(holders, winnerIndexes.length > 0 ? "winner" : "undecided");
  return [
    ...winnerIndexes.slice(0, countAdvancingWinners(winnerIndexes.length)),
    ...listIndexes(challengers, "loser")
  ].map((challengerIndex, index) => ({
    challengerIndex,
    holderIndex: holderIndexes[index],
    isVacant: false
  }));
}

function buildFinalPlan(formula: Formula, seeds: readonly PlanSeed[]): Plan {
  const [gatePlan, plan] = [createEmptyPlan(), createEmptyPlan()];
  if (formula.kind === "full" && formula.repechage) {
    addFinalPhase(gatePlan, { ...formula, consolation: false, placement: "none" }, seeds);
  }
  addFinalPhase(plan, formula, seeds, gatePlan.repechage && chooseSampleTargets(gatePlan.repechage));
  return plan;
}

/** The fewest and the most matches on any path from a seed to a final position. */
function getMatchCountRange({ nodes, tiers }: Plan, seedRanges: ReadonlyMap<Source, Range>): Range {
  const nodeRanges: Range[] = [];
  const getRange = (source: Source): Range =>
    "node" in source ? nodeRanges[source.node.index] : (seedRanges.get(source) as Range);
  for (const { sourceA, sourceB } of nodes) {
    const [[minA, maxA], [minB, maxB]] = [getRange(sourceA), getRange(sourceB)];
    nodeRanges.push([Math.min(minA, minB) + 1, Math.max(maxA, maxB) + 1]);
  }
  const ranges =
    tiers.length > 0 ? tiers.flatMap(({ sources }) => sources.map(getRange)) : [...seedRanges.values()];
  return [Math.min(...ranges.map(([min]) => min)), Math.max(...ranges.map(([, max]) => max))];
}

function listPoolSizes(playerCount: number, formula: Formula): number[] {
  if (formula.kind === "full") return getPoolSizes(playerCount, formula.poolSize);
  return playerCount <= MAX_ROUND_ROBIN_PLAYER_COUNT ? [playerCount] : [];
}

/** What `formula` gives for `playerCount` players without forfeits. Throws when they cannot be drawn. */
export function summarizeFormula(playerCount: number, formula: Formula): FormulaSummary {
  throwIfError(findPlayerCountError(playerCount, formula.kind));
  const poolSizes = listPoolSizes(playerCount, formula);
  // A player of a quick bracket enters it like the only member of a pool.
  const seedPoolSizes = poolSizes.length > 0 ? poolSizes : Array<number>(playerCount).fill(1);
  const seeds = listUndecidedSeeds(seedPoolSizes);
  const isRoundRobin = formula.kind === "quick" && poolSizes.length > 0;
  const plan = isRoundRobin ? createEmptyPlan() : buildFinalPlan(formula, seeds);
  const poolMatchCount = poolSizes.reduce((sum, size) => sum + (size * (size - 1)) / 2, 0);
  const matchCounts = { pool: poolMatchCount, main: 0, repechage: 0, consolation: 0, placement: 0 };
  for (const { phase } of plan.nodes) matchCounts[phase]++;
  const [minSize, maxSize] = [Math.min(...seedPoolSizes), Math.max(...seedPoolSizes)];
  const [minMatchesPerPlayer, maxMatchesPerPlayer] = getMatchCountRange(
    plan,
    new Map(seeds.map(({ source, poolRank }) => [source, [Math.max(minSize, poolRank) - 1, maxSize - 1]]))
  );
  const qualifierCount = plan.tiers.length > 0 ? matchCounts.main + 1 : 0;
  return {
    poolSizes,
    qualifierCount,
    byeCount:
      plan.brackets
        .at(0)
        ?.rounds.at(0)
        ?.slots.filter(({ node }) => !node).length ?? 0,
    consolationPlayerCount: matchCounts.consolation > 0 ? matchCounts.consolation + 1 : 0,
    matchCounts,
    totalMatchCount: poolMatchCount + plan.nodes.length,
    minMatchesPerPlayer,
    maxMatchesPerPlayer,
    isEveryPositionDecided: plan.tiers.every(({ sources }) => sources.length < 2),
    noEffectReasons:
      formula.kind === "full" ? listNoEffectReasons(formula, playerCount, qualifierCount, matchCounts) : {}
  };
}
