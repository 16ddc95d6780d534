import { isPlayed } from "../outcomes";
import type { MatchNode } from "../plan/types";
import type { MatchState, ResolvedPlan } from "./resolvePlan";

export function findPlayedKnockoutState({ states }: ResolvedPlan): MatchState | undefined {
  return states.find(({ node, result }) => node.phase !== "pool" && isPlayed(result));
}

/** The matches that a played match depends on, directly or through other matches. */
export function getPlayedDependencies(resolvedPlan: ResolvedPlan): Set<MatchNode> {
  const { plan, states } = resolvedPlan;
  const dependencies = new Set(findPlayedKnockoutState(resolvedPlan) ? plan.poolNodes.flat() : []);
  for (const { node, result } of [...states].reverse()) {
    if (!isPlayed(result) && !dependencies.has(node)) continue;
    if ("node" in node.sourceA) dependencies.add(node.sourceA.node);
    if ("node" in node.sourceB) dependencies.add(node.sourceB.node);
    if (node.isGated) plan.repechage?.nodes.forEach((gateNode) => dependencies.add(gateNode));
  }
  return dependencies;
}
