import { CodedError, type GroupPart } from "@classcourt/domain";

export interface StorageErrorValues {
  groupTooLarge: { byteCount: number };
  settingsUnreadable: { key: string };
  restoreInterrupted: object;
  backupTooLarge: { byteCount: number };
  backupTruncated: object;
  backupForeign: object;
  backupNewer: { formatVersion: number };
  backupInconsistent: { groupName?: string; part?: GroupPart };
}

export class StorageError<
  Code extends keyof StorageErrorValues = keyof StorageErrorValues
> extends CodedError<Code, StorageErrorValues[Code]> {
  override readonly name = "StorageError";
}
