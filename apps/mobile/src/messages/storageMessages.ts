import { formatByteCount, formatCount, MAX_BACKUP_BYTES, MAX_GROUP_RECORD_BYTES } from "@classcourt/domain";

import type { DataCounts } from "../storage/snapshot";
import type { StorageErrorValues } from "../storage/StorageError";
import type { ErrorMessages } from "./ErrorMessages";

export const STORAGE_FULL_MESSAGE = "Storage full – export or delete backups";

export const storageMessages: ErrorMessages<StorageErrorValues> = {
  groupTooLarge: () =>
    `A group holds ${formatByteCount(MAX_GROUP_RECORD_BYTES)} at most. Delete some of its old tournaments.`,
  settingsUnreadable: () => "Your settings could not be read. Restore a backup to change them.",
  restoreInterrupted: () => "The restore did not finish. Your earlier data is in the newest backup.",
  backupTooLarge: ({ byteCount }) =>
    `This file is ${formatByteCount(byteCount)}; a backup is ${formatByteCount(MAX_BACKUP_BYTES)} at most. Nothing was changed.`,
  backupTruncated: () => "This backup is incomplete or damaged. Transfer it again. Nothing was changed.",
  backupForeign: () => "This file is not a ClassCourt backup. Nothing was changed.",
  backupNewer: () => "This backup comes from a newer ClassCourt. Update the app first. Nothing was changed.",
  backupInconsistent: ({ groupName, part }) =>
    `This backup has missing or invalid data${groupName ? ` in the ${part} of ${groupName}` : ""}. Nothing was changed.`
};

/** "2 groups · 58 players · 9 tournaments". */
export function formatDataCounts({ groupCount, playerCount, tournamentCount }: DataCounts): string {
  return [
    formatCount(groupCount, "group"),
    formatCount(playerCount, "player"),
    formatCount(tournamentCount, "tournament")
  ].join(" · ");
}
