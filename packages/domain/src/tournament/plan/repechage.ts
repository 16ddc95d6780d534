import type { RepechageTarget } from "../types";
import { addBracket, addKnockoutRounds, addRound } from "./knockout";
import { setExit } from "./nodes";
import { getKnockoutNames, PLAY_IN_NAMES, REPECHAGE_NAMES } from "./roundNames";
import type { Plan, PlanBracket, RepechageGate, SlotSource, Source, Tier } from "./types";

interface PlayInRound {
  /** Holder and challenger of each target. A vacant slot has a bye for its holder. */
  slotSources: SlotSource[];
  /** The repechage winners who do not go on. */
  eliminatedWinners: Source[];
}

/** The better half of `winnerCount` repechage winners, rounded up and never fewer than two. */
export function countAdvancingWinners(winnerCount: number): number {
  return Math.min(winnerCount, Math.max(2, Math.ceil(winnerCount / 2)));
}

function pairTargets(
  { holders, challengers }: RepechageGate,
  targets: readonly RepechageTarget[]
): PlayInRound {
  return {
    slotSources: targets.flatMap(({ challengerIndex, holderIndex, isVacant }) => [
      isVacant ? undefined : holders[holderIndex],
      challengers[challengerIndex]
    ]),
    eliminatedWinners: challengers.filter(
      (_, index) => !targets.some(({ challengerIndex }) => challengerIndex === index)
    )
  };
}

/** The play-ins that there will be if no round-1 match ends in a double forfeit. */
function pairUnknownTargets({ challengers }: RepechageGate): PlayInRound {
  const holder: Source = { kind: "undecided", placeholder: "A low seed of round 2" };
  const unknownWinner: Source = { kind: "undecided", placeholder: "A repechage winner" };
  const winners = challengers.filter(({ kind }) => kind === "winner");
  const rankedWinners = winners.length > 1 ? winners.map(() => unknownWinner) : winners;
  const advancingCount = countAdvancingWinners(winners.length);
  const advancing = [
    ...rankedWinners.slice(0, advancingCount),
    ...challengers.filter(({ kind }) => kind === "loser")
  ];
  return {
    slotSources: advancing.flatMap((challenger) => [holder, challenger]),
    eliminatedWinners: rankedWinners.slice(advancingCount)
  };
}

/** Until the targets are known, every repechage match leads to the first play-in, which waits for all of them. */
function linkToFirstPlayIn({ challengers }: RepechageGate, bracket: PlanBracket): void {
  const winners = challengers.filter(({ kind }) => kind === "winner");
  const advancingCount = countAdvancingWinners(winners.length);
  const text = advancingCount < winners.length ? `Play-in, if among the best ${advancingCount}` : "Play-in";
  for (const winner of winners)
    setExit(winner, { text, matchId: bracket.rounds[1].slots[0].node?.id, side: "B" });
}

/** `addKnockoutRounds` for the main bracket, with the repechage between its rounds 1 and 2. */
export function addRepechageRounds(
  plan: Plan,
  mainBracket: PlanBracket,
  slotSources: readonly SlotSource[],
  targets: readonly RepechageTarget[] | undefined
): Tier[] {
  const firstNodeIndex = plan.nodes.length;
  const names = getKnockoutNames("main", slotSources.length, 1, slotSources.filter(Boolean).length);
  const { winners: holders, losers } = addRound(plan, mainBracket, slotSources, names);

  const bracket = addBracket(plan, "r", "repechage", "Repechage");
  const entrants = losers.length % 2 === 0 ? losers : [losers[0], undefined, ...losers.slice(1)];
  const repechage = addRound(plan, bracket, entrants, REPECHAGE_NAMES);
  const gate = { nodes: plan.nodes.slice(firstNodeIndex), holders, challengers: repechage.winners };
  plan.repechage = gate;

  const playInRound = targets ? pairTargets(gate, targets) : pairUnknownTargets(gate);
  const playIns = addRound(plan, bracket, playInRound.slotSources, PLAY_IN_NAMES, true);
  if (!targets) linkToFirstPlayIn(gate, bracket);

  const secondRoundSources = [...holders];
  const displacedHolders: Source[] = [];
  holders.forEach((holder, holderIndex) => {
    const targetIndex = targets?.findIndex((target) => target.holderIndex === holderIndex) ?? -1;
    if (targetIndex >= 0) secondRoundSources[holderIndex] = playIns.winners[targetIndex];
    if (targets?.[targetIndex]?.isVacant) displacedHolders.push(holder);
  });

  const playInTierSources = [...playIns.losers, ...playInRound.eliminatedWinners];
  const loserPosition = holders.length + playInTierSources.length + 1;
  return [
    ...addKnockoutRounds(plan, mainBracket, secondRoundSources, 1, true),
    { id: "r2", position: holders.length + 1, sources: playInTierSources, isGated: true },
    { id: "r1", position: loserPosition, sources: repechage.losers },
    { id: "d", position: loserPosition + repechage.losers.length, sources: displacedHolders, isGated: true }
  ];
}
