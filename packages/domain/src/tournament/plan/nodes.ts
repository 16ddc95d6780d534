import type { Exit, MatchNode, Plan, Source } from "./types";

export function createEmptyPlan(): Plan {
  return { nodes: [], nodesById: new Map(), poolNodes: [], brackets: [], tiers: [], seedIndexes: [] };
}

export function setExit(source: Source, exit: Exit): void {
  if ("node" in source) source.node.exits[source.kind] = exit;
}

/** Appends `node` to `plan`, and makes it the exit of the matches that feed it. */
export function addNode(plan: Plan, node: MatchNode): MatchNode {
  plan.nodes.push(node);
  plan.nodesById.set(node.id, node);
  setExit(node.sourceA, { text: node.names.destination, matchId: node.id, side: "A" });
  setExit(node.sourceB, { text: node.names.destination, matchId: node.id, side: "B" });
  return node;
}
