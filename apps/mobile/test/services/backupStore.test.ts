import { File, Paths } from "expo-file-system";

import { backupStore } from "../../src/services/backupStore";
import { listBackups } from "../../src/state/backupCommands";
import { eraseAllData } from "../../src/state/restoreCommands";
import { StorageFull } from "../../src/storage/Store";
import { createTestServices, startApp } from "../support/testServices";

afterEach(() => jest.restoreAllMocks());

test("a backup is written to the document directory, listed, read and deleted", async () => {
  await backupStore.writeFile("first.json", '"Léa"');
  expect(new File(Paths.document, "backups", "first.json").exists).toBe(true);
  expect(await backupStore.listFiles()).toEqual([{ fileName: "first.json", byteCount: 6 }]);
  expect(await backupStore.readFile("first.json")).toBe('"Léa"');
  await backupStore.deleteFile("first.json");
  expect(await backupStore.listFiles()).toEqual([]);
});

test("a write that fills the disk is StorageFull, and leaves no partial file", async () => {
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(0);
  jest.spyOn(File.prototype, "write").mockImplementation(function () {
    this.create();
    throw new Error("ENOSPC");
  });
  await expect(backupStore.writeFile("second.json", "{}")).rejects.toThrow(StorageFull);
  expect(await backupStore.listFiles()).toEqual([]);
  expect(Paths.document.list().map(({ name }) => name)).toEqual(["backups"]);
});

test("the file of a write that was killed is not a backup, and Erase all data deletes it", async () => {
  jest.spyOn(File.prototype, "move").mockReturnValue(new Promise(() => undefined));
  void backupStore.writeFile("1_manual_1_12_0_id.json", '"Léa"');
  const app = await startApp(createTestServices([], { backupStore }));
  expect(await backupStore.listFiles()).toHaveLength(1);
  expect(await listBackups(app)).toEqual([]);
  await eraseAllData(app);
  expect(await backupStore.listFiles()).toEqual([]);
  expect(Paths.document.list().map(({ name }) => name)).toEqual(["backups"]);
});
