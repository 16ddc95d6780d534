import { z } from "zod";

import { scoreSchema, scoringSchema } from "../score";

/** A scored challenge. Side A is the challenger. */
export const challengeSchema = scoreSchema.extend({
  id: z.string(),
  groupId: z.string(),
  challengerId: z.string(),
  defenderId: z.string(),
  date: z.iso.datetime()
});

export const ladderSchema = z.object({ rankedPlayerIds: z.array(z.string()), scoring: scoringSchema });

export type Challenge = z.infer<typeof challengeSchema>;
export type Ladder = z.infer<typeof ladderSchema>;
