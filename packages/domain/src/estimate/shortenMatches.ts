import { listIntegers } from "../common";
import type { LessonPlan, LessonSide } from "./lessonPlan";
import { getMatchDurationMin } from "./matchDuration";

const MIN_MATCH_DURATION_MIN = 2;
const USUAL_POINTS_TO_WIN = [25, 21, 15, 11, 9, 7, 5];

/** The longest form of `side` whose match lasts at most `maxDurationMin`, or `side` when there is none. */
function shortenSide(side: LessonSide, maxDurationMin: number): LessonSide {
  const { scoring, matchDurationMin } = side;
  if (getMatchDurationMin(side) <= maxDurationMin) return side;
  if ("timeLimitMin" in scoring) return { ...side, scoring: { timeLimitMin: maxDurationMin } };
  const candidates = USUAL_POINTS_TO_WIN.map((pointsToWin) => ({
    ...side,
    scoring: { pointsToWin },
    // The teacher's own figure scales with the points to win.
    matchDurationMin: matchDurationMin && Math.ceil((matchDurationMin * pointsToWin) / scoring.pointsToWin)
  }));
  return candidates.find((candidate) => getMatchDurationMin(candidate) <= maxDurationMin) ?? side;
}

/** `plan` with ever shorter matches. Both sides get one cap, so that a shared timer stays shared. */
export function listShorterPlans(plan: LessonPlan): LessonPlan[] {
  const longestMin = Math.ceil(Math.max(...plan.sides.map(getMatchDurationMin)));
  return listIntegers(MIN_MATCH_DURATION_MIN, longestMin - 1)
    .reverse()
    .map((maxDurationMin) => ({
      ...plan,
      sides: plan.sides.map((side) => shortenSide(side, maxDurationMin))
    }));
}
