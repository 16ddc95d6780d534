import type { PlayerMatch } from "./playerMatches";

export interface MatchTotals {
  matchCount: number;
  /** Both include forfeits. */
  winCount: number;
  lossCount: number;
  forfeitWinCount: number;
  forfeitLossCount: number;
  /** In [0, 1]. Undefined without a match. */
  winRate?: number;
  pointsFor: number;
  pointsAgainst: number;
}

export function sumMatches(matches: readonly PlayerMatch[]): MatchTotals {
  const sums = { winCount: 0, forfeitWinCount: 0, forfeitLossCount: 0, pointsFor: 0, pointsAgainst: 0 };
  for (const { isWin, score } of matches) {
    if (isWin) sums.winCount++;
    if (score) {
      sums.pointsFor += score.pointsFor;
      sums.pointsAgainst += score.pointsAgainst;
    } else sums[isWin ? "forfeitWinCount" : "forfeitLossCount"]++;
  }
  const matchCount = matches.length;
  return {
    ...sums,
    matchCount,
    lossCount: matchCount - sums.winCount,
    winRate: matchCount > 0 ? sums.winCount / matchCount : undefined
  };
}
