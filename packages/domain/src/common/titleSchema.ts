import * as v from "valibot";

import { MAX_TITLE_LENGTH } from "./limits";

export const optionalTitleSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxCodePoints(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters at most`)
);

/** The name of a group, a tournament or a cycle. Forms show the messages beside the field. */
export const titleSchema = v.pipe(optionalTitleSchema, v.nonEmpty("Enter a name"));
