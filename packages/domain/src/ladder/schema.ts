import { z } from "zod";

import { levelSchema } from "../roster/schema";
import { scoreSchema, scoringSchema } from "../score";

const rankSchema = z.int().min(1);

/** In every score of a challenge, side A is the challenger. */
const challengePairSchema = z.object({ id: z.string(), challengerId: z.string(), defenderId: z.string() });

const openChallengeSchema = challengePairSchema.extend({
  court: z.int().min(1),
  liveScore: scoreSchema.optional()
});

/** A scored challenge, with the ranks and the levels as they were before it. */
export const challengeSchema = challengePairSchema.extend({
  ...scoreSchema.shape,
  groupId: z.string(),
  date: z.iso.datetime(),
  challengerRank: rankSchema,
  defenderRank: rankSchema,
  challengerLevel: levelSchema,
  defenderLevel: levelSchema
});

/** Roster changes never edit it: `listRankedPlayerIds` and `listOpenChallenges` apply them. */
export const ladderSchema = z.object({
  /** Empty until the first challenge or a chosen starting order. */
  rankedPlayerIds: z.array(z.string()),
  scoring: scoringSchema,
  openChallenges: z.array(openChallengeSchema)
});

export type ChallengePair = z.infer<typeof challengePairSchema>;
export type ChallengePlayers = Omit<ChallengePair, "id">;
export type OpenChallenge = z.infer<typeof openChallengeSchema>;
export type Challenge = z.infer<typeof challengeSchema>;
export type Ladder = z.infer<typeof ladderSchema>;
