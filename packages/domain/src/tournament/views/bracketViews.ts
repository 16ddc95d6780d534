import { memoizeByIdentity } from "../../common";
import { formatPlaceholder } from "../derive/createMatch";
import { deriveTournament } from "../derive/deriveTournament";
import { listMatches } from "../derive/listMatches";
import { resolveSource } from "../derive/resolvePlan";
import type { KnockoutPhase, PlanSlot, SlotSource } from "../plan/types";
import type { Match, Tournament } from "../types";

/** `seed` is the player's 1-based rank in the seed order of the whole tournament. */
export type BracketSide =
  | { kind: "player"; playerId: string; seed: number }
  | { kind: "placeholder"; text: string }
  | { kind: "bye" };

export interface BracketSlot {
  sides: [BracketSide, BracketSide];
  /** Absent when one side is a bye. */
  match?: Match;
  /** The slot of the next round that this one feeds. Absent when there is no connector to draw. */
  nextSlotIndex?: number;
}

interface BracketRound {
  /** "Quarter-finals", "Play-in", "5th–8th". */
  name: string;
  slots: BracketSlot[];
}

export interface BracketView {
  /** The `bracketId` of its matches. */
  id: string;
  phase: KnockoutPhase;
  /** "Main bracket", "Repechage", "Consolation", or what a placement group decides: "5th–8th", "7th place". */
  title: string;
  /** Each round has half the slots of the one before, except in the repechage. */
  rounds: BracketRound[];
}

function createSide(tournament: Tournament, source: SlotSource): BracketSide {
  if (!source) return { kind: "bye" };
  const { plan, states } = deriveTournament(tournament);
  const entrantIndex = resolveSource(states, source);
  if (entrantIndex === undefined) return { kind: "placeholder", text: formatPlaceholder(source) ?? "" };
  return {
    kind: "player",
    playerId: tournament.entrants[entrantIndex].playerId,
    seed: plan.seedIndexes[entrantIndex] + 1
  };
}

/**
 * The main bracket, the repechage, the consolation, then the placement groups from the best position down.
 * During the pools they are a preview: their sides are placeholders, and `listMatches` omits their matches.
 */
export const listBracketViews = memoizeByIdentity((tournament: Tournament): BracketView[] => {
  const { plan, matches } = deriveTournament(tournament);
  const generatedMatches = new Map(listMatches(tournament).map((match) => [match.id, match]));

  function createSlot({ sources, node, output }: PlanSlot, nextSlots: readonly PlanSlot[] = []): BracketSlot {
    const nextSlotIndex = nextSlots.findIndex((nextSlot) => nextSlot.sources.includes(output));
    return {
      sides: [createSide(tournament, sources[0]), createSide(tournament, sources[1])],
      match: node && (generatedMatches.get(node.id) ?? matches[node.index]),
      nextSlotIndex: nextSlotIndex < 0 ? undefined : nextSlotIndex
    };
  }

  return plan.brackets
    .filter(({ rounds }) => rounds.length > 0)
    .map(({ rounds, ...bracket }) => ({
      ...bracket,
      rounds: rounds.map(({ name, slots }, roundIndex) => ({
        name,
        slots: slots.map((slot) => createSlot(slot, rounds.at(roundIndex + 1)?.slots))
      }))
    }));
});
