import { MAX_PLAYER_COUNT } from "../../common";
import type { MatchResult } from "../../score";
import { getWinnerSide, swapOutcomeSides } from "../outcomes";
import type { MatchNode, Plan, Source } from "../plan/types";
import type { StoredResult, Tournament } from "../types";
import { findStoredResult, indexResults } from "./resultIndex";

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

function createDoneState(
  node: MatchNode,
  result: StoredResult,
  storedResult: StoredResult | undefined,
  { seedIndexes }: Plan
): MatchState {
  const { entrantIndexA, entrantIndexB, outcome } = result;
  const betterSeedSide = seedIndexes[entrantIndexA] < seedIndexes[entrantIndexB] ? "A" : "B";
  const winnerSide = getWinnerSide(outcome) ?? (node.phase === "pool" ? undefined : betterSeedSide);
  const winnerIndex = winnerSide && (winnerSide === "A" ? entrantIndexA : entrantIndexB);
  const loserIndex = winnerSide && (winnerSide === "A" ? entrantIndexB : entrantIndexA);
  return {
    node,
    entrantIndexA,
    entrantIndexB,
    status: "done",
    result,
    storedResult,
    winnerIndex,
    loserIndex
  };
}

interface ResolveOptions {
  /** The states of an earlier resolution. Each is reused when its node, players and result are unchanged. */
  baseStates?: readonly MatchState[];
  /** Decides the matches that have no result. */
  projectOutcome?: (pairing: Pairing) => MatchResult;
}

/** Folds the results of `tournament` through `plan`. */
export function resolvePlan(
  tournament: Tournament,
  plan: Plan,
  { baseStates = [], projectOutcome }: ResolveOptions = {}
): ResolvedPlan {
  const resultIndex = indexResults(tournament);
  const isGateOpen = tournament.repechageTargets !== undefined;
  const states: MatchState[] = [];

  for (const node of plan.nodes) {
    const entrantIndexA = resolveSource(states, node.sourceA);
    const entrantIndexB = resolveSource(states, node.sourceB);
    const isPaired =
      entrantIndexA !== undefined && entrantIndexB !== undefined && (isGateOpen || !node.isGated);
    const storedResult = isPaired
      ? findStoredResult(resultIndex, node, entrantIndexA, entrantIndexB)
      : undefined;
    const base: MatchState | undefined = baseStates[node.index];
    if (
      base?.node === node &&
      base.storedResult === storedResult &&
      base.entrantIndexA === entrantIndexA &&
      base.entrantIndexB === entrantIndexB
    ) {
      states.push(base);
    } else if (isPaired) {
      const state = { node, entrantIndexA, entrantIndexB, status: "ready" } as const;
      const result = storedResult
        ? alignResult(storedResult, state)
        : projectOutcome && createResult(state, projectOutcome(state));
      states.push(result ? createDoneState(node, result, storedResult, plan) : state);
    } else {
      states.push({ node, entrantIndexA, entrantIndexB, status: "pending" });
    }
  }
  return { plan, states };
}
