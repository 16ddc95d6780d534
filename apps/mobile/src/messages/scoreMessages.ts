import {
  findScoreError,
  formatCount,
  formatList,
  formatWinningScore,
  getSidePlayerId,
  getWinnerSide,
  MAX_SCORE,
  type Match,
  type MatchResult,
  type PlayerNames,
  type ScoreEntry,
  type ScoreErrorValues,
  type Scoring,
  type Side
} from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";

export type SideNames = Record<Side, string>;

export const scoreMessages: ErrorMessages<ScoreErrorValues> = {
  scoreOutOfRange: () => `A score goes from 0 to ${MAX_SCORE}`,
  scoreDrawn: () => "No draws: play one deciding point",
  winnerScoreTooLow: ({ pointsToWin }) => `The winner needs at least ${pointsToWin} points`
};

/** An undecided side reads as its placeholder. */
export function getSideNames(match: Match, names: PlayerNames): SideNames {
  function getSideName(side: Side): string {
    const playerId = getSidePlayerId(match, side);
    return playerId ? names.getShortName(playerId) : (match[`placeholder${side}`] ?? "");
  }
  return { A: getSideName("A"), B: getSideName("B") };
}

/** "Léa M. – Noé B.". */
export function formatSideNames(sideNames: SideNames): string {
  return `${sideNames.A} – ${sideNames.B}`;
}

export function describeScoring(scoring: Scoring): string {
  return "pointsToWin" in scoring ? formatCount(scoring.pointsToWin, "point") : `${scoring.timeLimitMin} min`;
}

export function describeResult(result: MatchResult, sideNames: SideNames): string {
  const winnerSide = getWinnerSide(result);
  if (!winnerSide) return "Double forfeit";
  return `${sideNames[winnerSide]} wins ${"forfeit" in result ? "by forfeit" : formatWinningScore(result)}`;
}

/** What a validated entry did. */
export function describeEntry({ result, absentSides }: ScoreEntry, sideNames: SideNames): string {
  if (absentSides.length === 0) return describeResult(result, sideNames);
  const absentNames = formatList(absentSides.map((side) => sideNames[side]));
  return `${absentNames} ${absentSides.length === 1 ? "is" : "are"} withdrawn`;
}

/** What validating `entry` would do. Undefined while it is not a final result. */
export function describeDraftEntry(
  entry: ScoreEntry,
  sideNames: SideNames,
  scoring: Scoring | undefined,
  isKnockout: boolean
): string | undefined {
  const { result, absentSides } = entry;
  const description = describeEntry(entry, sideNames);
  if (!("forfeit" in result)) return findScoreError(result, scoring) ? undefined : description;
  if (absentSides.length > 0) return `${description}: every match left is a forfeit`;
  if (result.forfeit !== "both") return description;
  return `${description}: ${isKnockout ? "the better seed goes on" : "0 pool points each"}`;
}
