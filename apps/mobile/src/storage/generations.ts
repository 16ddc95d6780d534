import { getKeyGeneration, getSettingsKey, INITIAL_GENERATION, isReadableRecord } from "./records";
import type { Store } from "./Store";

function listGenerations(keys: readonly string[]): string[] {
  return [...new Set(keys.flatMap((key) => getKeyGeneration(key) ?? []))].sort();
}

export function isGeneration(value: string | null): value is string {
  return value !== null && getKeyGeneration(getSettingsKey(value)) === value;
}

/** The live generation when its key is missing or corrupt. A generation is complete once it has settings. */
export function inferGeneration(keys: readonly string[]): string {
  const generations = listGenerations(keys);
  return (
    generations.filter((generation) => keys.includes(getSettingsKey(generation))).at(-1) ??
    generations[0] ??
    INITIAL_GENERATION
  );
}

export function getUnusedGeneration(keys: readonly string[], liveGeneration: string): string {
  const counter = Math.max(...[liveGeneration, ...listGenerations(keys)].map(Number)) + 1;
  return String(counter).padStart(INITIAL_GENERATION.length, "0");
}

/** Removes the records outside `liveGeneration`. Unreadable ones stay, unless `includesUnreadable`. */
export async function removeOtherGenerations(
  store: Store,
  liveGeneration: string,
  includesUnreadable = false
): Promise<void> {
  for (const key of await store.listKeys()) {
    if ((getKeyGeneration(key) ?? liveGeneration) === liveGeneration) continue;
    if (includesUnreadable || isReadableRecord(key, (await store.get(key)) ?? "")) await store.remove(key);
  }
}
