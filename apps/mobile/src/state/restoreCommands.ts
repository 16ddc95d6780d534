import { MAX_BACKUP_BYTES } from "@classcourt/domain";

import type { AppData } from "../storage/repository";
import { DEFAULT_SETTINGS } from "../storage/settings";
import { decodeSnapshot, type Snapshot } from "../storage/snapshot";
import { StorageError } from "../storage/StorageError";
import { writeBackup, type Backup } from "./backupCommands";
import type { App } from "./createApp";

async function replaceData(app: App, data: Partial<AppData>, erasesUnreadable = false): Promise<void> {
  await app.repository.replaceData(data, erasesUnreadable);
  app.state.setState({
    settings: data.settings ?? DEFAULT_SETTINGS,
    groups: data.groups ?? [],
    unreadableRecords: []
  });
}

async function backUpCurrentData(app: App): Promise<void> {
  if (app.state.getState().groups.length > 0) await writeBackup(app, "automatic");
}

/** The snapshot keeps this device's `lastShare`, which is later than its own. */
export async function readBackup(app: App, { fileName }: Backup): Promise<Snapshot> {
  const snapshot = decodeSnapshot(await app.services.backupStore.readFile(fileName));
  return {
    ...snapshot,
    settings: { ...snapshot.settings, lastShare: app.state.getState().settings.lastShare }
  };
}

/** Resolves to undefined when the pick is cancelled. A picked snapshot counts as shared. */
export async function pickBackupFile(app: App): Promise<Snapshot | undefined> {
  const file = await app.services.files.pickFile();
  if (!file) return undefined;
  const { byteCount } = file;
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new StorageError(
      "backupTooLarge",
      { byteCount },
      `byteCount ${byteCount} is above ${MAX_BACKUP_BYTES}`
    );
  }
  const snapshot = decodeSnapshot(await file.readText());
  const lastShare = { sharedAt: snapshot.createdAt, snapshotAt: snapshot.createdAt };
  return { ...snapshot, settings: { ...snapshot.settings, lastShare } };
}

/** Atomic. Rejects with `StorageFull` when the current data and `snapshot` do not both fit. */
export function restoreSnapshot(app: App, snapshot: Snapshot): Promise<void> {
  return app.enqueueWrite(async () => {
    await backUpCurrentData(app);
    await replaceData(app, snapshot);
  });
}

/** Needs space for one copy only. If it is interrupted, the previous data is in the automatic backup. */
export function eraseAndRestoreSnapshot(app: App, snapshot: Snapshot): Promise<void> {
  return app.enqueueWrite(async () => {
    const previousData = app.state.getState();
    await backUpCurrentData(app);
    await replaceData(app, {});
    try {
      await replaceData(app, snapshot);
    } catch (error) {
      await replaceData(app, previousData);
      throw error;
    }
  });
}

/** Erases the records, the backups and the cached exports. */
export function eraseAllData(app: App): Promise<void> {
  const { backupStore, files } = app.services;
  return app.enqueueWrite(async () => {
    await replaceData(app, {}, true);
    for (const { fileName } of await backupStore.listFiles()) await backupStore.deleteFile(fileName);
    await files.clearCache();
  });
}
