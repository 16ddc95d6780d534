import { DomainError, throwIfError } from "../common";
import { findScoreError, type Score } from "../score";
import type { ChallengePlayers } from "./schema";

export const MAX_CHALLENGE_DISTANCE = 3;

/** Starts at 1. */
export function getLadderRank(rankedPlayerIds: readonly string[], playerId: string): number {
  const index = rankedPlayerIds.indexOf(playerId);
  if (index >= 0) return index + 1;
  throw new DomainError("playerNotFound", { playerId }, `rankedPlayerIds has no playerId ${playerId}`);
}

export function findRangeError(challengerRank: number, defenderRank: number): DomainError | undefined {
  const distance = challengerRank - defenderRank;
  if (distance >= 1 && distance <= MAX_CHALLENGE_DISTANCE) return undefined;
  return new DomainError(
    distance < 1 ? "defenderNotAbove" : "challengeOutOfRange",
    { challengerRank, defenderRank },
    `defenderRank ${defenderRank} is not 1 to ${MAX_CHALLENGE_DISTANCE} ranks above challengerRank ${challengerRank}`
  );
}

/** Exchanges the two players when the challenger won. Applying it twice restores the order. */
export function swapIfChallengerWon(
  rankedPlayerIds: readonly string[],
  { challengerId, defenderId, scoreA, scoreB }: ChallengePlayers & Score
): string[] {
  if (scoreA < scoreB) return [...rankedPlayerIds];
  return rankedPlayerIds.map((id) =>
    id === challengerId ? defenderId : id === defenderId ? challengerId : id
  );
}

/** The order after a challenge. Throws for an opponent out of range, an unknown player or an invalid score. */
export function applyChallenge(
  rankedPlayerIds: readonly string[],
  result: ChallengePlayers & Score
): string[] {
  throwIfError(
    findRangeError(
      getLadderRank(rankedPlayerIds, result.challengerId),
      getLadderRank(rankedPlayerIds, result.defenderId)
    ) ?? findScoreError(result)
  );
  return swapIfChallengerWon(rankedPlayerIds, result);
}
