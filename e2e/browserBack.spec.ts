import { createClass } from "../dev/demo/createClass";
import { addTournament } from "../dev/demo/createTournament";
import { openReadyMatch } from "./support/board";
import { openBoardFromHome } from "./support/home";
import { getButton, getSheet } from "./support/locators";
import { expectDraftScore, selectLosingScore } from "./support/score";
import { getAttendanceChip, openSetup, openStep, selectOptions } from "./support/setup";
import { openApp } from "./support/storage";
import { expect, test } from "./support/test";

/** `page.goBack` would wait for a navigation, and `history.back` is not user-initiated. */
async function pressBrowserBack(page) {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send("Page.getNavigationHistory");
  await session.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });
}

test("the browser's Back closes a sheet, asks before it discards a score, then leaves the board", async ({
  page
}) => {
  await openApp(page, [addTournament(createClass())]);
  await openBoardFromHome(page);
  await getButton(page, "Options").click();
  await expect(getSheet(page)).toBeVisible();
  await pressBrowserBack(page);
  await expect(getSheet(page)).toBeHidden();

  await openReadyMatch(page);
  await selectLosingScore(page, "B", 7);
  await pressBrowserBack(page);
  await getButton(page, "Keep editing").click();
  await expectDraftScore(page, 11, 7);
  await pressBrowserBack(page);
  await getButton(page, "Discard").click();
  await expect(getSheet(page)).toBeHidden();
  await pressBrowserBack(page);
  await expect(page).toHaveURL("/");
});

test("the browser's Back opens the wizard's previous step, then asks before it discards the setup", async ({
  page
}) => {
  await openApp(page, [createClass()]);
  await openSetup(page, "Full");
  await openStep(page, "Pools");
  await selectOptions(page, "Mixed balancing");
  await pressBrowserBack(page);
  await getAttendanceChip(page, "Léa M.").click();
  await pressBrowserBack(page);
  await getButton(page, "Discard").click();
  await expect(page).toHaveURL("/");
});
