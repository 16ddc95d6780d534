import type { TreeSection } from "../types";

/** A page holds 8 slots of the first round, and the 4 rounds that reduce them to one. */
const MAX_SLOT_COUNT = 8;
const MAX_ROUND_COUNT = 4;

/** The subtree whose first round starts at slot `partIndex * MAX_SLOT_COUNT`. */
function sliceRounds(rounds: TreeSection["rounds"], partIndex: number): TreeSection["rounds"] {
  return rounds.slice(0, MAX_ROUND_COUNT).map(({ name, slots }, roundIndex) => {
    const slotCount = MAX_SLOT_COUNT / 2 ** roundIndex;
    const startIndex = partIndex * slotCount;
    return {
      name,
      slots: slots
        .slice(startIndex, startIndex + slotCount)
        .map(({ nextSlotIndex, ...slot }) =>
          nextSlotIndex === undefined || slotCount === 1
            ? slot
            : { ...slot, nextSlotIndex: nextSlotIndex - startIndex / 2 }
        )
    };
  });
}

function splitRounds(rounds: TreeSection["rounds"]): TreeSection["rounds"][] {
  const partCount = Math.ceil(rounds[0].slots.length / MAX_SLOT_COUNT);
  if (partCount === 1) return [rounds];
  const parts = Array.from({ length: partCount }, (_, partIndex) => sliceRounds(rounds, partIndex));
  // The remainder repeats the last round of the parts, which shows where each part continues.
  return rounds.length > MAX_ROUND_COUNT
    ? [...parts, ...splitRounds(rounds.slice(MAX_ROUND_COUNT - 1))]
    : parts;
}

/** Divides `tree` into trees that each fit a page. Each round must have half the slots of the one before. */
export function splitTree(tree: TreeSection): TreeSection[] {
  const parts = splitRounds(tree.rounds);
  if (parts.length === 1) return [tree];
  return parts.map((rounds, index) => ({
    ...tree,
    title: `${tree.title} · part ${index + 1} of ${parts.length}`,
    rounds
  }));
}
