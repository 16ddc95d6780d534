import { listTournaments, type Group, type MatchResult, type Tournament } from "@classcourt/domain";
import type { Page } from "@playwright/test";

import type { Settings } from "../../apps/mobile/src/storage/settings";
import { encodeStoreEntries } from "../../apps/mobile/test/support/memoryStore";

/** Writes raw records into the origin's storage, without starting the app. */
export async function seedStorage(page: Page, entries: Record<string, string>): Promise<void> {
  await page.goto("/icon-192.png");
  await page.evaluate(
    (records) => Object.entries(records).forEach(([key, value]) => localStorage.setItem(key, value)),
    entries
  );
}

/** Stores `groups`, then opens the app at `path`. */
export async function openApp(
  page: Page,
  groups: Group[],
  path = "/",
  settings?: Partial<Settings>
): Promise<void> {
  await seedStorage(page, encodeStoreEntries(groups, settings));
  await page.goto(path);
}

export function readStoredGroups(page: Page): Promise<Group[]> {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.includes("/group/"))
      .map(([, value]) => JSON.parse(value).data)
  );
}

/** The stored tournaments of the first group. */
export async function readTournaments(page: Page): Promise<Tournament[]> {
  return listTournaments((await readStoredGroups(page))[0]);
}

/** The stored outcomes of the first tournament, in their order of entry. */
export async function readOutcomes(page: Page): Promise<MatchResult[]> {
  return (await readTournaments(page))[0].results.map(({ outcome }) => outcome);
}

const FILLER_KEY = "filler";

/** Fills the real localStorage quota, so that any write that grows a record fails. */
export async function fillStorageQuota(page: Page): Promise<void> {
  await page.evaluate((key) => {
    let length = 0;
    for (let step = 2 ** 23; step >= 1; step /= 2) {
      try {
        localStorage.setItem(key, "x".repeat(length + step));
        length += step;
      } catch {
        // The value exceeds the quota: the binary search continues with a smaller step.
      }
    }
  }, FILLER_KEY);
}

export async function releaseStorageQuota(page: Page): Promise<void> {
  await page.evaluate((key) => localStorage.removeItem(key), FILLER_KEY);
}
