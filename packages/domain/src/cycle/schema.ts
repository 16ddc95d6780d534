import { z } from "zod";

import { formatOrdinal, titleSchema } from "../common";

export const DEFAULT_ATP_SCALE: readonly number[] = [100, 80, 65, 55, 45, 40, 35, 30];
/** The points that every participant earns. */
export const MIN_ATP_POINTS = 10;
const MAX_ATP_POINTS = 1000;
export const MAX_ATP_SCALE_LENGTH = 40;

const POINTS_MESSAGE = `Enter a whole number from ${MIN_ATP_POINTS} to ${MAX_ATP_POINTS}`;

/** Points by position, best first, non-increasing. The path of an issue is the index of its position. */
export const atpScaleSchema = z
  .array(z.int(POINTS_MESSAGE).min(MIN_ATP_POINTS, POINTS_MESSAGE).max(MAX_ATP_POINTS, POINTS_MESSAGE))
  .min(1)
  .max(MAX_ATP_SCALE_LENGTH)
  .superRefine((atpScale, context) => {
    const index = atpScale.findIndex((points, pointsIndex) => points > atpScale[pointsIndex - 1]);
    // A value that is out of range has its own issue, and is no limit for the next position.
    if (index < 0 || context.issues.length > 0) return;
    const message = `Enter at most ${atpScale[index - 1]}, the points for ${formatOrdinal(index)}`;
    context.addIssue({ code: "custom", path: [index], message });
  })
  .readonly();

const cycleFields = { name: titleSchema, startDate: z.iso.date(), endDate: z.iso.date().optional() };

/** The fields that a teacher enters. Both dates are local and inclusive. */
export const cycleInputSchema = z
  .object(cycleFields)
  .refine(({ startDate, endDate = startDate }) => endDate >= startDate, {
    path: ["endDate"],
    message: "The end cannot be before the start"
  });

export const cycleSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  ...cycleFields,
  tournamentIds: z.array(z.string()),
  /** The tournaments of pairs split by level whose `PairScale` is "separate". */
  separateScaleIds: z.array(z.string()).optional(),
  atpScale: atpScaleSchema
});

export type CycleInput = z.infer<typeof cycleInputSchema>;
export type Cycle = z.infer<typeof cycleSchema>;
