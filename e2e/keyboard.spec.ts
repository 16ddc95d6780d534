import type { Locator, Page } from "@playwright/test";

import { createClass } from "../dev/demo/createClass";
import { addTournament } from "../dev/demo/createTournament";
import { getMatches, getPositionRows, readPositions } from "./support/board";
import { getButton, getSheet, getTextbox } from "./support/locators";
import { openApp } from "./support/storage";
import { expect, test } from "./support/test";

const MAX_TAB_COUNT = 60;

test.use({ hasTouch: false });

/** Presses Tab until `control` has the focus, and checks that it shows a focus ring in the viewport. */
async function tabToControl(control: Locator): Promise<void> {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
  await expect(control).toHaveCSS("outline", /solid 2px/);
}

async function activateControl(control: Locator, key = "Enter"): Promise<void> {
  await tabToControl(control);
  await control.page().keyboard.press(key);
}

async function expectHeadingFocus(page: Page, name: string | RegExp): Promise<void> {
  await expect(page.getByRole("heading", { name, level: 1 }).last()).toBeFocused();
}

async function expectNewScreen(page: Page, title: string): Promise<void> {
  await expect(page).toHaveTitle(`${title} – ClassCourt`);
  await expectHeadingFocus(page, title);
}

test("a tournament runs from an empty install to its ranking with the keyboard alone", async ({ page }) => {
  await page.goto("/");
  await activateControl(getButton(page, "New group"));
  await expect(getTextbox(page, "Group name")).toBeFocused();
  await page.keyboard.type("5B");
  await activateControl(getButton(page, "Create group"));
  await expectNewScreen(page, "5B");

  await activateControl(getButton(page, "Add player"));
  for (const firstName of ["Ada", "Ben", "Cleo"]) {
    await expect(getTextbox(page, "First name")).toBeFocused();
    await page.keyboard.type(`${firstName}\n`);
    await expect(getTextbox(page, "Last name")).toBeFocused();
    await page.keyboard.press("Enter");
    await expect(getTextbox(page, "First name")).toHaveValue("");
  }
  await page.keyboard.press("Escape");
  await expect(getButton(page, "Add player")).toBeFocused();

  await activateControl(getButton(page, "Go back"));
  await expect(page).toHaveTitle("ClassCourt");
  await activateControl(getButton(page, "Quick tournament"));
  await expectNewScreen(page, "Quick tournament");
  await tabToControl(getTextbox(page, "Tournament name"));
  await page.keyboard.type("Cup");
  await activateControl(getButton(page, "Start"));
  await expectNewScreen(page, "Cup");

  for (const [winnerName, loserName] of [
    ["Ben", "Cleo"],
    ["Ada", "Cleo"],
    ["Ada", "Ben"]
  ]) {
    const match = getButton(page, /versus/)
      .filter({ hasText: winnerName })
      .filter({ hasText: loserName });
    await activateControl(match);
    await expect(getSheet(page).getByRole("heading")).toBeFocused();
    await activateControl(page.getByRole("radio", { name: `${loserName} loses with 7` }), "Space");
    await activateControl(getButton(page, "Validate"));
    if (loserName === "Cleo") await expect(match.and(getMatches(page, "done"))).toBeFocused();
  }

  await expectNewScreen(page, "Final ranking");
  await tabToControl(getPositionRows(page).last());
  expect((await readPositions(page)).map(({ name }) => name)).toEqual(["Ada", "Ben", "Cleo"]);
});

test("going back returns the focus to the control that opened the screen", async ({ page }) => {
  await openApp(page, [createClass()]);
  await activateControl(getButton(page, "Backups"));
  await expectNewScreen(page, "Backups");
  await page.keyboard.press("Shift+Tab");
  await page.keyboard.press("Enter");
  await expect(getButton(page, "Backups")).toBeFocused();
});

test("the focus returns through a confirmation and a replaced sheet", async ({ page }) => {
  const group = addTournament(createClass());
  await openApp(page, [group], `/tournaments/${group.tournamentEntries[0].id}`);
  await activateControl(getButton(page, "Options"));
  await activateControl(getButton(page, "Rename"));
  await expect(getTextbox(page, "Tournament name")).toBeFocused();
  await page.keyboard.type("2");
  await page.keyboard.press("Escape");
  await expectHeadingFocus(page, /^Discard/);
  await page.keyboard.press("Escape");
  await expect(getTextbox(page, "Tournament name")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(getButton(page, "Options")).toBeFocused();
});
