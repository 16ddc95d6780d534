import { MAX_GROUP_RECORD_BYTES, type Group } from "@classcourt/domain";
import type * as v from "valibot";

import { getUnusedGeneration, inferGeneration, isGeneration, removeOtherGenerations } from "./generations";
import {
  decodeRecord,
  encodeRecord,
  GENERATION_KEY,
  getGroupKey,
  getSettingsKey,
  groupRecordSchema,
  INITIAL_GENERATION,
  type UnreadableCause
} from "./records";
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "./settings";
import { StorageError } from "./StorageError";
import type { Store } from "./Store";

export interface UnreadableRecord {
  key: string;
  cause: UnreadableCause;
  /** Present when the record is a group's and its name is still legible. */
  groupName?: string;
}

export interface AppData {
  settings: Settings;
  groups: readonly Group[];
}

export interface StoredData extends AppData {
  unreadableRecords: readonly UnreadableRecord[];
  /** True when the last `replaceData` stored nothing. A new install or a reset `Store` is not erased. */
  isErased: boolean;
}

export interface Repository {
  loadData(): Promise<StoredData>;
  saveGroup(group: Group): Promise<void>;
  removeGroup(groupId: string): Promise<void>;
  saveSettings(settings: Settings): Promise<void>;
  /** Replaces every record, atomically. Unreadable records are set aside, or removed with `erasesUnreadable`. */
  replaceData(data: Partial<AppData>, erasesUnreadable?: boolean): Promise<void>;
}

const GROUP_NAME_PATTERN = /"data":\{"name":"([^"\\]{1,40})"/;

function encodeGroup(group: Group): string {
  const text = encodeRecord(group);
  if (text.length <= MAX_GROUP_RECORD_BYTES) return text;
  throw new StorageError(
    "groupTooLarge",
    { byteCount: text.length },
    `group ${group.id} takes ${text.length} bytes, above ${MAX_GROUP_RECORD_BYTES}`
  );
}

/** For maintenance writes, which change no live record and which the next start repeats. */
function ignoreFailure(): void {}

export function createRepository(store: Store): Repository {
  let generation = INITIAL_GENERATION;

  async function loadData(): Promise<StoredData> {
    const [storedGeneration, keys] = await Promise.all([store.get(GENERATION_KEY), store.listKeys()]);
    generation = isGeneration(storedGeneration) ? storedGeneration : inferGeneration(keys);
    await (
      generation === storedGeneration
        ? removeOtherGenerations(store, generation)
        : store.set(GENERATION_KEY, generation)
    ).catch(ignoreFailure);
    const unreadableRecords: UnreadableRecord[] = [];

    async function readRecord<Data>(
      key: string,
      schema: v.GenericSchema<unknown, Data>
    ): Promise<Data | undefined> {
      // A failed read affects its own record only, which is then reported as corrupt.
      const text = await store.get(key).catch(() => "");
      if (text === null) return undefined;
      const record = decodeRecord(text, schema);
      if ("data" in record) return record.data;
      unreadableRecords.push({ key, cause: record.cause, groupName: GROUP_NAME_PATTERN.exec(text)?.[1] });
      return undefined;
    }

    const groupKeys = keys.filter((key) => key.startsWith(getGroupKey(generation, "")));
    const groups = await Promise.all(groupKeys.map((key) => readRecord(key, groupRecordSchema)));
    const settings = (await readRecord(getSettingsKey(generation), settingsSchema)) ?? DEFAULT_SETTINGS;
    const isErased = generation !== INITIAL_GENERATION && !keys.includes(getSettingsKey(generation));
    return { settings, groups: groups.filter((group) => group !== undefined), unreadableRecords, isErased };
  }

  async function replaceData(
    { settings, groups = [] }: Partial<AppData>,
    erasesUnreadable = false
  ): Promise<void> {
    const nextGeneration = getUnusedGeneration(await store.listKeys(), generation);
    try {
      for (const group of groups) await store.set(getGroupKey(nextGeneration, group.id), encodeGroup(group));
      if (settings) await store.set(getSettingsKey(nextGeneration), encodeRecord(settings));
      await store.set(GENERATION_KEY, nextGeneration);
      generation = nextGeneration;
    } finally {
      await removeOtherGenerations(
        store,
        generation,
        erasesUnreadable && generation === nextGeneration
      ).catch(ignoreFailure);
    }
  }

  return {
    loadData,
    replaceData,
    saveGroup: async (group) => store.set(getGroupKey(generation, group.id), encodeGroup(group)),
    removeGroup: (groupId) => store.remove(getGroupKey(generation, groupId)),
    saveSettings: (settings) => store.set(getSettingsKey(generation), encodeRecord(settings))
  };
}
