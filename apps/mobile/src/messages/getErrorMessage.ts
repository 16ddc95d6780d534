import { DomainError, type DomainErrorValues } from "@classcourt/domain";
import * as v from "valibot";

import { StorageError, type StorageErrorValues } from "../storage/StorageError";
import { StorageFull } from "../storage/Store";
import { courtMessages } from "./courtMessages";
import { csvMessages } from "./csvMessages";
import { cycleMessages } from "./cycleMessages";
import { drawMessages } from "./drawMessages";
import { groupMessages } from "./groupMessages";
import { ladderMessages } from "./ladderMessages";
import { rosterMessages } from "./rosterMessages";
import { scoreMessages } from "./scoreMessages";
import { tournamentMessages } from "./tournamentMessages";
import type { ErrorMessages } from "./ErrorMessages";
import { STORAGE_FULL_MESSAGE, storageMessages } from "./storageMessages";

const MESSAGES: ErrorMessages<DomainErrorValues & StorageErrorValues> = {
  ...courtMessages,
  ...csvMessages,
  ...cycleMessages,
  ...drawMessages,
  ...groupMessages,
  ...ladderMessages,
  ...rosterMessages,
  ...scoreMessages,
  ...storageMessages,
  ...tournamentMessages
};

const DEFAULT_MESSAGE = "That did not work, and nothing was changed. Try again.";

/** Words any thrown value for the teacher. `defaultMessage` covers errors that have no code. */
export function getErrorMessage(error: unknown, defaultMessage = DEFAULT_MESSAGE): string {
  if (error instanceof StorageFull) return STORAGE_FULL_MESSAGE;
  if (v.isValiError(error)) return error.message;
  if (error instanceof DomainError || error instanceof StorageError) {
    const { code, values } = error as DomainError | StorageError;
    return (MESSAGES[code] as (values: unknown) => string)(values);
  }
  return defaultMessage;
}
