import { groupSchema, loadTournament } from "@classcourt/domain";
import { z } from "zod";

import { settingsSchema } from "./settings";

export const FORMAT_VERSION = 1;
export const GENERATION_KEY = "generation";
/** Generations are counters of fixed length, so switching to the next needs no free space. */
export const INITIAL_GENERATION = "000000000000";

const RECORD_KEY_PATTERN = /^(\d{12})\/(settings|group\/.+)$/;

export type UnreadableCause = "corrupt" | "newerVersion";
type DecodedRecord<Data> = { data: Data } | { cause: UnreadableCause };

const envelopeSchema = z.object({ formatVersion: z.int().min(1), data: z.unknown().optional() });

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

export function decodeRecord<Data>(text: string, schema: z.ZodType<Data>): DecodedRecord<Data> {
  try {
    const { formatVersion, data } = envelopeSchema.parse(JSON.parse(text));
    return formatVersion > FORMAT_VERSION ? { cause: "newerVersion" } : { data: schema.parse(data) };
  } catch {
    return { cause: "corrupt" };
  }
}

/** Running tournaments are decoded with their group, because Home shows them. */
export const groupRecordSchema = groupSchema.refine(({ tournamentEntries }) =>
  tournamentEntries.every((entry) => entry.status === "done" || loadTournament(entry))
);

export function isReadableRecord(key: string, text: string): boolean {
  return "data" in decodeRecord<unknown>(text, isSettingsKey(key) ? settingsSchema : groupRecordSchema);
}
