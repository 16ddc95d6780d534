import { getSlotSeeds } from "./bracketSlots";
import { addNode } from "./nodes";
import { getKnockoutNames, type RoundNames } from "./roundNames";
import type { KnockoutPhase, Plan, PlanBracket, PlanSlot, SlotSource, Source, Tier } from "./types";

interface RoundOutputs {
  /** One per slot: the winner of its match, or the player who has a bye. */
  winners: Source[];
  /** One per match, in bracket order. */
  losers: Source[];
}

export function addBracket(plan: Plan, id: string, phase: KnockoutPhase, title: string): PlanBracket {
  const bracket = { id, phase, title, rounds: [] };
  plan.brackets.push(bracket);
  return bracket;
}

/** Appends a round that pairs consecutive `sources`. A pair has at most one bye. */
export function addRound(
  plan: Plan,
  bracket: PlanBracket,
  sources: readonly SlotSource[],
  { name, getMatchNames }: RoundNames,
  isGated = false
): RoundOutputs {
  const round = bracket.rounds.length + 1;
  const stagePrefix = `${bracket.id}-${round}-`;
  const matchCount = sources.filter(Boolean).length - sources.length / 2;
  const slots: PlanSlot[] = [];
  const losers: Source[] = [];

  for (let slot = 0; slot < sources.length / 2; slot++) {
    const sourceA = sources[2 * slot];
    const sourceB = sources[2 * slot + 1];
    if (!sourceA || !sourceB) {
      slots.push({ sources: [sourceA, sourceB], output: (sourceA ?? sourceB) as Source });
      continue;
    }
    const node = addNode(plan, {
      index: plan.nodes.length,
      id: stagePrefix + slot,
      stagePrefix,
      phase: bracket.phase,
      poolId: undefined,
      bracketId: bracket.id,
      round,
      slot,
      names: getMatchNames(matchCount > 1 ? ` ${losers.length + 1}` : ""),
      sourceA,
      sourceB,
      isGated,
      exits: {}
    });
    slots.push({ sources: [sourceA, sourceB], node, output: { kind: "winner", node } });
    losers.push({ kind: "loser", node });
  }
  bracket.rounds.push({ name, slots });
  return { winners: slots.map(({ output }) => output), losers };
}

/**
 * Appends rounds to `bracket` until one of `slotSources` is left, who takes `firstPosition`. Returns the
 * tiers, best first: that winner, then the losers of each round from the last to the first.
 */
export function addKnockoutRounds(
  plan: Plan,
  bracket: PlanBracket,
  slotSources: readonly SlotSource[],
  firstPosition: number,
  isGated = false
): Tier[] {
  const sources = slotSources.filter((source) => source !== undefined);
  if (sources.length < 2) return [{ id: `${bracket.id}w`, position: firstPosition, sources }];
  const names = getKnockoutNames(bracket.phase, slotSources.length, firstPosition, sources.length);
  const { winners, losers } = addRound(plan, bracket, slotSources, names, isGated);
  const loserTier = {
    // A bracket has at most 9 rounds, so one digit per level keeps the ids of nested brackets unique.
    id: `${bracket.id}${bracket.rounds.length}`,
    position: firstPosition + winners.length,
    sources: losers
  };
  return [...addKnockoutRounds(plan, bracket, winners, firstPosition), loserTier];
}

/** Adds the bracket in which the players of `tier`, seeded in their order, play for its positions. */
export function addTierBracket(plan: Plan, tier: Tier, phase: KnockoutPhase, title: string): Tier[] {
  const slotSources = getSlotSeeds(tier.sources.length).map((seed) => tier.sources.at(seed));
  return addKnockoutRounds(
    plan,
    addBracket(plan, tier.id, phase, title),
    slotSources,
    tier.position,
    tier.isGated
  );
}
