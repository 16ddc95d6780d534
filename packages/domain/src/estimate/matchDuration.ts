import type { Tournament } from "../tournament/types";

export const DEFAULT_WARM_UP_MIN = 10;
export const DEFAULT_CHANGEOVER_MIN = 1;

/** A planning figure: the loser scores two points in three, and a rally with its pause takes 16 seconds. */
const MINUTES_PER_POINT_TO_WIN = ((1 + 2 / 3) * 16) / 60;

export type MatchLength = Pick<Tournament, "scoring" | "matchDurationMin">;

/** The time limit; in points mode, `matchDurationMin` or else a default from the points to win. */
export function getMatchDurationMin({ scoring, matchDurationMin }: MatchLength): number {
  if ("timeLimitMin" in scoring) return scoring.timeLimitMin;
  return matchDurationMin ?? Math.max(1, Math.round(scoring.pointsToWin * MINUTES_PER_POINT_TO_WIN));
}

/** A changeover separates two rotations, so the last one has none. */
export function getPlayDurationMin(
  rotationCount: number,
  matchLength: MatchLength,
  changeoverMin = DEFAULT_CHANGEOVER_MIN
): number {
  return rotationCount * getMatchDurationMin(matchLength) + Math.max(0, rotationCount - 1) * changeoverMin;
}
