import { formatTime, getCalendarDate, sortByKeys } from "@classcourt/domain";

import type { BackupFile } from "../services/Services";
import { countData, encodeSnapshot, type DataCounts, type Snapshot } from "../storage/snapshot";
import type { App } from "./createApp";
import { getTimestamp } from "./getTimestamp";

/** "automatic" is the backup that precedes a restore. */
type BackupKind = "manual" | "automatic";

export interface Backup extends BackupFile, DataCounts {
  createdAt: string;
  kind: BackupKind;
}

/** A file's name holds what the list shows, so that listing reads no file. */
const FILE_NAME_PATTERN = /^(\d+)_(manual|automatic)_(\d+)_(\d+)_(\d+)_\w+\.json$/;

function parseBackupFile(file: BackupFile): Backup | undefined {
  const match = FILE_NAME_PATTERN.exec(file.fileName);
  if (!match) return undefined;
  const [, epochMs, , groupCount, playerCount, tournamentCount] = match.map(Number);
  return {
    ...file,
    createdAt: new Date(epochMs).toISOString(),
    kind: match[2] as BackupKind,
    groupCount,
    playerCount,
    tournamentCount
  };
}

function takeSnapshot(app: App): Snapshot {
  return { ...app.state.getState(), createdAt: getTimestamp(app) };
}

/** Newest first. */
export async function listBackups(app: App): Promise<Backup[]> {
  const files = await app.services.backupStore.listFiles();
  const backups = files.flatMap((file) => parseBackupFile(file) ?? []);
  return sortByKeys(backups, ({ createdAt }) => [-Date.parse(createdAt)]);
}

/** Call it inside a queued write, so that the snapshot includes every earlier command. */
export async function writeBackup(app: App, kind: BackupKind): Promise<void> {
  const snapshot = takeSnapshot(app);
  const { groupCount, playerCount, tournamentCount } = countData(snapshot.groups);
  const nameParts = [
    Date.parse(snapshot.createdAt),
    kind,
    groupCount,
    playerCount,
    tournamentCount,
    app.services.ids.createId()
  ];
  await app.services.backupStore.writeFile(`${nameParts.join("_")}.json`, encodeSnapshot(snapshot));
}

export function saveBackup(app: App): Promise<void> {
  return app.enqueueWrite(() => writeBackup(app, "manual"));
}

async function shareSnapshot(app: App, createdAt: string, text: string): Promise<void> {
  const fileName = `ClassCourt backup ${getCalendarDate(createdAt)} ${formatTime(createdAt).replace(":", "h")}.json`;
  if (!(await app.services.files.shareTextFile({ fileName, mimeType: "application/json", text }))) return;
  const previousSnapshotAt = app.state.getState().settings.lastShare?.snapshotAt ?? createdAt;
  const lastShare = {
    sharedAt: getTimestamp(app),
    snapshotAt: previousSnapshotAt > createdAt ? previousSnapshotAt : createdAt
  };
  // The share has succeeded, and must not be reported as failed because a full Store refuses its date.
  await app.updateSettings({ lastShare }).catch(() => undefined);
}

export async function shareBackup(app: App, { fileName, createdAt }: Backup): Promise<void> {
  await shareSnapshot(app, createdAt, await app.services.backupStore.readFile(fileName));
}

/** Shares a snapshot without saving it, so that it works when storage is full. */
export async function shareCurrentData(app: App): Promise<void> {
  const snapshot = await app.enqueueWrite(async () => takeSnapshot(app));
  await shareSnapshot(app, snapshot.createdAt, encodeSnapshot(snapshot));
}
