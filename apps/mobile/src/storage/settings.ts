import {
  atpScaleSchema,
  DEFAULT_ATP_SCALE,
  DEFAULT_POINTS_TO_WIN,
  pointsToWinSchema
} from "@classcourt/domain";
import { z } from "zod";

export const settingsSchema = z.object({
  theme: z.enum(["system", "light", "dark"]),
  defaultPointsToWin: pointsToWinSchema,
  atpScale: atpScaleSchema,
  /** The latest share that was not known to be cancelled, and the date of the newest snapshot in one. */
  lastShare: z.object({ sharedAt: z.iso.datetime(), snapshotAt: z.iso.datetime() }).optional()
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: "system",
  defaultPointsToWin: DEFAULT_POINTS_TO_WIN,
  atpScale: DEFAULT_ATP_SCALE
};
