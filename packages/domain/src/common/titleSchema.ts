import { z } from "zod";

import { MAX_TITLE_LENGTH } from "./limits";

export const optionalTitleSchema = z
  .string()
  .trim()
  .max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters at most`);

/** The name of a group, a tournament or a cycle. Forms show the messages beside the field. */
export const titleSchema = optionalTitleSchema.min(1, "Enter a name");
