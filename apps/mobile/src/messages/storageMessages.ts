import { formatByteCount, MAX_GROUP_RECORD_BYTES } from "@classcourt/domain";

import type { StorageErrorValues } from "../storage/StorageError";
import type { ErrorMessages } from "./ErrorMessages";

export const STORAGE_FULL_MESSAGE = "Storage full – export or delete backups";

export const storageMessages: ErrorMessages<StorageErrorValues> = {
  groupTooLarge: () =>
    `A group holds ${formatByteCount(MAX_GROUP_RECORD_BYTES)} at most. Delete some of its old tournaments.`
};
