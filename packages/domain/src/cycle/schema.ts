import { z } from "zod";

import { titleSchema } from "../common";

export const DEFAULT_ATP_SCALE: readonly number[] = [100, 80, 65, 55, 45, 40, 35, 30];

export const atpScaleSchema = z.array(z.int().min(0)).min(1).readonly();

export const cycleSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  name: titleSchema,
  startDate: z.iso.date(),
  endDate: z.iso.date().optional(),
  tournamentIds: z.array(z.string()),
  atpScale: atpScaleSchema
});

export type Cycle = z.infer<typeof cycleSchema>;
