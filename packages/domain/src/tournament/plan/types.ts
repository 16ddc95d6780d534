import type { Side } from "../../score";
import type { Match, MatchPhase } from "../types";

export type KnockoutPhase = Exclude<MatchPhase, "pool">;

/** Where one side of a match, or one member of a tier, comes from. */
export type Source =
  | { kind: "entrant"; entrantIndex: number }
  | { kind: "winner" | "loser"; node: MatchNode }
  | { kind: "undecided"; placeholder: string };

/** Undefined is a bye. */
export type SlotSource = Source | undefined;

/** Where the winner or the loser of a match goes. `matchId` is absent for a final position. */
export interface Exit {
  text: string;
  matchId?: string;
  side?: Side;
}

export interface MatchNames extends Pick<Match, "label" | "shortLabel"> {
  /** The match as the target of an exit: "3rd-place match". */
  destination: string;
  /** The match as the object of a sentence: "a quarter-final", "the 3rd-place match". */
  description: string;
}

/** A match without its players and its result. */
export interface MatchNode extends Pick<Match, "id" | "phase" | "poolId" | "bracketId" | "round" | "slot"> {
  /** The index in `Plan.nodes`. */
  index: number;
  /** The start of `id`, shared by the matches of one pool or of one round of one bracket. */
  stagePrefix: string;
  names: MatchNames;
  sourceA: Source;
  sourceB: Source;
  /** True when the match waits for the repechage targets. */
  isGated: boolean;
  exits: { winner?: Exit; loser?: Exit };
}

export interface PlanSlot {
  sources: [SlotSource, SlotSource];
  /** Absent for a bye. */
  node?: MatchNode;
  /** The player who goes on. */
  output: Source;
}

export interface PlanBracket {
  id: string;
  phase: KnockoutPhase;
  title: string;
  rounds: { name: string; slots: PlanSlot[] }[];
}

/** The players eliminated at one stage. They share `position` unless a placement bracket separates them. */
export interface Tier {
  /** The id of that placement bracket. */
  id: string;
  position: number;
  sources: Source[];
  /** True when the repechage targets decide who is in the tier. */
  isGated?: boolean;
}

/** What the choice of the repechage targets reads. */
export interface RepechageGate {
  /** The matches of round 1 of the main bracket and of the repechage. */
  nodes: MatchNode[];
  /** The outputs of main round 1, by slot. */
  holders: Source[];
  /** The outputs of repechage round 1, by slot. The exempt player is a `loser` source. */
  challengers: Source[];
}

/** The match graph of a tournament. It is independent of the results. */
export interface Plan {
  /** Each node follows the nodes that it depends on. */
  nodes: MatchNode[];
  nodesById: Map<string, MatchNode>;
  /** By pool index. */
  poolNodes: MatchNode[][];
  brackets: PlanBracket[];
  /** The tiers that no match separates, best position first. Empty for a round robin. */
  tiers: Tier[];
  repechage?: RepechageGate;
  /** The 0-based seed by entrant index. Empty until the final phase is generated. */
  seedIndexes: number[];
}
