import { createIntegerSchema, groupSchema, loadTournament } from "@classcourt/domain";
import * as v from "valibot";

import { settingsSchema } from "./settings";

export const FORMAT_VERSION = 1;
export const GENERATION_KEY = "generation";
/** Generations are counters of fixed length, so switching to the next needs no free space. */
export const INITIAL_GENERATION = "000000000000";

const RECORD_KEY_PATTERN = /^(\d{12})\/(settings|group\/.+)$/;

export type UnreadableCause = "corrupt" | "newerVersion";
type DecodedRecord<Data> = { data: Data } | { cause: UnreadableCause };

const envelopeSchema = v.object({ formatVersion: createIntegerSchema(1), data: v.optional(v.unknown()) });

export function getSettingsKey(generation: string): string {
  return `${generation}/settings`;
}

export function getGroupKey(generation: string, groupId: string): string {
  return `${generation}/group/${groupId}`;
}

/** Undefined when `key` is not the key of a record. */
export function getKeyGeneration(key: string): string | undefined {
  return RECORD_KEY_PATTERN.exec(key)?.[1];
}

export function isSettingsKey(key: string): boolean {
  return RECORD_KEY_PATTERN.exec(key)?.[2] === "settings";
}

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

export function decodeRecord<Data>(
  text: string,
  schema: v.GenericSchema<unknown, Data>
): DecodedRecord<Data> {
  try {
    const { formatVersion, data } = v.parse(envelopeSchema, JSON.parse(text));
    return formatVersion > FORMAT_VERSION ? { cause: "newerVersion" } : { data: v.parse(schema, data) };
  } catch {
    return { cause: "corrupt" };
  }
}

/** Running tournaments are decoded with their group, because Home shows them. */
export const groupRecordSchema = v.pipe(
  groupSchema,
  v.check(({ tournamentEntries }) =>
    tournamentEntries.every((entry) => entry.status === "done" || loadTournament(entry))
  )
);

export function isReadableRecord(key: string, text: string): boolean {
  return "data" in decodeRecord<unknown>(text, isSettingsKey(key) ? settingsSchema : groupRecordSchema);
}
