import { z } from "zod";

import { MAX_COURT_COUNT, MAX_TIME_LIMIT_MIN } from "../common";
import { scoringSchema } from "../score";
import { fullFormulaSchema, SPLIT_CRITERIA } from "./schema";

export const MAX_LESSON_MIN = 480;
export const MAX_CHANGEOVER_MIN = 10;

const matchSettingsSchema = z.object({
  /** Absent when the setup used the default points to win, so that it follows a later change of the default. */
  scoring: scoringSchema.optional(),
  matchDurationMin: z.number().positive().max(MAX_TIME_LIMIT_MIN).optional()
});

/** The choices of a group's latest setups, preselected in the next one. */
export const setupPreferencesSchema = z
  .object({
    quickSettings: matchSettingsSchema,
    fullSettings: z.array(matchSettingsSchema.extend({ formula: fullFormulaSchema })),
    splitCriterion: z.enum(["none", ...SPLIT_CRITERIA]),
    courtCount: z.int().min(0).max(MAX_COURT_COUNT),
    isCourtPerPool: z.boolean(),
    hasReferees: z.boolean(),
    lessonMin: z.int().min(1).max(MAX_LESSON_MIN),
    warmUpMin: z.int().min(0).max(MAX_LESSON_MIN),
    changeoverMin: z.int().min(0).max(MAX_CHANGEOVER_MIN)
  })
  .partial();

export type SetupPreferences = z.infer<typeof setupPreferencesSchema>;
