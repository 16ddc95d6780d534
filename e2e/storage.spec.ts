import { paths } from "../apps/mobile/src/navigation/paths";
import { getGroupKey, INITIAL_GENERATION } from "../apps/mobile/src/storage/records";
import { encodeStoreEntries } from "../apps/mobile/test/support/memoryStore";
import { createClass } from "../dev/demo/createClass";
import { addTournament } from "../dev/demo/createTournament";
import { getMatches, openReadyMatch } from "./support/board";
import { getButton, getSheet, getText } from "./support/locators";
import { expectDraftScore, selectLosingScore, validateScore } from "./support/score";
import { fillStorageQuota, openApp, readStoredGroups, seedStorage } from "./support/storage";
import { expect, test } from "./support/test";

const group = addTournament(addTournament(createClass(), { resultCount: Infinity }));
const [finishedEntry, runningEntry] = group.tournamentEntries;

test("a score refused by a full storage is saved once space is freed", async ({ page }) => {
  await openApp(page, [group], `/tournaments/${runningEntry.id}`);
  await fillStorageQuota(page);
  const groupsBefore = await readStoredGroups(page);
  await openReadyMatch(page);
  await selectLosingScore(page, "B", 7);
  await getButton(getSheet(page), "Validate").click();
  await expect(getSheet(page).getByRole("alert")).toContainText("Storage full – export or delete backups");
  expect(await readStoredGroups(page)).toEqual(groupsBefore);

  await getButton(getSheet(page), "Free up space").click();
  await Promise.all([page.waitForEvent("download"), getButton(page, /^Share current data/).click()]);
  await getButton(page, "Delete old tournaments").click();
  await getSheet(page).getByRole("checkbox", { name: finishedEntry.name }).click();
  await getButton(getSheet(page), "Delete 1 tournament").click();
  await getButton(getSheet(page), "Delete").click();
  await getButton(page, "Go back").click();

  await expectDraftScore(page, 11, 7);
  await validateScore(page);
  await page.reload();
  await expect(getMatches(page, "done")).toHaveAccessibleName(/ 11 versus .* 7,/);
});

test("an unreadable group is named and kept, and the others open", async ({ page }) => {
  const entries = encodeStoreEntries([group, createClass({ name: "4A" }, 1)]);
  const key = getGroupKey(INITIAL_GENERATION, group.id);
  const truncatedText = entries[key].slice(0, 500);
  await seedStorage(page, { ...entries, [key]: truncatedText });
  await page.goto("/");
  await expect(page.getByRole("alert")).toContainText("cannot read the group 5B");
  await expect(getText(page, "4A · 12")).toBeVisible();
  await getButton(page, "Restore a backup").click();
  await expect(page).toHaveURL("/backups");
  expect(await page.evaluate((storageKey) => localStorage.getItem(storageKey), key)).toBe(truncatedText);
});

test("a screen that cannot render offers a way out", async ({ page }) => {
  await openApp(
    page,
    [{ ...group, tournamentEntries: [{ ...finishedEntry, body: "{}" }] }],
    `/tournaments/${finishedEntry.id}`
  );
  await expect(getText(page, "This screen could not be shown")).toBeVisible();
  await getButton(page, "Open Backups").click();
  await expect(getButton(page, "Save now")).toBeVisible();
});

test("a second tab waits for the first, then reads what the first saved", async ({ page, context }) => {
  await openApp(page, [group], "/settings");
  await expect(page.getByRole("radio", { name: "Dark" })).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto("/settings");
  await expect(getText(secondPage, "open in another tab")).toBeVisible();
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.close();
  await expect(secondPage.getByRole("radio", { name: "Dark" })).toBeChecked();
});

test("no page title, and so no history entry, names a player", async ({ page }) => {
  const playerId = group.players[0].id;
  await openApp(page, [group], paths.toPlayerEditor(group.id, playerId));
  await expect(page).toHaveTitle("Edit player – ClassCourt");
  await page.goto(paths.toPlayerStats(group.id, playerId));
  await expect(page).toHaveTitle("Player statistics – ClassCourt");
});
