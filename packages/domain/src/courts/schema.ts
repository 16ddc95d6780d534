import { z } from "zod";

import { MAX_COURT_COUNT } from "../common";

const courtNumberSchema = z.int().min(1).max(MAX_COURT_COUNT);

const courtAssignmentSchema = z.object({
  matchId: z.string(),
  court: courtNumberSchema,
  refereeId: z.string().optional()
});

export const courtPlanSchema = z.object({
  /** Empty when the tournament uses no courts. With `isCourtPerPool`, the index is the pool index. */
  courtNumbers: z.array(courtNumberSchema),
  isCourtPerPool: z.boolean().optional(),
  hasReferees: z.boolean().optional(),
  /** Players who do not play and may referee. Linked tournaments never share one. */
  refereeOnlyIds: z.array(z.string()).optional(),
  /** The referee of each match that ended on a court. An entry outlives its result, which an undo can restore. */
  refereeIdsByMatchKey: z.record(z.string(), z.string()).optional(),
  /** Completed duties by player id: the entries of `refereeIdsByMatchKey` whose match has a score. */
  dutyCounts: z.record(z.string(), z.int().min(0)).optional(),
  /** Matches that the teacher sent to the back of the queue, earliest first. */
  deferredMatchIds: z.array(z.string()).optional(),
  /** The matches that are on court now. */
  assignments: z.array(courtAssignmentSchema)
});

/** Elapsed time is `elapsedMs`, plus the time since `startedAtMs` (epoch) while the timer runs. */
export const matchTimerSchema = z.object({
  elapsedMs: z.number().min(0),
  startedAtMs: z.number().optional()
});

export type CourtAssignment = z.infer<typeof courtAssignmentSchema>;
export type CourtPlan = z.infer<typeof courtPlanSchema>;
export type CourtOptions = Pick<CourtPlan, "isCourtPerPool" | "hasReferees" | "refereeOnlyIds">;
export type MatchTimer = z.infer<typeof matchTimerSchema>;
