import { DomainError, throwIfError } from "../common";
import type { Player } from "../roster/schema";
import { getDrawOrder, sortByLevel } from "./drawOrder";
import { MIN_POOL_SIZE, type SplitCriterion } from "./schema";

/** Side 0 is the upper side of a split by level, and F in a split by gender. */
export type SplitSides = [Player[], Player[]];

function partitionByLevel(drawOrder: readonly Player[]): SplitSides {
  const middle = drawOrder.length / 2;
  const boundaries: number[] = [];
  for (let index = MIN_POOL_SIZE; index <= drawOrder.length - MIN_POOL_SIZE; index++) {
    if (drawOrder[index].level !== drawOrder[index - 1].level) boundaries.push(index);
  }
  boundaries.sort((first, second) => Math.abs(first - middle) - Math.abs(second - middle));
  const cutIndex = boundaries[0] ?? Math.ceil(middle);
  return [drawOrder.slice(0, cutIndex), drawOrder.slice(cutIndex)];
}

function partitionByGender(drawOrder: readonly Player[]): SplitSides {
  const [firstSide, secondSide, otherPlayers] = ["F", "M", "X"].map((gender) =>
    drawOrder.filter((player) => player.gender === gender)
  );
  for (const player of otherPlayers)
    (secondSide.length < firstSide.length ? secondSide : firstSide).push(player);
  return [sortByLevel(firstSide), sortByLevel(secondSide)];
}

/** `splitPlayers` without the size check, for a split that moves may still make valid. */
export function partitionDrawOrder(drawOrder: readonly Player[], criterion: SplitCriterion): SplitSides {
  return criterion === "level" ? partitionByLevel(drawOrder) : partitionByGender(drawOrder);
}

/** Returns the rule that `sides` break, or undefined when each can play a full tournament. */
export function findSplitError(sides: SplitSides, criterion: SplitCriterion): DomainError | undefined {
  const totalCount = sides[0].length + sides[1].length;
  const minimumCount = 2 * MIN_POOL_SIZE;
  if (totalCount < minimumCount) {
    return new DomainError(
      "tooFewPlayersToSplit",
      { playerCount: totalCount, minimumCount },
      `playerCount ${totalCount} is below the minimum ${minimumCount} of a split`
    );
  }
  const sideIndex = sides.findIndex((side) => side.length < MIN_POOL_SIZE);
  if (sideIndex < 0) return undefined;
  const playerCount = sides[sideIndex].length;
  return new DomainError(
    "splitSideTooSmall",
    { criterion, sideIndex, playerCount },
    `side ${sideIndex} of the split by ${criterion} has playerCount ${playerCount}, below ${MIN_POOL_SIZE}`
  );
}

/** Partitions the present players into two tournaments. Throws when a side would be too small for a pool. */
export function splitPlayers(
  players: readonly Player[],
  criterion: SplitCriterion,
  randomSeed = 0
): SplitSides {
  const sides = partitionDrawOrder(getDrawOrder(players, randomSeed), criterion);
  throwIfError(findSplitError(sides, criterion));
  return sides;
}
