import { MAX_PLAYER_COUNT } from "../../common";
import type { MatchResult } from "../../score";
import { getWinnerSide, swapOutcomeSides } from "../outcomes";
import type { MatchNode, Plan, Source } from "../plan/types";
import type { StoredResult, Tournament } from "../types";

export interface Pairing {
  node: MatchNode;
  entrantIndexA: number;
  entrantIndexB: number;
}

interface Resolution {
  /** The result in the coordinates and sides of `node`. */
  result?: StoredResult;
  /** The item of `Tournament.results` that `result` comes from. Absent for a projected result. */
  storedResult?: StoredResult;
  winnerIndex?: number;
  loserIndex?: number;
}

/** A node with its players and its result. */
export type MatchState = Resolution &
  (({ status: "pending"; node: MatchNode } & Partial<Pairing>) | ({ status: "ready" | "done" } & Pairing));

/** A plan with one state per node, by node index. */
export interface ResolvedPlan {
  plan: Plan;
  states: MatchState[];
}

/** The entrant index of `source`, or undefined while it is undecided. */
export function resolveSource(states: readonly MatchState[], source: Source): number | undefined {
  if (source.kind === "entrant") return source.entrantIndex;
  if (source.kind === "undecided") return undefined;
  const state = states[source.node.index];
  return source.kind === "winner" ? state.winnerIndex : state.loserIndex;
}

/** The same number for both orders of a pair. */
export function getPairKey(entrantIndexA: number, entrantIndexB: number): number {
  return Math.min(entrantIndexA, entrantIndexB) * MAX_PLAYER_COUNT + Math.max(entrantIndexA, entrantIndexB);
}

/** Buckets `results` by the higher entrant index of their pair. */
function indexResults({ entrants, results }: Tournament): StoredResult[][] {
  const buckets = entrants.map((): StoredResult[] => []);
  for (const result of results) buckets[Math.max(result.entrantIndexA, result.entrantIndexB)].push(result);
  return buckets;
}

/** A result belongs to the match in which its two players meet at its stage, whatever the slot or side. */
function findStoredResult(
  buckets: readonly StoredResult[][],
  { node, entrantIndexA, entrantIndexB }: Pairing
): StoredResult | undefined {
  for (const result of buckets[Math.max(entrantIndexA, entrantIndexB)]) {
    const isSamePair = result.entrantIndexA + result.entrantIndexB === entrantIndexA + entrantIndexB;
    if (isSamePair && (result.matchId === node.id || result.matchId.startsWith(node.stagePrefix)))
      return result;
  }
  return undefined;
}

export function createResult(
  { node, entrantIndexA, entrantIndexB }: Pairing,
  outcome: MatchResult,
  isAbsence = false
): StoredResult {
  return { matchId: node.id, entrantIndexA, entrantIndexB, outcome, isAbsence };
}

function alignResult(result: StoredResult, pairing: Pairing): StoredResult {
  const hasSameSides = result.entrantIndexA === pairing.entrantIndexA;
  if (hasSameSides && result.matchId === pairing.node.id) return result;
  return createResult(
    pairing,
    hasSameSides ? result.outcome : swapOutcomeSides(result.outcome),
    result.isAbsence
  );
}

function completeState(state: MatchState, result: StoredResult, { seedIndexes }: Plan): void {
  const { entrantIndexA, entrantIndexB, outcome } = result;
  const winnerSide = getWinnerSide(outcome);
  state.status = "done";
  state.result = result;
  if (!winnerSide && state.node.phase === "pool") return;
  const isWinnerA = winnerSide ? winnerSide === "A" : seedIndexes[entrantIndexA] < seedIndexes[entrantIndexB];
  state.winnerIndex = isWinnerA ? entrantIndexA : entrantIndexB;
  state.loserIndex = isWinnerA ? entrantIndexB : entrantIndexA;
}

/** Folds the results of `tournament` through `plan`. `projectOutcome` decides the matches that have none. */
export function resolvePlan(
  tournament: Tournament,
  plan: Plan,
  projectOutcome?: (pairing: Pairing) => MatchResult
): ResolvedPlan {
  const buckets = indexResults(tournament);
  const isGateClosed = !tournament.repechageTargets;
  const states: MatchState[] = [];

  for (const node of plan.nodes) {
    const entrantIndexA = resolveSource(states, node.sourceA);
    const entrantIndexB = resolveSource(states, node.sourceB);
    const isPending =
      entrantIndexA === undefined || entrantIndexB === undefined || (node.isGated && isGateClosed);
    // Every state has every field, so that the loops over states see one object shape.
    const state = {
      node,
      entrantIndexA,
      entrantIndexB,
      status: isPending ? "pending" : "ready",
      result: undefined,
      storedResult: undefined,
      winnerIndex: undefined,
      loserIndex: undefined
    } as MatchState;
    states.push(state);
    if (state.status === "pending") continue;
    state.storedResult = findStoredResult(buckets, state);
    if (state.storedResult) completeState(state, alignResult(state.storedResult, state), plan);
    else if (projectOutcome) completeState(state, createResult(state, projectOutcome(state)), plan);
  }
  return { plan, states };
}
