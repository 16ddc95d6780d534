import {
  atpScaleSchema,
  DEFAULT_ATP_SCALE,
  DEFAULT_POINTS_TO_WIN,
  pointsToWinSchema,
  timestampSchema
} from "@classcourt/domain";
import * as v from "valibot";

export const settingsSchema = v.object({
  theme: v.picklist(["system", "light", "dark"]),
  defaultPointsToWin: pointsToWinSchema,
  atpScale: atpScaleSchema,
  /** The latest share that was not known to be cancelled, and the date of the newest snapshot in one. */
  lastShare: v.optional(v.object({ sharedAt: timestampSchema, snapshotAt: timestampSchema }))
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: "system",
  defaultPointsToWin: DEFAULT_POINTS_TO_WIN,
  atpScale: DEFAULT_ATP_SCALE
};
