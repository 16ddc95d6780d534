import { z } from "zod";

import { optionalTitleSchema, titleSchema } from "../common";
import { cycleSchema } from "../cycle/schema";
import { setupPreferencesSchema } from "../draw/setupPreferences";
import { challengeSchema, ladderSchema } from "../ladder/schema";
import { playerSchema } from "../roster/schema";

/** A tournament's header, and its encoded body. `loadTournament` decodes it on first use. */
const tournamentEntrySchema = z.object({
  id: z.string(),
  groupId: z.string(),
  name: z.string(),
  createdAt: z.iso.datetime(),
  status: z.enum(["pools", "final", "done"]),
  linkedTournamentId: z.string().optional(),
  body: z.string()
});

/** The fields that a teacher types. `activity` is "" when the group has none. */
export const groupInputSchema = z.object({ name: titleSchema, activity: optionalTitleSchema });

/** A group with everything that belongs to it: the unit of storage. */
export const groupSchema = groupInputSchema.extend({
  id: z.string(),
  createdAt: z.iso.datetime(),
  /** In order of addition, deleted players included. */
  players: z.array(playerSchema),
  /** In order of creation. */
  tournamentEntries: z.array(tournamentEntrySchema),
  ladder: ladderSchema.optional(),
  challenges: z.array(challengeSchema),
  cycles: z.array(cycleSchema),
  lastSetup: setupPreferencesSchema.optional(),
  /** ISO timestamp of the latest match or challenge result. */
  lastResultAt: z.iso.datetime().optional()
});

export type TournamentEntry = z.infer<typeof tournamentEntrySchema>;
export type GroupInput = z.infer<typeof groupInputSchema>;
export type Group = z.infer<typeof groupSchema>;
