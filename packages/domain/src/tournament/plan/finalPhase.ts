import { formatOrdinal } from "../../common";
import type { Formula, FullFormula } from "../../draw/schema";
import type { RepechageTarget } from "../types";
import { getSeparatedSlotSeeds, getSlotSeeds } from "./bracketSlots";
import { addBracket, addKnockoutRounds, addTierBracket } from "./knockout";
import { setExit } from "./nodes";
import { addRepechageRounds } from "./repechage";
import { formatPlacement } from "./roundNames";
import type { Plan, Source, Tier } from "./types";

export const MIN_REPECHAGE_QUALIFIER_COUNT = 3;
const THIRD_POSITION = 3;

type FinalOptions = Pick<FullFormula, "qualifiersPerPool" | "repechage" | "consolation" | "placement">;

const QUICK_OPTIONS: FinalOptions = {
  qualifiersPerPool: Infinity,
  repechage: false,
  consolation: false,
  placement: "third"
};

export interface PlanSeed {
  source: Source;
  poolRank: number;
  /** Absent while the seed is undecided, and in a quick tournament. */
  poolIndex?: number;
}

/** The seeds of pools that are not finished: the ranks are known, the players are not. */
export function listUndecidedSeeds(poolSizes: readonly number[]): PlanSeed[] {
  const seeds: PlanSeed[] = [];
  for (let poolRank = 1; poolRank <= Math.max(...poolSizes); poolRank++) {
    const placeholder = `${formatOrdinal(poolRank)} in a pool`;
    for (const poolSize of poolSizes) {
      // One source object per seed: a bracket view follows a bye by the identity of its source.
      if (poolRank <= poolSize) seeds.push({ source: { kind: "undecided", placeholder }, poolRank });
    }
  }
  return seeds;
}

function addMainBracket(
  plan: Plan,
  qualifiers: readonly PlanSeed[],
  { repechage }: FinalOptions,
  targets: readonly RepechageTarget[] | undefined
): Tier[] {
  const poolIndexes = qualifiers.flatMap(({ poolIndex }) => poolIndex ?? []);
  const slotSeeds =
    poolIndexes.length > 0 ? getSeparatedSlotSeeds(poolIndexes) : getSlotSeeds(qualifiers.length);
  const slotSources = slotSeeds.map((seed) => qualifiers.at(seed)?.source);
  const bracket = addBracket(plan, "m", "main", "Main bracket");
  return repechage && qualifiers.length >= MIN_REPECHAGE_QUALIFIER_COUNT
    ? addRepechageRounds(plan, bracket, slotSources, targets)
    : addKnockoutRounds(plan, bracket, slotSources, 1);
}

function listPoolRankTiers(nonQualifiers: readonly PlanSeed[], firstPosition: number): Tier[] {
  const tiers: Tier[] = [];
  nonQualifiers.forEach(({ source, poolRank }, index) => {
    if (nonQualifiers[index - 1]?.poolRank === poolRank) tiers[tiers.length - 1].sources.push(source);
    else tiers.push({ id: `n${poolRank}x`, position: firstPosition + index, sources: [source] });
  });
  return tiers;
}

/** Replaces the lowest `tiers` by a consolation bracket. The first `mainTierCount` are those of the qualifiers. */
function addConsolation(
  plan: Plan,
  tiers: Tier[],
  mainTierCount: number,
  { placement }: FinalOptions
): Tier[] {
  // The loser of the final is 2nd, and with placement matches the semi-final losers contest 3rd place.
  const bestEntrantPosition = placement === "none" ? THIRD_POSITION : THIRD_POSITION + 1;
  const takesFirstRoundLosers = !plan.repechage && tiers[mainTierCount - 1].position >= bestEntrantPosition;
  const firstTierIndex = takesFirstRoundLosers ? mainTierCount - 1 : mainTierCount;
  const sources = tiers.slice(firstTierIndex).flatMap((tier) => tier.sources);
  if (sources.length < 2) return tiers;
  const entrantTier = { id: "c", position: tiers[firstTierIndex].position, sources };
  return [
    ...tiers.slice(0, firstTierIndex),
    ...addTierBracket(plan, entrantTier, "consolation", "Consolation")
  ];
}

function addPlacement(plan: Plan, tier: Tier): Tier[] {
  if (tier.sources.length < 2) return [tier];
  const title = formatPlacement(tier.position, tier.sources.length);
  return addTierBracket(plan, tier, "placement", title).flatMap((nestedTier) =>
    addPlacement(plan, nestedTier)
  );
}

function isSemiFinalTier({ position, sources }: Tier): boolean {
  return (
    position === THIRD_POSITION && sources.every((source) => "node" in source && source.node.phase === "main")
  );
}

/** Adds every bracket of `formula` to `plan`, and sets its tiers. `seeds` holds all players, best first. */
export function addFinalPhase(
  plan: Plan,
  formula: Formula,
  seeds: readonly PlanSeed[],
  targets?: readonly RepechageTarget[]
): void {
  const options = formula.kind === "full" ? formula : QUICK_OPTIONS;
  const qualifiers = seeds.filter(({ poolRank }) => poolRank <= options.qualifiersPerPool);
  const mainTiers = addMainBracket(plan, qualifiers, options, targets);
  let tiers = [...mainTiers, ...listPoolRankTiers(seeds.slice(qualifiers.length), qualifiers.length + 1)];
  if (options.consolation) tiers = addConsolation(plan, tiers, mainTiers.length, options);
  plan.tiers = tiers.flatMap((tier) =>
    options.placement === "all" || (options.placement === "third" && isSemiFinalTier(tier))
      ? addPlacement(plan, tier)
      : tier
  );
  for (const { position, sources } of plan.tiers) {
    const text = `${sources.length > 1 ? "Joint " : ""}${formatOrdinal(position)}`;
    for (const source of sources) setExit(source, { text });
  }
}
