import type { Group } from "@classcourt/domain";

import type { BackupStore } from "../../src/services/Services";
import {
  encodeRecord,
  GENERATION_KEY,
  getGroupKey,
  getSettingsKey,
  INITIAL_GENERATION
} from "../../src/storage/records";
import { DEFAULT_SETTINGS, type Settings } from "../../src/storage/settings";
import type { Store } from "../../src/storage/Store";

/** The records of an install that holds `groups`. */
export function encodeStoreEntries(
  groups: readonly Group[],
  settings?: Partial<Settings>
): Record<string, string> {
  return {
    [GENERATION_KEY]: INITIAL_GENERATION,
    [getSettingsKey(INITIAL_GENERATION)]: encodeRecord({ ...DEFAULT_SETTINGS, ...settings }),
    ...Object.fromEntries(
      groups.map((group) => [getGroupKey(INITIAL_GENERATION, group.id), encodeRecord(group)])
    )
  };
}

export function createMemoryStore(
  entries: Record<string, string> = {}
): Store & { values: Map<string, string> } {
  const values = new Map(Object.entries(entries));
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
    listKeys: async () => [...values.keys()]
  };
}

export function createMemoryBackupStore(): BackupStore {
  const { values, set, remove } = createMemoryStore();
  return {
    listFiles: async () => [...values].map(([fileName, text]) => ({ fileName, byteCount: text.length })),
    readFile: async (fileName) =>
      values.get(fileName) ?? Promise.reject(new Error(`no backup has fileName "${fileName}"`)),
    writeFile: set,
    deleteFile: remove
  };
}
