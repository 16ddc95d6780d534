import { formatCount } from "../../common";
import type { FullFormula } from "../../draw/schema";
import { MIN_REPECHAGE_QUALIFIER_COUNT } from "../plan/finalPhase";
import type { MatchPhase } from "../types";

/** For each option that is on but adds no match with these numbers: why, in the teacher's words. */
export type NoEffectReasons = Partial<Record<"repechage" | "consolation" | "placement", string>>;

export function listNoEffectReasons(
  { repechage, consolation, placement }: FullFormula,
  playerCount: number,
  qualifierCount: number,
  matchCounts: Record<MatchPhase, number>
): NoEffectReasons {
  const reasons: NoEffectReasons = {};
  const qualifierText = `only ${formatCount(qualifierCount, "player qualifies", "players qualify")}`;
  if (repechage && matchCounts.repechage === 0) {
    reasons.repechage = `A repechage needs ${MIN_REPECHAGE_QUALIFIER_COUNT} qualifiers, and ${qualifierText}`;
  }
  if (consolation && matchCounts.consolation === 0) {
    reasons.consolation =
      playerCount === qualifierCount
        ? "Everyone qualifies, which leaves too few players for a consolation"
        : "Only one player would be in the consolation";
  }
  if (placement === "all" && matchCounts.placement === 0) {
    reasons.placement = "The other matches already decide every position";
  }
  if (placement === "third" && matchCounts.placement === 0) {
    reasons.placement =
      matchCounts.repechage > 0
        ? "The repechage already decides third place"
        : `A third-place match needs two semi-finals, and ${qualifierText}`;
  }
  return reasons;
}
