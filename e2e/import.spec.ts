import { readFile } from "node:fs/promises";

import { paths } from "../apps/mobile/src/navigation/paths";
import { createClass } from "../dev/demo/createClass";
import { getButton, getSheet, getText, getTextbox, getToast } from "./support/locators";
import {
  chooseRosterFile,
  pastePlayers,
  readRosterFixture,
  readStoredPlayers,
  summarizePlayers
} from "./support/roster";
import { fillStorageQuota, openApp, readStoredGroups, releaseStorageQuota } from "./support/storage";
import { expect, test } from "./support/test";

const EXPECTED_ROSTERS = JSON.parse(readRosterFixture("expected.json").toString());
const emptyGroup = createClass({ playerCount: 0 });

test("acceptance 11: exported players come back, and a row with no first name is reported", async ({
  page
}) => {
  const group = createClass();
  await openApp(page, [group], paths.toImportExport(group.id));
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, "Players as CSV").click()
  ]);
  const exportedBytes = await readFile(await download.path());

  await page.goto(paths.toGroup(group.id));
  for (const label of ["Edit group", "Delete group", "Delete"]) await getButton(page, label).click();
  await expect(getText(page, "Create your first group")).toBeVisible();

  await getButton(page, /^Import/)
    .first()
    .click();
  await chooseRosterFile(
    page,
    download.suggestedFilename(),
    Buffer.concat([exportedBytes, Buffer.from("Durand;;M;2\r\n")])
  );
  await openPreview(page);
  await expect(getText(page, "Line 14 skipped: Durand")).toBeVisible();
  await expect(getText(page, "No first name")).toBeVisible();
  await getButton(page, "Import 12 players").click();
  await expect(getText(page, "Enter a name")).toBeVisible();
  await getTextbox(page, "New group name").fill("5B");
  await getButton(page, "Import 12 players").dblclick();
  await expect(getText(page, "6 F · 6 M")).toBeVisible();
  expect(await readStoredPlayers(page)).toEqual(summarizePlayers(group.players));
});

/** A tablet shows the preview beside the columns. */
async function openPreview(page) {
  if (test.info().project.name === "phone") await getButton(page, "Preview").click();
}

for (const fileName of Object.keys(EXPECTED_ROSTERS).filter((name) => name.startsWith("paste_"))) {
  test(`pasting ${fileName} adds its players`, async ({ page }) => {
    await openApp(page, [emptyGroup], paths.toGroup(emptyGroup.id));
    await pastePlayers(page, readRosterFixture(fileName).toString());
    const expectedPlayers = EXPECTED_ROSTERS[fileName].players.filter(({ isDuplicate }) => !isDuplicate);
    expect(await readStoredPlayers(page)).toEqual(summarizePlayers(expectedPlayers));
  });
}

test("the preview of the clipboard names defaults, swaps guesses and lets a duplicate in", async ({
  page,
  context
}) => {
  const group = createClass({ playerCount: 1 });
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openApp(page, [group], paths.toPasteList(group.id));
  await page.evaluate(() => navigator.clipboard.writeText("MARTIN Lea F 1\nDurand Tom"));
  await getButton(page, "Paste").click();
  await expect(getText(page, "No level for 1 player: set to 2")).toBeVisible();
  await getButton(page, "Swap first and last names").click();
  const duplicate = page.getByRole("checkbox", { name: /Duplicate: already in the group/ });
  await expect(duplicate).not.toBeChecked();
  await duplicate.click();
  await getButton(page, "Go back").click();
  await getButton(page, "Keep editing").click();

  await fillStorageQuota(page);
  await getButton(page, "Add 2 players").click();
  await expect(getText(page, "Storage full – export or delete backups")).toBeVisible();
  await releaseStorageQuota(page);
  await getButton(page, "Add 2 players").click();
  await expect(getToast(page)).toContainText("2 players added to 5B");
  expect(await readStoredPlayers(page)).toEqual(["Lea|MARTIN|F|1", "Léa|Martin|F|4", "Tom|Durand|X|2"]);
});

test("a changed mapping imports into an existing group, and no other column is stored", async ({ page }) => {
  await openApp(page, [emptyGroup], paths.toImportExport());
  await chooseRosterFile(page, "pronote_separate_name_columns.csv");
  await expect(getButton(page, "First name: Prénom")).toContainText("Mohamed Ilyes, Maëlys");
  await getButton(page, "Last name: Nom").click();
  await getSheet(page)
    .getByRole("radio", { name: /^No column/ })
    .click();
  await openPreview(page);
  await page.getByRole("radio", { name: "5B" }).click();
  await getButton(page, "Import 8 players to 5B").click();
  await expect(getButton(page, "Edit Anne Charlotte")).toBeVisible();
  expect(await readStoredPlayers(page)).toContain("Loïc||M|2");
  expect(JSON.stringify(await readStoredGroups(page))).not.toMatch(/\/2014|GUERVAZEC/);
});

test("an oversized file, a workbook and a 401st player are refused with the next step", async ({ page }) => {
  await openApp(page, [emptyGroup], paths.toImportExport(emptyGroup.id));
  await chooseRosterFile(page, "school.csv", Buffer.alloc(2_000_001, "a"));
  await expect(getText(page, "A class list can be 2 MB at most")).toBeVisible();
  await chooseRosterFile(page, "class.xlsx", Buffer.from("PK\u0003\u0004\u0014\u0000"));
  await expect(getText(page, "Save it as CSV from your spreadsheet, or paste the names")).toBeVisible();

  await chooseRosterFile(
    page,
    "year.csv",
    Buffer.from(Array.from({ length: 401 }, (_, index) => `Léa${index}`).join("\n"))
  );
  await openPreview(page);
  await getButton(page, "Import 401 players to 5B").click();
  await expect(getText(page, "400 players at most")).toBeVisible();
  expect(await readStoredPlayers(page)).toEqual([]);
});
