import { formatCount, formatList, type FullFormula, type PoolComposition } from "@classcourt/domain";

export const SETUP_TITLES = { quick: "Quick tournament", full: "Full tournament" };

export const SEEDING_LABELS: Record<FullFormula["seeding"], string> = {
  snake: "Snake order",
  level: "By level",
  random: "Random"
};

export const PLACEMENT_LABELS: Record<FullFormula["placement"], string> = {
  none: "No placement",
  third: "Third place",
  all: "All places"
};

/** (4, 7) → "4–7"; (4, 4) → "4". */
export function formatRange(min: number, max: number): string {
  return min === max ? String(min) : `${min}–${max}`;
}

/** [4, 3, 3] → "1 pool of 4 and 2 pools of 3". */
export function describePoolSizes(poolSizes: readonly number[]): string {
  return formatList(
    [...new Set(poolSizes)].map(
      (size) => `${formatCount(poolSizes.filter((other) => other === size).length, "pool")} of ${size}`
    )
  );
}

/** "2F/2M · mean level 2.5". */
export function describeComposition({ genderCounts: { F, M, X }, meanLevel }: PoolComposition): string {
  return `${F}F/${M}M${X > 0 ? `/${X}X` : ""} · mean level ${meanLevel.toFixed(1)}`;
}

/** (6, "placement") → "6 placement matches". */
export function describePhaseMatches(matchCount: number, phaseName: string): string {
  if (matchCount === 0) return "No extra match";
  return formatCount(matchCount, `${phaseName} match`, `${phaseName} matches`);
}
