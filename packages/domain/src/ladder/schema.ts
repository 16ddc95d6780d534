import * as v from "valibot";

import { createIntegerSchema, timestampSchema } from "../common";
import { levelSchema } from "../roster/schema";
import { scoreSchema, scoringSchema } from "../score";

const rankSchema = createIntegerSchema(1);

/** In every score of a challenge, side A is the challenger. */
const challengePairSchema = v.object({ id: v.string(), challengerId: v.string(), defenderId: v.string() });

const openChallengeSchema = v.object({
  ...challengePairSchema.entries,
  court: createIntegerSchema(1),
  liveScore: v.optional(scoreSchema)
});

/** A scored challenge, with the ranks and the levels as they were before it. */
export const challengeSchema = v.object({
  ...challengePairSchema.entries,
  ...scoreSchema.entries,
  groupId: v.string(),
  date: timestampSchema,
  challengerRank: rankSchema,
  defenderRank: rankSchema,
  challengerLevel: levelSchema,
  defenderLevel: levelSchema
});

/** Roster changes never edit it: `listRankedPlayerIds` and `listOpenChallenges` apply them. */
export const ladderSchema = v.object({
  /** Empty until the first challenge or a chosen starting order. */
  rankedPlayerIds: v.array(v.string()),
  scoring: scoringSchema,
  openChallenges: v.array(openChallengeSchema)
});

export type ChallengePair = v.InferOutput<typeof challengePairSchema>;
export type ChallengePlayers = Omit<ChallengePair, "id">;
export type OpenChallenge = v.InferOutput<typeof openChallengeSchema>;
export type Challenge = v.InferOutput<typeof challengeSchema>;
export type Ladder = v.InferOutput<typeof ladderSchema>;
