import { sumBy } from "../common";
import { canUseCourtPerPool } from "../courts/courtPerPool";
import { shareCourts } from "../courts/shareCourts";
import { summarizeFormula } from "../tournament/views/summarizeFormula";
import { countSideRotations } from "./countSideRotations";
import type { LessonPlan } from "./lessonPlan";
import { DEFAULT_WARM_UP_MIN, getPlayDurationMin } from "./matchDuration";

interface Estimate {
  matchCount: number;
  minMatchesPerPlayer: number;
  maxMatchesPerPlayer: number;
  /** Changeovers included. Absent without courts. */
  durationMin?: number;
}

interface SideEstimate extends Estimate {
  courtNumbers: number[];
  rotationCount?: number;
}

export interface LessonEstimate extends Estimate {
  sides: SideEstimate[];
  canUseCourtPerPool: boolean;
  /** The lesson less the warm-up. Absent without `lessonMin`. */
  availableMin?: number;
  /** Present when both `durationMin` and `availableMin` are. */
  fitsLesson?: boolean;
}

export function getAvailableMin({
  lessonMin,
  warmUpMin = DEFAULT_WARM_UP_MIN
}: LessonPlan): number | undefined {
  return lessonMin === undefined ? undefined : Math.max(0, lessonMin - warmUpMin);
}

/** Throws when a side cannot be drawn, or when the sides cannot share the courts. */
export function estimateLesson(plan: LessonPlan): LessonEstimate {
  const { courtCount, changeoverMin } = plan;
  const summaries = plan.sides.map(({ playerCount, formula }) => summarizeFormula(playerCount, formula));
  const poolCounts = summaries.map(({ poolSizes }) => poolSizes.length);
  const hasCourtForEachPool =
    !poolCounts.includes(0) &&
    canUseCourtPerPool(
      courtCount,
      sumBy(summaries, ({ poolSizes }) => poolSizes.length)
    );
  const isCourtPerPool = hasCourtForEachPool && plan.isCourtPerPool === true;
  const matchCounts = summaries.map(({ totalMatchCount }) => totalMatchCount);

  const sides = shareCourts(courtCount, matchCounts, isCourtPerPool ? poolCounts : undefined).map(
    (courtNumbers, index): SideEstimate => {
      const { totalMatchCount: matchCount, minMatchesPerPlayer, maxMatchesPerPlayer } = summaries[index];
      const counts = { matchCount, minMatchesPerPlayer, maxMatchesPerPlayer, courtNumbers };
      if (courtCount === 0) return counts;
      const side = plan.sides[index];
      const rotationCount = countSideRotations(side, courtNumbers.length, isCourtPerPool);
      return {
        ...counts,
        rotationCount,
        durationMin: getPlayDurationMin(rotationCount, side, changeoverMin)
      };
    }
  );
  const durationMin = courtCount === 0 ? undefined : Math.max(...sides.map((side) => side.durationMin ?? 0));
  const availableMin = getAvailableMin(plan);
  return {
    sides,
    matchCount: sumBy(sides, (side) => side.matchCount),
    minMatchesPerPlayer: Math.min(...sides.map((side) => side.minMatchesPerPlayer)),
    maxMatchesPerPlayer: Math.max(...sides.map((side) => side.maxMatchesPerPlayer)),
    canUseCourtPerPool: hasCourtForEachPool,
    durationMin,
    availableMin,
    fitsLesson:
      durationMin === undefined || availableMin === undefined ? undefined : durationMin <= availableMin
  };
}
