import type { CourtAssignment } from "../../courts/schema";
import type { Score } from "../../score";
import { findMatchState } from "../derive/deriveTournament";
import { getPairKey, type MatchState, type Pairing, type ResolvedPlan } from "../derive/resolvePlan";
import { swapScoreSides } from "../outcomes";

function isSameMatch(
  state: MatchState | undefined,
  { node, entrantIndexA, entrantIndexB }: Pairing
): boolean {
  return (
    state?.node.stagePrefix === node.stagePrefix &&
    state.status !== "pending" &&
    getPairKey(state.entrantIndexA, state.entrantIndexB) === getPairKey(entrantIndexA, entrantIndexB)
  );
}

/** The match of `target` in which the two players of `state` meet at the same stage. */
export function findSameMatch(target: ResolvedPlan, state: MatchState | undefined): MatchState | undefined {
  if (!state || state.status === "pending") return undefined;
  const sameSlotState = findMatchState(target, state.node.id);
  return isSameMatch(sameSlotState, state)
    ? sameSlotState
    : target.states.find((other) => isSameMatch(other, state));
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
