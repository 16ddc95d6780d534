import type { CourtAssignment } from "../../courts/schema";
import type { Score } from "../../score";
import { findMatchState } from "../derive/deriveTournament";
import { getPairKey, type MatchState, type ResolvedPlan } from "../derive/resolvePlan";
import { swapScoreSides } from "../outcomes";

/**
 * The match of `target` in which the two players of `state` meet at the same stage. Without a repechage they
 * meet once in the main bracket, so its round is ignored: a late arrival can add a round before theirs.
 */
export function findSameMatch(target: ResolvedPlan, state: MatchState | undefined): MatchState | undefined {
  if (!state || state.status === "pending") return undefined;
  const { id, phase, stagePrefix } = state.node;
  const pairKey = getPairKey(state.entrantIndexA, state.entrantIndexB);
  const ignoresRound = phase === "main" && !target.plan.repechage;
  const isSameMatch = (other: MatchState): boolean =>
    (ignoresRound ? other.node.phase === phase : other.node.stagePrefix === stagePrefix) &&
    other.status !== "pending" &&
    getPairKey(other.entrantIndexA, other.entrantIndexB) === pairKey;
  const sameSlotState = findMatchState(target, id);
  return sameSlotState && isSameMatch(sameSlotState) ? sameSlotState : target.states.find(isSameMatch);
}

/** Translates `liveScores` from the match ids and sides of `origin` to the ready matches of `target`. */
export function followLiveScores(
  liveScores: Record<string, Score>,
  origin: ResolvedPlan,
  target: ResolvedPlan
): Record<string, Score> {
  const followedScores: Record<string, Score> = {};
  for (const [matchId, score] of Object.entries(liveScores)) {
    const originState = findMatchState(origin, matchId);
    const state = findSameMatch(target, originState);
    if (state?.status !== "ready") continue;
    followedScores[state.node.id] =
      state.entrantIndexA === originState?.entrantIndexA ? score : swapScoreSides(score);
  }
  return followedScores;
}

/** Translates `assignments` likewise. A match that is now done keeps its own, so that its referee is credited. */
export function followAssignments(
  assignments: readonly CourtAssignment[],
  origin: ResolvedPlan,
  target: ResolvedPlan
): CourtAssignment[] {
  return assignments.flatMap((assignment) => {
    const state = findSameMatch(target, findMatchState(origin, assignment.matchId));
    return state ? { ...assignment, matchId: state.node.id } : [];
  });
}
