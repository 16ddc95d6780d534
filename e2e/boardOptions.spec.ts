import { createClass } from "../dev/demo/createClass";
import { addTournament } from "../dev/demo/createTournament";
import {
  getMatches,
  getPositionRows,
  getRankingHeading,
  getTab,
  openReadyMatch,
  readPositions,
  openBoardOption
} from "./support/board";
import { openBoard } from "./support/boardSetup";
import { getButton, getSheet, getText } from "./support/locators";
import { addPoints, enterScore } from "./support/score";
import { fillField } from "./support/setup";
import { fillStorageQuota, readStoredGroups, releaseStorageQuota } from "./support/storage";
import { expect, test } from "./support/test";

test("Finish now gives the ranking that it showed, and the tournament can be reopened", async ({ page }) => {
  await openBoard(page, addTournament(createClass({ playerCount: 8 }), { resultCount: 9 }));
  await openBoardOption(page, "Finish now");
  await expect(getSheet(page)).toContainText("7 matches not played");
  const previewRows = await readPositions(getSheet(page));
  expect(previewRows).toHaveLength(8);
  await expect(getText(getSheet(page), `1st ${previewRows[0].name.split(" ")[0]}`)).toBeInViewport();

  await fillStorageQuota(page);
  await getButton(page, "Finish with this ranking").click();
  await expect(getSheet(page)).toContainText("Storage full – export or delete backups");
  await releaseStorageQuota(page);
  await getButton(page, "Finish with this ranking").click();
  await expect(getText(page, "Finished early, with 7 matches not played. Rank in the pool")).toBeVisible();
  expect(await readPositions(page)).toEqual(previewRows);

  await getButton(page, "Match board").click();
  await openBoardOption(page, "Reopen");
  await expect(getTab(page, "Pool B")).toHaveAccessibleName("Pool B, 3 to play");
});

test("Finish now takes a live score only when asked to", async ({ page }) => {
  await openBoard(page, addTournament(createClass({ playerCount: 4 })));
  const [, leaderName] = await openReadyMatch(page);
  await addPoints(page, "B", 3);
  await getButton(page, "Close").click();
  await openBoardOption(page, "Finish now");
  await expect(getPositionRows(page).first()).toContainText(leaderName.slice(0, -1));

  const toggle = page.getByRole("switch", { name: "Take the current scores" });
  await toggle.click();
  await expect(getSheet(page)).toContainText("Enter at least one result before finishing");
  await expect(getButton(page, "Finish with this ranking")).toBeDisabled();
  await toggle.click();
  await getButton(page, "Finish with this ranking").click();
  await getButton(page, "Match board").click();
  await expect(getMatches(page, "done")).toHaveAccessibleName(/ 0 versus .+ 3, Done/);
});

test("Finish now takes the typed scores of the matches on court, except a tied one", async ({ page }) => {
  await openBoard(page, addTournament(createClass({ playerCount: 4 }), { courtNumbers: [1, 2] }));
  await openBoardOption(page, "Finish now");
  const inputs = page.getByRole("textbox", { name: /^Current score of / });
  await expect(inputs).toHaveCount(4);
  for (const [index, text] of ["6", "-4", "5", "5"].entries()) await inputs.nth(index).fill(text);
  await expect(getText(page, "Court 2 · a tied score is not taken")).toBeVisible();
  await getButton(page, "Finish with this ranking").click();
  await expect(getRankingHeading(page)).toBeVisible();
  await getButton(page, "Match board").click();
  await expect(getMatches(page, "done")).toHaveAccessibleName(/ 6 versus .+ 4, Done/);
  await getMatches(page, "done").click();
  await enterScore(page, 4, 6);
  await expect(getMatches(page, "done")).toHaveAccessibleName(/ 4 versus .+ 6, Done/);
});

test("a tournament is renamed, and an invalid name is refused", async ({ page }) => {
  await openBoard(page, addTournament(createClass({ playerCount: 4 })));
  await openBoardOption(page, "Rename");
  for (const [name, message] of [
    [" ", "Enter a name"],
    ["x".repeat(41), "Use 40 characters at most"]
  ]) {
    await fillField(page, "Tournament name", name);
    await getButton(page, "Save").click();
    await expect(getSheet(page)).toContainText(message);
  }
  await fillField(page, "Tournament name", " Spring cup ");
  await getButton(page, "Save").click();
  await expect(getSheet(page)).toBeHidden();
  await page.reload();
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Spring cup");
});

test("the options lead to courts, export and the gym display", async ({ page }) => {
  await openBoard(page, addTournament(createClass({ playerCount: 4 })));
  await openBoardOption(page, "Courts");
  await fillField(page, "Courts", 2);
  await getButton(page, "Save").click();
  await expect(getTab(page, "Courts")).toBeVisible();
  await expect(getMatches(page, "ready").filter({ hasText: "Court" })).toHaveCount(2);

  await openBoardOption(page, "Export");
  await expect(getButton(page, "Pool sheets as PDF")).toBeEnabled();
  await getButton(page, "Close").click();
  await openBoardOption(page, "Gym display");
  await expect(page).toHaveURL(/\/display$/);
});

test("deleting a tournament says what is lost and can be cancelled", async ({ page }) => {
  await openBoard(page, addTournament(createClass({ playerCount: 4 }), { resultCount: 3 }));
  await openBoardOption(page, "Delete");
  await expect(getSheet(page)).toContainText(
    "You will lose the draw, 3 results and the statistics from them."
  );
  await getButton(page, "Cancel").click();
  await expect(getMatches(page, "done")).toHaveCount(3);
  await openBoardOption(page, "Delete");
  await getButton(page, "Delete").click();
  await expect(page).toHaveURL("/");
  expect((await readStoredGroups(page))[0].tournamentEntries).toEqual([]);
});
