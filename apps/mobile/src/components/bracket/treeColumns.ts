import type { BracketSide, BracketSlot, BracketView } from "@classcourt/domain";

/** The vertical part of a connector, by the cell's index among the cells that share its next cell. */
type Branch = "only" | "first" | "middle" | "last";

export interface TreeCell {
  key: string;
  /** A match or a bye, or the player who crosses the repechage column without a match. */
  content: BracketSlot | BracketSide;
  /** The cells of the previous column that are drawn beside this one. */
  feeders: TreeCell[];
  /** Absent when the cell leads to no cell of the next column. */
  branch?: Branch;
}

export interface TreeColumn {
  name: string;
  cells: TreeCell[];
}

interface DraftCell extends Pick<TreeCell, "content"> {
  nextIndex?: number;
  /** True for a repechage match in the main tree, whose winner has no fixed slot. */
  isDetached?: boolean;
}

interface DraftColumn {
  name: string;
  cells: DraftCell[];
}

function getBranch(index: number, count: number): Branch {
  if (index === 0) return count === 1 ? "only" : "first";
  return index === count - 1 ? "last" : "middle";
}

/**
 * Inserts the repechage after round 1. A play-in lies on the path of the player who holds its slot, and a
 * repechage match lies next to the round-1 match of its first player.
 */
function insertRepechage(columns: DraftColumn[], main: BracketView, repechage: BracketView): DraftColumn[] {
  const [firstRound, secondRound] = main.rounds;
  const [repechageRound, playInRound] = repechage.rounds;
  const getFirstFeederIndex = ({ match }: BracketSlot): number =>
    firstRound.slots.findIndex((slot) => match && slot.match?.loserNextMatchId === match.id);

  const cells = secondRound.slots.flatMap(({ match, sides }, nextIndex): DraftCell[] => {
    const [upperCell, lowerCell] = (["A", "B"] as const).map((side, sideIndex) => ({
      nextIndex,
      content:
        playInRound.slots.find(
          (slot) => slot.match?.nextMatchId === match?.id && slot.match?.nextSlot === side
        ) ?? sides[sideIndex]
    }));
    const detachedCells = repechageRound.slots
      .filter((slot) => Math.floor(getFirstFeederIndex(slot) / 2) === nextIndex)
      .map((content) => ({ content, nextIndex, isDetached: true }));
    return [upperCell, ...detachedCells, lowerCell];
  });
  const pathIndexes = cells.flatMap(({ isDetached }, index) => (isDetached ? [] : index));
  return [
    {
      name: firstRound.name,
      cells: firstRound.slots.map((content, index) => ({ content, nextIndex: pathIndexes[index] }))
    },
    { name: repechage.title, cells },
    ...columns.slice(1)
  ];
}

/** The columns of the tree of `view`. `repechage` is given for the main bracket only. */
export function listTreeColumns(view: BracketView, repechage?: BracketView): TreeColumn[] {
  const roundColumns = view.rounds.map(({ name, slots }) => ({
    name,
    cells: slots.map((content) => ({ content, nextIndex: content.nextSlotIndex }))
  }));
  const drafts: DraftColumn[] = repechage ? insertRepechage(roundColumns, view, repechage) : roundColumns;
  const columns = drafts.map(({ name, cells }, columnIndex) => ({
    name,
    cells: cells.map(({ content }, index): TreeCell => ({
      key: `${columnIndex}-${index}`,
      content,
      feeders: []
    }))
  }));
  drafts.forEach(({ cells }, columnIndex) =>
    cells.forEach(({ nextIndex }, index) => {
      if (nextIndex !== undefined)
        columns[columnIndex + 1].cells[nextIndex].feeders.push(columns[columnIndex].cells[index]);
    })
  );
  for (const { feeders } of columns.flatMap(({ cells }) => cells))
    feeders.forEach((feeder, index) => (feeder.branch = getBranch(index, feeders.length)));
  return columns;
}

/** The subtrees that together hold every cell of `visibleColumns` once. Cells without a connector come last. */
export function listTreeRoots(visibleColumns: readonly TreeColumn[]): { cell: TreeCell; depth: number }[] {
  const roots = visibleColumns.flatMap(({ cells }, depth) =>
    cells
      .filter(({ branch }) => !branch || depth === visibleColumns.length - 1)
      .map((cell) => ({ cell, depth }))
  );
  const isIsolated = ({ branch, feeders }: TreeCell): boolean => !branch && feeders.length === 0;
  return [...roots.filter(({ cell }) => !isIsolated(cell)), ...roots.filter(({ cell }) => isIsolated(cell))];
}

export function countReadyMatches(columns: readonly TreeColumn[]): number {
  return columns
    .flatMap(({ cells }) => cells)
    .filter(({ content }) => "sides" in content && content.match?.status === "ready").length;
}

/** The first column with a match that is not done, or else the last column. */
export function getCurrentColumnIndex(columns: readonly TreeColumn[]): number {
  const index = columns.findIndex(({ cells }) =>
    cells.some(({ content }) => "sides" in content && content.match && content.match.status !== "done")
  );
  return index < 0 ? columns.length - 1 : index;
}
