import { groupSchema, MAX_GROUP_RECORD_BYTES, type Group } from "@classcourt/domain";
import type { z } from "zod";

import {
  decodeRecord,
  encodeRecord,
  GENERATION_KEY,
  getGroupKey,
  getSettingsKey,
  INITIAL_GENERATION,
  type UnreadableCause
} from "./records";
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "./settings";
import { StorageError } from "./StorageError";
import type { Store } from "./Store";

export interface UnreadableRecord {
  key: string;
  cause: UnreadableCause;
}

export interface StoredData {
  settings: Settings;
  groups: readonly Group[];
  unreadableRecords: readonly UnreadableRecord[];
}

export interface Repository {
  loadData(): Promise<StoredData>;
  saveGroup(group: Group): Promise<void>;
  removeGroup(groupId: string): Promise<void>;
  saveSettings(settings: Settings): Promise<void>;
}

export function createRepository(store: Store): Repository {
  let generation = INITIAL_GENERATION;

  async function loadData(): Promise<StoredData> {
    generation = (await store.get(GENERATION_KEY)) ?? INITIAL_GENERATION;
    const unreadableRecords: UnreadableRecord[] = [];

    async function readRecord<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | undefined> {
      const text = await store.get(key);
      if (text === null) return undefined;
      const record = decodeRecord(text, schema);
      if ("data" in record) return record.data;
      unreadableRecords.push({ key, cause: record.cause });
      return undefined;
    }

    const groupKeys = (await store.listKeys()).filter((key) => key.startsWith(getGroupKey(generation, "")));
    const groups = await Promise.all(groupKeys.map((key) => readRecord(key, groupSchema)));
    const settings = (await readRecord(getSettingsKey(generation), settingsSchema)) ?? DEFAULT_SETTINGS;
    return { settings, groups: groups.filter((group) => group !== undefined), unreadableRecords };
  }

  return {
    loadData,
    async saveGroup(group) {
      const text = encodeRecord(group);
      if (text.length > MAX_GROUP_RECORD_BYTES) {
        throw new StorageError(
          "groupTooLarge",
          { byteCount: text.length },
          `group ${group.id} takes ${text.length} bytes, above ${MAX_GROUP_RECORD_BYTES}`
        );
      }
      await store.set(getGroupKey(generation, group.id), text);
    },
    removeGroup: (groupId) => store.remove(getGroupKey(generation, groupId)),
    saveSettings: (settings) => store.set(getSettingsKey(generation), encodeRecord(settings))
  };
}
