import * as v from "valibot";

import { optionalTitleSchema, timestampSchema, titleSchema } from "../common";
import { cycleSchema } from "../cycle/schema";
import { setupPreferencesSchema } from "../draw/setupPreferences";
import { challengeSchema, ladderSchema } from "../ladder/schema";
import { playerSchema } from "../roster/schema";

/** A tournament's header, and its encoded body. `loadTournament` decodes it on first use. */
const tournamentEntrySchema = v.object({
  id: v.string(),
  groupId: v.string(),
  name: v.string(),
  createdAt: timestampSchema,
  status: v.picklist(["pools", "final", "done"]),
  linkedTournamentId: v.optional(v.string()),
  body: v.string()
});

/** The fields that a teacher types. `activity` is "" when the group has none. */
export const groupInputSchema = v.object({ name: titleSchema, activity: optionalTitleSchema });

/** A group with everything that belongs to it: the unit of storage. */
export const groupSchema = v.object({
  ...groupInputSchema.entries,
  id: v.string(),
  createdAt: timestampSchema,
  /** In order of addition, deleted players included. */
  players: v.array(playerSchema),
  /** In order of creation. */
  tournamentEntries: v.array(tournamentEntrySchema),
  ladder: v.optional(ladderSchema),
  challenges: v.array(challengeSchema),
  cycles: v.array(cycleSchema),
  lastSetup: v.optional(setupPreferencesSchema),
  /** ISO timestamp of the latest match or challenge result. */
  lastResultAt: v.optional(timestampSchema)
});

export type TournamentEntry = v.InferOutput<typeof tournamentEntrySchema>;
export type GroupInput = v.InferOutput<typeof groupInputSchema>;
export type Group = v.InferOutput<typeof groupSchema>;
