import type { StoredResult, Tournament } from "../tournament/types";
import type { CourtPlan } from "./schema";

/** The whole id of a pool match, or the slot that ends the id of any other. */
const SLOT_PATTERN = /^p.*|\d+$/;

/** Identifies a match by its stage and its players. Unlike the match id, it survives a change of slot. */
export function getMatchKey({ matchId, entrantIndexA, entrantIndexB }: StoredResult): string {
  const stage = matchId.replace(SLOT_PATTERN, "");
  return `${stage}${Math.min(entrantIndexA, entrantIndexB)}-${Math.max(entrantIndexA, entrantIndexB)}`;
}

/** By referee id. A forfeit is no duty. */
export function countDuties(
  results: readonly StoredResult[],
  refereeIdsByMatchKey: Readonly<Record<string, string>>
): Record<string, number> {
  const dutyCounts: Record<string, number> = {};
  for (const result of results) {
    const refereeId = refereeIdsByMatchKey[getMatchKey(result)];
    if (refereeId && "scoreA" in result.outcome) dutyCounts[refereeId] = (dutyCounts[refereeId] ?? 0) + 1;
  }
  return dutyCounts;
}

/** Records the referee of each assignment that now has a result, and counts the duties. */
export function recordDuties({
  courtPlan,
  results
}: Tournament): Pick<CourtPlan, "refereeIdsByMatchKey" | "dutyCounts"> {
  if (!courtPlan.hasReferees && !courtPlan.refereeIdsByMatchKey) return {};
  const assignmentsByMatchId = new Map(courtPlan.assignments.map((entry) => [entry.matchId, entry]));
  const refereeIdsByMatchKey = { ...courtPlan.refereeIdsByMatchKey };
  for (const result of results) {
    const assignment = assignmentsByMatchId.get(result.matchId);
    if (assignment?.refereeId) refereeIdsByMatchKey[getMatchKey(result)] = assignment.refereeId;
    else if (assignment) delete refereeIdsByMatchKey[getMatchKey(result)];
  }
  return { refereeIdsByMatchKey, dutyCounts: countDuties(results, refereeIdsByMatchKey) };
}
