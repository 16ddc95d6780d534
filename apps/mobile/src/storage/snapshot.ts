import {
  countRosterPlayers,
  createIntegerSchema,
  findGroupInconsistency,
  groupSchema,
  hasDuplicates,
  sumBy,
  timestampSchema,
  type Group
} from "@classcourt/domain";
import * as v from "valibot";

import { FORMAT_VERSION } from "./records";
import type { AppData } from "./repository";
import { settingsSchema } from "./settings";
import { StorageError } from "./StorageError";

const APP_IDENTIFIER = "classcourt";
const APP_IDENTIFIER_PATTERN = new RegExp(`^\\{\\s*"app"\\s*:\\s*"${APP_IDENTIFIER}"`);

/** The contents of a backup. */
export interface Snapshot extends AppData {
  createdAt: string;
}

export interface DataCounts {
  groupCount: number;
  playerCount: number;
  tournamentCount: number;
}

const headerSchema = v.object({ app: v.literal(APP_IDENTIFIER), formatVersion: createIntegerSchema(1) });
const snapshotSchema = v.object({
  createdAt: timestampSchema,
  settings: settingsSchema,
  groups: v.array(groupSchema)
});

export function countData(groups: readonly Group[]): DataCounts {
  return {
    groupCount: groups.length,
    playerCount: sumBy(groups, countRosterPlayers),
    tournamentCount: sumBy(groups, ({ tournamentEntries }) => tournamentEntries.length)
  };
}

export function encodeSnapshot({ createdAt, settings, groups }: Snapshot): string {
  return JSON.stringify({ app: APP_IDENTIFIER, formatVersion: FORMAT_VERSION, createdAt, settings, groups });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const code = text === "" || APP_IDENTIFIER_PATTERN.test(text) ? "backupTruncated" : "backupForeign";
    throw new StorageError(code, {}, `text of length ${text.length} is not JSON: ${error}`);
  }
}

function assertConsistency(groups: readonly Group[]): void {
  const records = groups.flatMap((group) => [group, ...group.tournamentEntries, ...group.cycles]);
  if (hasDuplicates(records.map(({ id }) => id))) {
    throw new StorageError("backupInconsistent", {}, "two groups, tournaments or cycles have the same id");
  }
  for (const group of groups) {
    const inconsistency = findGroupInconsistency(group);
    if (inconsistency) {
      throw new StorageError(
        "backupInconsistent",
        { groupName: group.name, part: inconsistency.part },
        `group ${group.id}: ${inconsistency.message}`
      );
    }
  }
}

/** Validates the whole of `text`, references included. Throws a `StorageError` whose code is the cause. */
export function decodeSnapshot(text: string): Snapshot {
  // trim also removes a byte order mark.
  const value = parseJson(text.trim());
  const header = v.safeParse(headerSchema, value);
  if (!header.success) throw new StorageError("backupForeign", {}, v.summarize(header.issues));
  const { formatVersion } = header.output;
  if (formatVersion > FORMAT_VERSION) {
    throw new StorageError(
      "backupNewer",
      { formatVersion },
      `formatVersion ${formatVersion} is above ${FORMAT_VERSION}`
    );
  }
  const snapshot = v.safeParse(snapshotSchema, value);
  if (!snapshot.success) throw new StorageError("backupInconsistent", {}, v.summarize(snapshot.issues));
  assertConsistency(snapshot.output.groups);
  return snapshot.output;
}
