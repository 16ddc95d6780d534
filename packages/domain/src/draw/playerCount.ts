import { DomainError } from "../common";
import { findPlayerLimitError } from "../roster/players";
import { MIN_POOL_SIZE, type Formula } from "./schema";

const MINIMUM_PLAYER_COUNTS: Record<Formula["kind"], number> = { quick: 2, full: MIN_POOL_SIZE };

/** Returns the rule that `playerCount` present players break, or undefined when they can be drawn. */
export function findPlayerCountError(
  playerCount: number,
  formulaKind: Formula["kind"]
): DomainError | undefined {
  const minimumCount = MINIMUM_PLAYER_COUNTS[formulaKind];
  if (playerCount < minimumCount) {
    return new DomainError(
      "tooFewPlayers",
      { playerCount, minimumCount },
      `playerCount ${playerCount} is below the minimum ${minimumCount} of a ${formulaKind} tournament`
    );
  }
  return findPlayerLimitError(playerCount);
}
