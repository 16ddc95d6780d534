import { z } from "zod";

import { MAX_SCORE, MAX_TIME_LIMIT_MIN } from "../common";

export const pointsToWinSchema = z.int().min(1).max(MAX_SCORE);
const scoreValueSchema = z.int().min(0).max(MAX_SCORE);
export const scoreSchema = z.object({ scoreA: scoreValueSchema, scoreB: scoreValueSchema });
export const scoringSchema = z.union([
  z.object({ pointsToWin: pointsToWinSchema }),
  z.object({ timeLimitMin: z.int().min(1).max(MAX_TIME_LIMIT_MIN) })
]);

export type Score = z.infer<typeof scoreSchema>;
export type Scoring = z.infer<typeof scoringSchema>;
export type Side = "A" | "B";
export type Forfeit = Side | "both";
export type MatchResult = Score | { forfeit: Forfeit };

export const DEFAULT_POINTS_TO_WIN = 11;
export const SIDES: readonly Side[] = ["A", "B"];

export function getOppositeSide(side: Side): Side {
  return side === "A" ? "B" : "A";
}
