import type { GroupPart } from "@classcourt/domain";

export interface StorageErrorValues {
  groupTooLarge: { byteCount: number };
  settingsUnreadable: { key: string };
  backupTooLarge: { byteCount: number };
  backupTruncated: object;
  backupForeign: object;
  backupNewer: { formatVersion: number };
  backupInconsistent: { groupName?: string; part?: GroupPart };
}

export class StorageError<Code extends keyof StorageErrorValues = keyof StorageErrorValues> extends Error {
  override readonly name = "StorageError";
  readonly code: Code;
  readonly values: StorageErrorValues[Code];

  constructor(code: Code, values: StorageErrorValues[Code], message: string) {
    super(message);
    this.code = code;
    this.values = values;
  }
}
