import { estimateLesson, type LessonEstimate, type LessonPlan, type ResolvedSetup } from "@classcourt/domain";
import { useDeferredValue } from "react";

/**
 * The estimate of a valid setup, with the plan that it describes. Both lag behind `setup` by one render, so
 * that the court simulation never delays the response to a tap.
 */
export function useLessonEstimate(
  setup: ResolvedSetup
): { plan: LessonPlan; estimate: LessonEstimate } | undefined {
  const plan = useDeferredValue(setup.error ? null : setup.lessonPlan, null);
  return plan ? { plan, estimate: estimateLesson(plan) } : undefined;
}
