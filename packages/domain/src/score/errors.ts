export interface ScoreErrorValues {
  scoreOutOfRange: { score: number };
  scoreDrawn: { score: number };
  winnerScoreTooLow: { score: number; pointsToWin: number };
}
