import { readFile } from "node:fs/promises";

import { DEFAULT_SETTINGS } from "../apps/mobile/src/storage/settings";
import { encodeSnapshot } from "../apps/mobile/src/storage/snapshot";
import { createClass } from "../dev/demo/createClass";
import { addTournament } from "../dev/demo/createTournament";
import { confirmRestore, pickBackupFile } from "./support/backups";
import { playBoardMatches, readPositions, openBoardOption } from "./support/board";
import { installTestClock } from "./support/clock";
import { openBoardFromHome } from "./support/home";
import { getButton, getSheet, getText } from "./support/locators";
import { fillStorageQuota, openApp, readStoredGroups } from "./support/storage";
import { expect, test } from "./support/test";

const group = addTournament(createClass(), { resultCount: 20 });
const storedGroups = [JSON.parse(JSON.stringify(group))];

function createBackupText(groups) {
  return encodeSnapshot({ createdAt: "2027-01-05T10:00:00.000Z", settings: DEFAULT_SETTINGS, groups });
}

test("acceptance 12: restoring a backup brings back a deleted tournament", async ({ page }) => {
  await openApp(page, [group], "/backups");
  await getButton(page, "Save now").click();
  await expect(page.getByTestId("backup")).toContainText(/\d kB1 group · 12 players · 1 tournament/);
  await getButton(page, "Go back").click();
  await openBoardFromHome(page);
  await openBoardOption(page, "Delete[^,]*");
  await getButton(getSheet(page), /^Delete/).click();
  await expect(getText(page, "5B · 12")).toBeVisible();
  await expect(page.getByTestId("running-session")).toHaveCount(0);

  await getButton(page, "Backups").click();
  await getButton(page, /^Restore the backup/).click();
  await expect(getSheet(page)).toContainText(/1 tournament.*replaces.*0 tournaments/);
  await confirmRestore(page);
  await expect(page.getByTestId("running-session")).toContainText("20 of 24 matches");
  await page.goto("/backups");
  expect(await readStoredGroups(page)).toEqual(storedGroups);
  await expect(page.getByTestId("backup").first()).toContainText(/Before a restore.*0 tournaments/);

  await getButton(page, /^Delete the backup/)
    .first()
    .click();
  await getButton(getSheet(page), "Delete backup").click();
  await expect(page.getByTestId("backup")).toHaveCount(1);
});

test("a shared backup continues on another device", async ({ page, browser }) => {
  await openApp(page, [group], "/backups");
  await getButton(page, "Save now").click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, /^Share the backup/).click()
  ]);
  expect(download.suggestedFilename()).toMatch(/^ClassCourt backup \d{4}-\d\d-\d\d \d\dh\d\d\.json$/);

  const otherPage = await browser.newPage();
  await installTestClock(otherPage.context());
  await otherPage.goto("/backups");
  await pickBackupFile(otherPage, await readFile(await download.path(), "utf8"));
  await confirmRestore(otherPage);
  await openBoardFromHome(otherPage);
  expect(await playBoardMatches(otherPage)).toBe(4);
  expect(await readPositions(otherPage)).toHaveLength(12);
  await otherPage.close();
});

test("a bad backup file is refused with its cause", async ({ page }) => {
  await openApp(page, [group], "/backups");
  const text = createBackupText([group]);
  for (const [fileText, message] of [
    [text.slice(0, 900), "incomplete or damaged"],
    ["Nom;Prénom", "not a ClassCourt backup"],
    [text.replace('"formatVersion":1', '"formatVersion":2'), "newer ClassCourt"],
    [createBackupText([{ ...group, players: group.players.slice(1) }]), "in the tournaments of 5B"]
  ]) {
    await pickBackupFile(page, fileText);
    await expect(page.getByRole("alert")).toContainText(message);
  }
  expect(await readStoredGroups(page)).toEqual(storedGroups);
});

test("a restore that does not fit beside the current data offers to erase first", async ({ page }) => {
  await openApp(page, [group], "/backups");
  await fillStorageQuota(page);
  await pickBackupFile(page, createBackupText([createClass({ name: "4A" }, 1)]));
  await getButton(getSheet(page), "Restore").click();
  await expect(getSheet(page)).toContainText("nothing was changed");
  expect(await readStoredGroups(page)).toEqual(storedGroups);
  await confirmRestore(page, "Back up, erase and restore");
  await expect(getText(page, "4A · 12")).toBeVisible();
});

test("Erase all data leaves no record and no backup", async ({ page }) => {
  await openApp(page, [group], "/settings");
  await getButton(page, /^Backups/).click();
  await getButton(page, "Save now").click();
  await expect(page.getByTestId("backup")).toBeVisible();
  await getButton(page, "Go back").click();
  await getButton(page, /^Erase all data/).click();
  await getButton(getSheet(page), "Erase everything").click();
  await expect(getText(page, "Create your first group")).toBeVisible();
  await page.goto("/backups");
  await expect(getText(page, "No backup yet")).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(["generation"]);
});

test("a backup is saved after the browser has closed the database connection", async ({ page, baseURL }) => {
  await openApp(page, [group], "/backups");
  await expect(getText(page, "No backup yet")).toBeVisible();
  // The browser closes this second connection together with the app's.
  const observer = await page.evaluateHandle(async () => {
    const request = indexedDB.open("classcourt-backups");
    await new Promise((resolve) => (request.onsuccess = resolve));
    return { request, closure: new Promise((resolve) => (request.result.onclose = () => resolve(null))) };
  });
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", { origin: baseURL, storageTypes: "indexeddb" });
  await observer.evaluate(({ closure }) => closure);
  await getButton(page, "Save now").click();
  await expect(page.getByTestId("backup")).toBeVisible();
});
