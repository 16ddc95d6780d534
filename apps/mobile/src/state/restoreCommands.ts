import { MAX_BACKUP_BYTES } from "@classcourt/domain";

import type { PickedFile } from "../services/Services";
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
    unreadableRecords: [],
    isErased: data.settings === undefined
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

async function readPickedSnapshot(file: PickedFile): Promise<Snapshot> {
  const { byteCount } = file;
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new StorageError(
      "backupTooLarge",
      { byteCount },
      `byteCount ${byteCount} is above ${MAX_BACKUP_BYTES}`
    );
  }
  return decodeSnapshot(await file.readText());
}

/** Resolves to undefined when the pick is cancelled. A picked snapshot counts as shared. */
export async function pickBackupFile(app: App): Promise<Snapshot | undefined> {
  const { files } = app.services;
  const file = await files.pickFile();
  if (!file) return undefined;
  // The picker's copy would keep names that are later deleted, or a foreign file.
  const snapshot = await readPickedSnapshot(file).finally(() => files.clearCache());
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
      await replaceData(app, previousData).catch((rollbackError) => {
        throw new StorageError(
          "restoreInterrupted",
          {},
          `rollback after "${error}" failed: ${rollbackError}`
        );
      });
      throw error;
    }
  });
}

/** Erases the records last, so that the app never looks empty while a backup or a cached export remains. */
export function eraseAllData(app: App): Promise<void> {
  const { backupStore, files } = app.services;
  return app.enqueueWrite(async () => {
    for (const { fileName } of await backupStore.listFiles()) await backupStore.deleteFile(fileName);
    await files.clearCache();
    await replaceData(app, {}, true);
  });
}
