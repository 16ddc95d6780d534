import type { PdfDocument } from "@classcourt/domain/report";

import type { Store } from "../storage/Store";

interface Clock {
  getNow(): Date;
}

export interface IdSource {
  createId(): string;
  createRandomSeed(): number;
}

export interface Haptics {
  signalSuccess(): void;
  signalRefusal(): void;
}

export interface Alarm {
  /** Vibrates and plays the end-of-match sound. */
  playAlarm(): void;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface PickedFile {
  fileName: string;
  /** Known before the file is read. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  readText(): Promise<string>;
}

interface TextFile {
  fileName: string;
  mimeType: "text/csv" | "application/json";
  text: string;
}

export interface Files {
  /** Resolves to undefined when the pick is cancelled. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Opens the system share sheet; a browser without one downloads. Resolves to false on a known cancellation. */
  shareTextFile(file: TextFile): Promise<boolean>;
  /** Deletes the cached copies of picked and shared files. */
  clearCache(): Promise<void>;
}

export interface Printer {
  /** Renders A4 pages and opens the system share sheet; a browser opens its print dialog. */
  sharePdf(pdfDocument: PdfDocument): Promise<void>;
}

export interface BackupFile {
  fileName: string;
  byteCount: number;
}

/** Named text files that the system never purges. `writeFile` applies wholly or not at all. */
export interface BackupStore {
  listFiles(): Promise<BackupFile[]>;
  readFile(fileName: string): Promise<string>;
  /** Rejects with `StorageFull` when `text` does not fit. */
  writeFile(fileName: string, text: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

export interface InstanceLock {
  /** Resolves once this instance is the only writer. Calls `onBlocked` when it has to wait. */
  acquireLock(onBlocked: () => void): Promise<void>;
}

/** Everything that the app takes from the device. An entry point passes it to `registerApp`. */
export interface Services {
  store: Store;
  backupStore: BackupStore;
  instanceLock: InstanceLock;
  clock: Clock;
  ids: IdSource;
  haptics: Haptics;
  alarm: Alarm;
  clipboard: Clipboard;
  files: Files;
  printer: Printer;
}
