import type { Match, StoredResult, Tournament } from "../tournament/types";
import type { CourtPlan } from "./schema";

/** Identifies a match by its stage and its players. Unlike the match id, it survives a change of slot. */
function getMatchKey({ entrantIndexA, entrantIndexB }: StoredResult, match: Match | undefined): string {
  const stage = match?.bracketId ? `${match.bracketId}/${match.round}/` : "";
  return `${stage}${Math.min(entrantIndexA, entrantIndexB)}-${Math.max(entrantIndexA, entrantIndexB)}`;
}

/** Records the referee of each assignment that now has a result, and counts the duties. A forfeit is none. */
export function recordDuties(
  { courtPlan, results }: Tournament,
  matchesById: ReadonlyMap<string, Match>
): Pick<CourtPlan, "refereeIdsByMatchKey" | "dutyCounts"> {
  if (!courtPlan.hasReferees && !courtPlan.refereeIdsByMatchKey) return {};
  const assignmentsByMatchId = new Map(courtPlan.assignments.map((entry) => [entry.matchId, entry]));
  const refereeIdsByMatchKey = { ...courtPlan.refereeIdsByMatchKey };
  const dutyCounts: Record<string, number> = {};
  for (const result of results) {
    const matchKey = getMatchKey(result, matchesById.get(result.matchId));
    const assignment = assignmentsByMatchId.get(result.matchId);
    if (assignment?.refereeId) refereeIdsByMatchKey[matchKey] = assignment.refereeId;
    else if (assignment) delete refereeIdsByMatchKey[matchKey];
    const refereeId = refereeIdsByMatchKey[matchKey];
    if (refereeId && "scoreA" in result.outcome) dutyCounts[refereeId] = (dutyCounts[refereeId] ?? 0) + 1;
  }
  return { refereeIdsByMatchKey, dutyCounts };
}
