import { Directory, File, Paths } from "expo-file-system";

import { StorageFull } from "../storage/Store";
import type { BackupStore } from "./Services";

const TEMPORARY_FILE_NAME = "backup.tmp";
/** Upper bound of UTF-8 bytes per UTF-16 code unit. */
const MAX_BYTES_PER_CHARACTER = 3;

function openDirectory(): Directory {
  const directory = new Directory(Paths.document, "backups");
  directory.create({ idempotent: true });
  return directory;
}

export const backupStore: BackupStore = {
  listFiles: async () =>
    openDirectory()
      .list()
      .map((file) => ({ fileName: file.name, byteCount: file.size ?? 0 })),
  readFile: async (fileName) => new File(openDirectory(), fileName).text(),
  async writeFile(fileName, text) {
    // Only a complete file gets `fileName`. What an interrupted write leaves is in the same directory, so it
    // is excluded from iCloud and erased with the backups.
    const temporaryFile = new File(openDirectory(), TEMPORARY_FILE_NAME);
    try {
      temporaryFile.write(text);
      await temporaryFile.move(new File(openDirectory(), fileName));
    } catch (error) {
      const isFull = Paths.availableDiskSpace < text.length * MAX_BYTES_PER_CHARACTER;
      if (temporaryFile.exists) temporaryFile.delete();
      throw isFull ? new StorageFull(fileName, { cause: error }) : error;
    }
  },
  deleteFile: async (fileName) => new File(openDirectory(), fileName).delete()
};
