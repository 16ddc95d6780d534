import { readFileSync } from "node:fs";
import type { PlayerInput } from "@classcourt/domain";
import { expect, type Page } from "@playwright/test";

import { getButton, getSheet, getTextbox } from "./locators";
import { readStoredGroups } from "./storage";

const GENDER_NAMES = { F: "Female", M: "Male", X: "Other" };

export function readRosterFixture(fileName: string): Buffer {
  return readFileSync(require.resolve(`../../packages/domain/test/csv/fixtures/${fileName}`));
}

/** From Home. Ends on the new group's screen. */
export async function createGroupFromHome(page: Page, name: string): Promise<void> {
  await getButton(page, "New group").click();
  await getTextbox(page, "Group name").fill(name);
  await getButton(page, "Create group").click();
  await expect(getButton(page, "Add player")).toBeVisible();
}

/** In the open "Add players" sheet, which stays open. */
export async function submitPlayerForm(page: Page, player: PlayerInput): Promise<void> {
  const sheet = getSheet(page);
  await getTextbox(page, "First name").fill(player.firstName);
  await getTextbox(page, "Last name").fill(player.lastName);
  await sheet.getByRole("radio", { name: GENDER_NAMES[player.gender], exact: true }).click();
  await sheet.getByRole("radio", { name: `Level ${player.level}` }).click();
  await getButton(sheet, "Add").click();
  await expect(getTextbox(page, "First name")).toHaveValue("");
}

/** From a group's screen, and back to it. */
export async function pastePlayers(page: Page, text: string): Promise<void> {
  await getButton(page, "Paste a list").click();
  await getTextbox(page, "Names, one per line").fill(text);
  await getButton(page, /^Add \d+ players?$/).click();
  await expect(getButton(page, "Add player")).toBeVisible();
}

/** From the Import/Export screen. */
export async function chooseRosterFile(
  page: Page,
  name: string,
  buffer = readRosterFixture(name)
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, "Choose a CSV file").click()
  ]);
  await fileChooser.setFiles({ name, buffer, mimeType: "application/octet-stream" });
}

/** Sorted "first|last|gender|level" strings. */
export function summarizePlayers(players: readonly PlayerInput[]): string[] {
  return players
    .map(({ firstName, lastName, gender, level }) => [firstName, lastName, gender, level].join("|"))
    .sort();
}

export async function readStoredPlayers(page: Page): Promise<string[]> {
  return summarizePlayers((await readStoredGroups(page)).flatMap(({ players }) => players));
}
