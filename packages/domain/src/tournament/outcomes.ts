import { getOppositeSide, type MatchResult, type Score, type Side } from "../score";
import type { StoredResult } from "./types";

/** Undefined for a double forfeit. */
export function getWinnerSide(outcome: MatchResult): Side | undefined {
  if (!("forfeit" in outcome)) return outcome.scoreA > outcome.scoreB ? "A" : "B";
  return outcome.forfeit === "both" ? undefined : getOppositeSide(outcome.forfeit);
}

export function swapScoreSides({ scoreA, scoreB }: Score): Score {
  return { scoreA: scoreB, scoreB: scoreA };
}

export function swapOutcomeSides(outcome: MatchResult): MatchResult {
  return "forfeit" in outcome ? { forfeit: getWinnerSide(outcome) ?? "both" } : swapScoreSides(outcome);
}

/** The forfeit of the sides that are absent, or undefined when both are present. */
export function createAbsenceOutcome(isAbsentA: boolean, isAbsentB: boolean): MatchResult | undefined {
  if (isAbsentA) return { forfeit: isAbsentB ? "both" : "A" };
  return isAbsentB ? { forfeit: "B" } : undefined;
}

/** True for a result that the teacher entered. */
export function isPlayed(result: StoredResult | undefined): boolean {
  return result !== undefined && !result.isAbsence;
}

/** The entrants whose withdrawal caused `result`. Empty for a played match. */
export function listAbsentEntrantIndexes({
  entrantIndexA,
  entrantIndexB,
  outcome,
  isAbsence
}: StoredResult): number[] {
  if (!isAbsence || !("forfeit" in outcome)) return [];
  return { A: [entrantIndexA], B: [entrantIndexB], both: [entrantIndexA, entrantIndexB] }[outcome.forfeit];
}
