import { MAX_SCORE, type ScoreErrorValues } from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";

export const scoreMessages: ErrorMessages<ScoreErrorValues> = {
  scoreOutOfRange: () => `A score is a whole number from 0 to ${MAX_SCORE}`,
  scoreDrawn: () => "No draws: play one deciding point",
  winnerScoreTooLow: ({ pointsToWin }) => `The winner needs at least ${pointsToWin} points`
};
