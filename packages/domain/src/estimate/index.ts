export { estimateLesson, type LessonEstimate, type SideEstimate } from "./estimateLesson";
export type { LessonChange } from "./lessonChanges";
export * from "./lessonPlan";
export { DEFAULT_WARM_UP_MIN, getMatchDurationMin } from "./matchDuration";
export * from "./remainingDuration";
export * from "./suggestLessonChanges";
