import { z } from "zod";

export const FORMAT_VERSION = 1;
export const GENERATION_KEY = "generation";
/** The generation of an install that has never been restored. */
export const INITIAL_GENERATION = "000000000000";

export type UnreadableCause = "corrupt" | "newerVersion";

const envelopeSchema = z.object({ formatVersion: z.int().min(1), data: z.unknown() });

export function getSettingsKey(generation: string): string {
  return `${generation}/settings`;
}

export function getGroupKey(generation: string, groupId: string): string {
  return `${generation}/group/${groupId}`;
}

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

export function decodeRecord<Data>(
  text: string,
  schema: z.ZodType<Data>
): { data: Data } | { cause: UnreadableCause } {
  try {
    const { formatVersion, data } = envelopeSchema.parse(JSON.parse(text));
    return formatVersion > FORMAT_VERSION ? { cause: "newerVersion" } : { data: schema.parse(data) };
  } catch {
    return { cause: "corrupt" };
  }
}
