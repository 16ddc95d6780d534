import type { Group } from "./schema";

const BACKUP_INTERVAL_MS = 14 * 24 * 60 * 60 * 1000;

/**
 * True when a result is more than 14 days newer than `snapshotAt`, the date of the latest shared backup.
 * Without one, the days count from the creation of the first group.
 */
export function isBackupOverdue(groups: readonly Group[], snapshotAt: string | undefined): boolean {
  const startTime = snapshotAt
    ? Date.parse(snapshotAt)
    : Math.min(...groups.map(({ createdAt }) => Date.parse(createdAt)));
  return groups.some(
    ({ lastResultAt }) => lastResultAt && Date.parse(lastResultAt) - startTime > BACKUP_INTERVAL_MS
  );
}
