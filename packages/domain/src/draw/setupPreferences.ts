import * as v from "valibot";

import { createIntegerSchema, MAX_COURT_COUNT, MAX_TIME_LIMIT_MIN } from "../common";
import { scoringSchema } from "../score";
import { fullFormulaSchema, SPLIT_CRITERIA } from "./schema";

export const MAX_LESSON_MIN = 480;
export const MAX_CHANGEOVER_MIN = 10;

const matchSettingsSchema = v.object({
  /** Absent when the setup used the default points to win, so that it follows a later change of the default. */
  scoring: v.optional(scoringSchema),
  matchDurationMin: v.optional(v.pipe(v.number(), v.gtValue(0), v.maxValue(MAX_TIME_LIMIT_MIN)))
});

/** The choices of a group's latest setups, preselected in the next one. */
export const setupPreferencesSchema = v.partial(
  v.object({
    quickSettings: matchSettingsSchema,
    fullSettings: v.array(v.object({ ...matchSettingsSchema.entries, formula: fullFormulaSchema })),
    splitCriterion: v.picklist(["none", ...SPLIT_CRITERIA]),
    courtCount: createIntegerSchema(0, MAX_COURT_COUNT),
    isCourtPerPool: v.boolean(),
    hasReferees: v.boolean(),
    lessonMin: createIntegerSchema(1, MAX_LESSON_MIN),
    warmUpMin: createIntegerSchema(0, MAX_LESSON_MIN),
    changeoverMin: createIntegerSchema(0, MAX_CHANGEOVER_MIN)
  })
);

export type SetupPreferences = v.InferOutput<typeof setupPreferencesSchema>;
