import type { TreeSection } from "../types";

type Rounds = TreeSection["rounds"];

/** A page holds 8 slots of the first round, and the 4 rounds that reduce them to one. */
const MAX_SLOT_COUNT = 8;
const MAX_ROUND_COUNT = 4;

function sliceRounds(rounds: Rounds, partIndex: number, partCount: number): Rounds {
  return rounds.slice(0, MAX_ROUND_COUNT).map(({ name, slots }) => {
    const slotCount = Math.ceil(slots.length / partCount);
    return { name, slots: slots.slice(partIndex * slotCount, (partIndex + 1) * slotCount) };
  });
}

function splitRounds(rounds: Rounds): Rounds[] {
  const partCount = Math.ceil(rounds[0].slots.length / MAX_SLOT_COUNT);
  const parts = Array.from({ length: partCount }, (_, partIndex) =>
    sliceRounds(rounds, partIndex, partCount).filter(({ slots }) => slots.length > 0)
  );
  if (rounds.length <= MAX_ROUND_COUNT) return parts;
  // The remainder repeats the last round of the parts, which shows where each part continues.
  return [...parts, ...splitRounds(rounds.slice(MAX_ROUND_COUNT - 1))];
}

/** Divides `tree` into trees that each fit a page. */
export function splitTree(tree: TreeSection): TreeSection[] {
  return splitRounds(tree.rounds).map((rounds, index, { length }) => ({
    ...tree,
    title: length > 1 ? `${tree.title} · part ${index + 1} of ${length}` : tree.title,
    rounds
  }));
}
