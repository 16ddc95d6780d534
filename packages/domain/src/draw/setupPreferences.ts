import { z } from "zod";

import { scoringSchema } from "../score";
import { fullFormulaSchema } from "./schema";

/** The choices of a group's latest setup, preselected in the next one. */
export const setupPreferencesSchema = z
  .object({ formula: fullFormulaSchema, scoring: scoringSchema })
  .partial();

export type SetupPreferences = z.infer<typeof setupPreferencesSchema>;
