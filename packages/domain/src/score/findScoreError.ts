import { DomainError, MAX_SCORE } from "../common";
import type { MatchResult, Score, Scoring } from "./schema";

/** The only rule that also applies to a live score. */
export function findScoreRangeError({ scoreA, scoreB }: Score): DomainError | undefined {
  for (const score of [scoreA, scoreB]) {
    if (!Number.isInteger(score) || score < 0 || score > MAX_SCORE) {
      return new DomainError(
        "scoreOutOfRange",
        { score },
        `score ${score} is not an integer from 0 to ${MAX_SCORE}`
      );
    }
  }
  return undefined;
}

/** Returns the rule that the score breaks as a final score, or undefined when it is valid. */
export function findScoreError({ scoreA, scoreB }: Score, scoring?: Scoring): DomainError | undefined {
  const rangeError = findScoreRangeError({ scoreA, scoreB });
  if (rangeError) return rangeError;
  const score = Math.max(scoreA, scoreB);
  if (scoreA === scoreB)
    return new DomainError("scoreDrawn", { score }, `scoreA and scoreB are both ${score}`);
  if (scoring && "pointsToWin" in scoring && score < scoring.pointsToWin) {
    const { pointsToWin } = scoring;
    return new DomainError(
      "winnerScoreTooLow",
      { score, pointsToWin },
      `winner score ${score} is below pointsToWin ${pointsToWin}`
    );
  }
  return undefined;
}

/**
 * The scoring that a score replacing `previousResult` must meet. Undefined, for no minimum, when that result
 * is itself below the points to win: "Finish now" took it, or a ladder's scoring has changed since.
 */
export function getEntryScoring(scoring: Scoring, previousResult?: MatchResult): Scoring | undefined {
  const isExempt = previousResult && "scoreA" in previousResult && findScoreError(previousResult, scoring);
  return isExempt ? undefined : scoring;
}
