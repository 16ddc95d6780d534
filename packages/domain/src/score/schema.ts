import * as v from "valibot";

import { createIntegerSchema, MAX_SCORE, MAX_TIME_LIMIT_MIN } from "../common";

export const pointsToWinSchema = createIntegerSchema(1, MAX_SCORE);
const scoreValueSchema = createIntegerSchema(0, MAX_SCORE);
export const scoreSchema = v.object({ scoreA: scoreValueSchema, scoreB: scoreValueSchema });
export const scoringSchema = v.union([
  v.object({ pointsToWin: pointsToWinSchema }),
  v.object({ timeLimitMin: createIntegerSchema(1, MAX_TIME_LIMIT_MIN) })
]);

export type Score = v.InferOutput<typeof scoreSchema>;
export type Scoring = v.InferOutput<typeof scoringSchema>;
export type Side = "A" | "B";
export type Forfeit = Side | "both";
export type MatchResult = Score | { forfeit: Forfeit };

export const DEFAULT_POINTS_TO_WIN = 11;
export const SIDES: readonly Side[] = ["A", "B"];

export function getOppositeSide(side: Side): Side {
  return side === "A" ? "B" : "A";
}
