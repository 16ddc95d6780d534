import { z } from "zod";

import { MAX_PLAYER_NAME_LENGTH } from "../common";
import { normalizeText } from "./normalizeText";

export const GENDERS = ["F", "M", "X"] as const;
export const LEVELS = [1, 2, 3, 4] as const;

/** The values of a player whose class list gives none. */
export const DEFAULT_GENDER = "X";
export const DEFAULT_LEVEL = 2;

const genderSchema = z.enum(GENDERS);
export const levelSchema = z.literal(LEVELS);

const storedNameSchema = z.string().max(MAX_PLAYER_NAME_LENGTH);
const nameSchema = z
  .string()
  .overwrite(normalizeText)
  .max(MAX_PLAYER_NAME_LENGTH, `Use ${MAX_PLAYER_NAME_LENGTH} characters at most`);

/** The fields that a teacher types or imports. `lastName` is "" when the player has none. */
export const playerInputSchema = z.object({
  firstName: nameSchema.min(1, "Enter a first name"),
  lastName: nameSchema,
  gender: genderSchema,
  level: levelSchema
});

export const playerEditSchema = playerInputSchema.extend({ absent: z.boolean() });

export const playerSchema = playerEditSchema.extend({
  id: z.string(),
  groupId: z.string(),
  /** Both names are empty for a deleted player. */
  firstName: storedNameSchema,
  lastName: storedNameSchema.optional(),
  /** ISO timestamp at which the absence was last confirmed. */
  absentAt: z.iso.datetime().optional(),
  deleted: z.boolean()
});

export type Gender = z.infer<typeof genderSchema>;
export type Level = z.infer<typeof levelSchema>;
export type PlayerInput = z.infer<typeof playerInputSchema>;
export type PlayerEdit = z.infer<typeof playerEditSchema>;
export type Player = z.infer<typeof playerSchema>;
