import { createClass } from "../../../../dev/demo/createClass";
import { listBackups, saveBackup, shareBackup, shareCurrentData } from "../../src/state/backupCommands";
import {
  eraseAllData,
  eraseAndRestoreSnapshot,
  pickBackupFile,
  readBackup,
  restoreSnapshot
} from "../../src/state/restoreCommands";
import { DEFAULT_SETTINGS } from "../../src/storage/settings";
import { StorageFull } from "../../src/storage/Store";
import { createTestServices, readAppData, startApp } from "../support/testServices";

const group = createClass();
const snapshot = {
  createdAt: "2027-01-05T10:00:00.000Z",
  settings: DEFAULT_SETTINGS,
  groups: [createClass({ name: "4A" }, 1)]
};

test("a restore backs up the current data, and changes nothing when that backup fails", async () => {
  const app = await startApp(createTestServices([group]));
  jest.spyOn(app.services.backupStore, "writeFile").mockRejectedValueOnce(new StorageFull("backup"));
  await expect(restoreSnapshot(app, snapshot)).rejects.toThrow(StorageFull);
  expect(readAppData(await startApp(app.services)).groups).toEqual([group]);

  await restoreSnapshot(app, snapshot);
  const [backup] = await listBackups(app);
  expect(backup).toMatchObject({ kind: "automatic", groupCount: 1, playerCount: 12, tournamentCount: 0 });
  expect((await readBackup(app, backup)).groups).toEqual([group]);
});

test("erase and restore rolls back when the snapshot does not fit by itself", async () => {
  const app = await startApp(createTestServices([group]));
  const { set } = app.services.store;
  app.services.store.set = (key, value) =>
    key.endsWith(snapshot.groups[0].id) ? Promise.reject(new StorageFull(key)) : set(key, value);
  await expect(eraseAndRestoreSnapshot(app, snapshot)).rejects.toThrow(StorageFull);
  expect(readAppData(app).groups).toEqual([group]);
  expect(readAppData(await startApp(app.services)).groups).toEqual([group]);
});

test("a rollback that fails is reported as an interruption, and the backup has the data", async () => {
  const app = await startApp(createTestServices([group]));
  const { set } = app.services.store;
  app.services.store.set = (key, value) =>
    key.includes("/group/") ? Promise.reject(new StorageFull(key)) : set(key, value);
  await expect(eraseAndRestoreSnapshot(app, snapshot)).rejects.toMatchObject({ code: "restoreInterrupted" });
  expect((await readBackup(app, (await listBackups(app))[0])).groups).toEqual([group]);
});

test("an erase that cannot delete a backup leaves the groups in view", async () => {
  const app = await startApp(createTestServices([group]));
  await saveBackup(app);
  jest.spyOn(app.services.backupStore, "deleteFile").mockRejectedValueOnce(new Error("EIO"));
  await expect(eraseAllData(app)).rejects.toThrow("EIO");
  expect(readAppData(await startApp(app.services)).groups).toEqual([group]);
});

test("a cancelled pick gives nothing, and an oversized file is refused unread and its copy deleted", async () => {
  const app = await startApp(createTestServices());
  await expect(pickBackupFile(app)).resolves.toBeUndefined();
  const readText = jest.fn();
  app.services.files.pickFile.mockResolvedValueOnce({ byteCount: 50_000_001, readText });
  await expect(pickBackupFile(app)).rejects.toMatchObject({ code: "backupTooLarge" });
  expect(readText).not.toHaveBeenCalled();
  expect(app.services.files.clearCache).toHaveBeenCalledTimes(1);
});

test("lastShare keeps the date of the newest snapshot that was shared", async () => {
  const app = await startApp(createTestServices([group]));
  const getLastShare = () => app.state.getState().settings.lastShare;
  await saveBackup(app);
  const [backup] = await listBackups(app);
  const sharedAt = "2027-03-01T09:00:00.000Z";
  app.services.clock.getNow = () => new Date(sharedAt);

  app.services.files.shareTextFile.mockResolvedValueOnce(false);
  await shareCurrentData(app);
  expect(getLastShare()).toBeUndefined();
  await shareBackup(app, backup);
  expect(getLastShare()).toEqual({ sharedAt, snapshotAt: backup.createdAt });
  await shareCurrentData(app);
  await shareBackup(app, backup);
  expect(getLastShare()).toEqual({ sharedAt, snapshotAt: sharedAt });
});
