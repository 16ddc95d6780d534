import type { SplitCriterion } from "@classcourt/domain";

/** By `sideIndex`. For the teacher's screens only, since those of a split by level reveal levels. */
export const SIDE_TITLES: Record<SplitCriterion, readonly string[]> = {
  level: ["Higher levels", "Lower levels"],
  gender: ["Girls", "Boys"]
};
