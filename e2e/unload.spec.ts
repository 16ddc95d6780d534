import { paths } from "../apps/mobile/src/navigation/paths";
import { createClass } from "../dev/demo/createClass";
import { openBoardOption, openReadyMatch } from "./support/board";
import { openNewBoard } from "./support/boardSetup";
import { getButton, getSheet } from "./support/locators";
import { selectLosingScore, validateScore } from "./support/score";
import { fillField, markPlayers, selectOptions, submitSetup } from "./support/setup";
import { openApp, readOutcomes, readStoredGroups, readTournaments } from "./support/storage";
import { expect, test } from "./support/test";

/** Starts a reload, and answers the browser's question with Cancel. */
async function cancelReload(page) {
  const dismissal = page.waitForEvent("dialog").then((dialog) => {
    expect(dialog.type()).toBe("beforeunload");
    return dialog.dismiss();
  });
  await Promise.all([dismissal, page.evaluate(() => location.reload())]);
}

async function expectReloadWithoutDialog(page) {
  const dialogTypes = [];
  page.on("dialog", (dialog) => dialogTypes.push(dialog.type()) && dialog.accept());
  await expect(getSheet(page)).toBeHidden();
  await page.reload();
  expect(dialogTypes).toEqual([]);
  page.removeAllListeners("dialog");
}

test("a reload asks while a setup is unsaved, and not once it has started", async ({ page }) => {
  await openApp(page, [createClass()], paths.toQuickSetup());
  await markPlayers(page, "Absent", ["Léa M."]);
  await cancelReload(page);
  await submitSetup(page);
  await expectReloadWithoutDialog(page);
  expect((await readTournaments(page))[0].entrants).toHaveLength(11);
});

test("a reload asks while a score or the court settings are unsaved", async ({ page }) => {
  await openNewBoard(page);
  await openReadyMatch(page);
  await selectLosingScore(page, "B", 7);
  await cancelReload(page);
  await validateScore(page);

  await openBoardOption(page, "Courts");
  await fillField(page, "Courts", 2);
  await cancelReload(page);
  await getButton(page, "Close").click();
  await getButton(page, "Discard").click();
  await expectReloadWithoutDialog(page);
  expect(await readOutcomes(page)).toEqual([{ scoreA: 11, scoreB: 7 }]);
});

test("a reload asks while a group's name or its ladder's scoring is unsaved", async ({ page }) => {
  const group = createClass();
  await openApp(page, [group], paths.toGroup(group.id));
  await getButton(page, "Edit group").click();
  await fillField(page, "Group name", "4C");
  await cancelReload(page);
  await getButton(page, "Save").click();
  await expectReloadWithoutDialog(page);

  await page.goto(paths.toChallenges(group.id));
  await getButton(page, "Scoring").click();
  await selectOptions(page, "Time limit");
  await cancelReload(page);
  await getButton(page, "Save").click();
  await expectReloadWithoutDialog(page);
  expect(await readStoredGroups(page)).toMatchObject([
    { name: "4C", ladder: { scoring: { timeLimitMin: 4 } } }
  ]);
});
