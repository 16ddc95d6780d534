import * as v from "valibot";

import { createIntegerSchema, finiteNumberSchema, MAX_COURT_COUNT } from "../common";

const courtNumberSchema = createIntegerSchema(1, MAX_COURT_COUNT);

const courtAssignmentSchema = v.object({
  matchId: v.string(),
  court: courtNumberSchema,
  refereeId: v.optional(v.string())
});

export const courtPlanSchema = v.object({
  /** Empty when the tournament uses no courts. With `isCourtPerPool`, the index is the pool index. */
  courtNumbers: v.array(courtNumberSchema),
  isCourtPerPool: v.optional(v.boolean()),
  hasReferees: v.optional(v.boolean()),
  /** Players who do not play and may referee. Linked tournaments never share one. */
  refereeOnlyIds: v.optional(v.array(v.string())),
  /** The referee of each match that ended on a court. An entry outlives its result, which an undo can restore. */
  refereeIdsByMatchKey: v.optional(v.record(v.string(), v.string())),
  /** Completed duties by player id: the entries of `refereeIdsByMatchKey` whose match has a score. */
  dutyCounts: v.optional(v.record(v.string(), createIntegerSchema(0))),
  /** Matches that the teacher sent to the back of the queue, earliest first. */
  deferredMatchIds: v.optional(v.array(v.string())),
  /** The matches that are on court now. */
  assignments: v.array(courtAssignmentSchema)
});

/** Elapsed time is `elapsedMs`, plus the time since `startedAtMs` (epoch) while the timer runs. */
export const matchTimerSchema = v.object({
  elapsedMs: v.pipe(finiteNumberSchema, v.minValue(0)),
  startedAtMs: v.optional(finiteNumberSchema)
});

export type CourtAssignment = v.InferOutput<typeof courtAssignmentSchema>;
export type CourtPlan = v.InferOutput<typeof courtPlanSchema>;
export type CourtOptions = Pick<CourtPlan, "isCourtPerPool" | "hasReferees" | "refereeOnlyIds">;
export type MatchTimer = v.InferOutput<typeof matchTimerSchema>;
