import type { Formula } from "../draw/schema";
import type { MatchLength } from "./matchDuration";

export interface LessonSide extends MatchLength {
  playerCount: number;
  formula: Formula;
}

/** The choices of a setup that decide its duration. */
export interface LessonPlan {
  /** One tournament, or the two sides of a pair. */
  sides: LessonSide[];
  /** 0 for no courts. */
  courtCount: number;
  isCourtPerPool?: boolean;
  lessonMin?: number;
  warmUpMin?: number;
  changeoverMin?: number;
}
