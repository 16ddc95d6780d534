export { estimateLesson, type LessonEstimate } from "./estimateLesson";
export type { LessonChange } from "./lessonChanges";
export * from "./lessonPlan";
export { getMatchDurationMin } from "./matchDuration";
export * from "./remainingDuration";
export * from "./suggestLessonChanges";
