import * as v from "valibot";

import { MAX_PLAYER_NAME_LENGTH, timestampSchema } from "../common";
import { normalizeText } from "./normalizeText";

export const GENDERS = ["F", "M", "X"] as const;
export const LEVELS = [1, 2, 3, 4] as const;

/** The values of a player whose class list gives none. */
export const DEFAULT_GENDER = "X";
export const DEFAULT_LEVEL = 2;

const genderSchema = v.picklist(GENDERS);
export const levelSchema = v.picklist(LEVELS);

const storedNameSchema = v.pipe(v.string(), v.maxCodePoints(MAX_PLAYER_NAME_LENGTH));
const nameSchema = v.pipe(
  v.string(),
  v.transform(normalizeText),
  v.maxCodePoints(MAX_PLAYER_NAME_LENGTH, `Use ${MAX_PLAYER_NAME_LENGTH} characters at most`)
);

/** The fields that a teacher types or imports. `lastName` is "" when the player has none. */
export const playerInputSchema = v.object({
  firstName: v.pipe(nameSchema, v.nonEmpty("Enter a first name")),
  lastName: nameSchema,
  gender: genderSchema,
  level: levelSchema
});

export const playerEditSchema = v.object({ ...playerInputSchema.entries, absent: v.boolean() });

export const playerSchema = v.object({
  ...playerEditSchema.entries,
  id: v.string(),
  groupId: v.string(),
  /** Both names are empty for a deleted player. */
  firstName: storedNameSchema,
  lastName: v.optional(storedNameSchema),
  /** ISO timestamp at which the absence was last confirmed. */
  absentAt: v.optional(timestampSchema),
  deleted: v.boolean()
});

export type Gender = v.InferOutput<typeof genderSchema>;
export type Level = v.InferOutput<typeof levelSchema>;
export type PlayerInput = v.InferOutput<typeof playerInputSchema>;
export type PlayerEdit = v.InferOutput<typeof playerEditSchema>;
export type Player = v.InferOutput<typeof playerSchema>;
