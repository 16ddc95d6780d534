import * as v from "valibot";

import { createIntegerSchema, dateSchema, formatOrdinal, titleSchema } from "../common";

export const DEFAULT_ATP_SCALE: readonly number[] = [100, 80, 65, 55, 45, 40, 35, 30];
/** The points that every participant earns. */
export const MIN_ATP_POINTS = 10;
const MAX_ATP_POINTS = 1000;
export const MAX_ATP_SCALE_LENGTH = 40;

const POINTS_MESSAGE = `Enter a whole number from ${MIN_ATP_POINTS} to ${MAX_ATP_POINTS}`;

/** Points by position, best first, non-increasing. The path of an issue is the index of its position. */
export const atpScaleSchema = v.pipe(
  v.array(createIntegerSchema(MIN_ATP_POINTS, MAX_ATP_POINTS, POINTS_MESSAGE)),
  v.nonEmpty(),
  v.maxLength(MAX_ATP_SCALE_LENGTH),
  v.rawCheck(({ dataset, addIssue }) => {
    // A value that is out of range has its own issue, and is no limit for the next position.
    if (dataset.issues) return;
    const atpScale = dataset.value;
    const index = atpScale.findIndex((points, pointsIndex) => points > atpScale[pointsIndex - 1]);
    if (index < 0) return;
    addIssue({
      message: `Enter at most ${atpScale[index - 1]}, the points for ${formatOrdinal(index)}`,
      path: [{ type: "array", origin: "value", input: atpScale, key: index, value: atpScale[index] }]
    });
  }),
  v.readonly()
);

const cycleFields = { name: titleSchema, startDate: dateSchema, endDate: v.optional(dateSchema) };

/** The fields that a teacher enters. Both dates are local and inclusive. */
export const cycleInputSchema = v.pipe(
  v.object(cycleFields),
  v.forward(
    v.check(
      ({ startDate, endDate = startDate }) => endDate >= startDate,
      "The end cannot be before the start"
    ),
    ["endDate"]
  )
);

export const cycleSchema = v.object({
  id: v.string(),
  groupId: v.string(),
  ...cycleFields,
  tournamentIds: v.array(v.string()),
  /** The tournaments of pairs split by level whose `PairScale` is "separate". */
  separateScaleIds: v.optional(v.array(v.string())),
  atpScale: atpScaleSchema
});

export type CycleInput = v.InferOutput<typeof cycleInputSchema>;
export type Cycle = v.InferOutput<typeof cycleSchema>;
