import { openDB, type IDBPDatabase } from "idb";

import { StorageFull } from "../storage/Store";
import type { BackupFile, BackupStore } from "./Services";

/** `files` is apart from `texts`, so that a listing reads no backup. */
interface BackupDatabase {
  files: { key: string; value: BackupFile };
  texts: { key: string; value: string };
}

let connection: Promise<IDBPDatabase<BackupDatabase>> | undefined;

/** A browser can refuse or close the connection, and the next call must then open another. */
function resetConnection(): void {
  connection = undefined;
}

function openDatabase(): Promise<IDBPDatabase<BackupDatabase>> {
  connection ??= openDB<BackupDatabase>("classcourt-backups", 1, {
    upgrade(database) {
      database.createObjectStore("files", { keyPath: "fileName" });
      database.createObjectStore("texts");
    },
    terminated: resetConnection
  });
  connection.catch(resetConnection);
  return connection;
}

export const backupStore: BackupStore = {
  listFiles: async () => (await openDatabase()).getAll("files"),
  async readFile(fileName) {
    const text = await (await openDatabase()).get("texts", fileName);
    if (text === undefined) throw new Error(`no backup has fileName "${fileName}"`);
    return text;
  },
  async writeFile(fileName, text) {
    const transaction = (await openDatabase()).transaction(["files", "texts"], "readwrite", {
      durability: "strict"
    });
    await Promise.all([
      transaction.objectStore("texts").put(text, fileName),
      transaction.objectStore("files").put({ fileName, byteCount: new Blob([text]).size }),
      transaction.done
    ]).catch((error: DOMException) => {
      throw error.name === "QuotaExceededError" ? new StorageFull(fileName, { cause: error }) : error;
    });
  },
  async deleteFile(fileName) {
    const transaction = (await openDatabase()).transaction(["files", "texts"], "readwrite");
    await Promise.all([
      transaction.objectStore("texts").delete(fileName),
      transaction.objectStore("files").delete(fileName),
      transaction.done
    ]);
  }
};
