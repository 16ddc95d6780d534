import { deletePlayer, formatFullName } from "@classcourt/domain";

import { createClass } from "../dev/demo/createClass";
import { addTournament, STANDARD_FORMULA } from "../dev/demo/createTournament";
import {
  getMatches,
  getPositionRows,
  getRankingHeading,
  playBoardMatches,
  readPositions
} from "./support/board";
import { enterAlphabeticalWin, openBoard } from "./support/boardSetup";
import { getButton, getSheet, getText } from "./support/locators";
import { enterWin } from "./support/score";
import { startFullTournament } from "./support/setup";
import { openApp } from "./support/storage";
import { expect, test } from "./support/test";

function openRanking(page, group) {
  return openApp(page, [group], `/tournaments/${group.tournamentEntries[0].id}/ranking`);
}

test("acceptance 7: with all places played, the ranking has positions 1 to 12 and no tie", async ({
  page
}) => {
  test.slow();
  const group = createClass();
  await openApp(page, [group]);
  await startFullTournament(page, { options: ["All places"] });
  expect(await playBoardMatches(page, { enterResult: (names) => enterAlphabeticalWin(page, names) })).toBe(
    29
  );

  const rows = await readPositions(page);
  const sortedNames = group.players.map(formatFullName).sort();
  expect(rows.map(({ position }) => position)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  expect(rows.filter(({ isShared }) => isShared)).toEqual([]);
  expect(rows.map(({ name }) => name).sort()).toEqual(sortedNames);
  expect(rows[0]).toMatchObject({ name: sortedNames[0], reason: "won the final" });
  expect(rows[4].reason).toBe("won the 5th-place match");
});

test("the ranking opens after the last result, Undo returns to the board, and a correction changes it", async ({
  page
}) => {
  await openBoard(page, addTournament(createClass({ playerCount: 4 }), { resultCount: 6 }));
  await playBoardMatches(page);
  await getButton(page, "Undo").click();
  await expect(getMatches(page, "ready")).toHaveAccessibleName(/^Final: /);

  await playBoardMatches(page);
  const [winner, runnerUp] = await readPositions(page);
  await getButton(page, "Match board").click();
  await getMatches(page, "done").click();
  await enterWin(page, "B");
  await expect(getMatches(page, "done")).toHaveAccessibleName(/ 7 versus .+ 11, Done/);
  await expect(getRankingHeading(page)).toBeHidden();
  await getButton(page, "Final ranking").click();
  expect((await readPositions(page)).slice(0, 2)).toMatchObject([
    { name: runnerUp.name },
    { name: winner.name }
  ]);
});

test("shared positions are marked, and only a player who still exists opens statistics", async ({ page }) => {
  const group = addTournament(createClass({ playerCount: 8 }), {
    formula: { ...STANDARD_FORMULA, placement: "none" },
    resultCount: Infinity
  });
  await openRanking(page, deletePlayer(group, group.players[7].id));
  const rows = await readPositions(page);
  expect(rows.map(({ position }) => position)).toEqual([1, 2, 3, 3, 5, 5, 7, 7]);
  await expect(getText(page, "Joint 3rd · lost a semi-final")).toHaveCount(2);
  await expect(getText(page, "Joint 5th · 3rd in pool B")).toBeVisible();
  await expect(page.getByRole("img", { name: /^Podium: 1st .+, 2nd .+, 3rd .+, 3rd / })).toBeVisible();
  await expect(page.getByRole("group", { name: "deleted player" })).toHaveCount(1);
  await getPositionRows(page).first().click();
  await expect(page).toHaveURL(/\/stats\/\w+\?tournamentId=/);
});

test("the ranking is exported, updates levels and joins a cycle", async ({ page }) => {
  await openRanking(page, addTournament(createClass({ playerCount: 8 }), { resultCount: Infinity }));
  await getButton(page, "Export").click();
  await expect(getButton(page, "Final ranking as PDF")).toBeEnabled();
  const download = page.waitForEvent("download");
  await getButton(page, "Final ranking as CSV").click();
  expect((await download).suggestedFilename()).toMatch(/\.csv$/);
  await getButton(page, "Close").click();

  await getButton(page, "Update levels from this ranking").click();
  await expect(getSheet(page)).toHaveAccessibleName("Update levels");
  await getButton(page, "Close").click();

  await getButton(page, "Add to cycle").click();
  await getButton(page, "Create cycle and add").click();
  await getButton(page, /^Counts in /).click();
  await expect(page).toHaveURL(/\/cycles\/[\w-]+/);
});

test("the ranking of a running tournament says what is left and leads to the board", async ({ page }) => {
  await openRanking(page, addTournament(createClass({ playerCount: 8 }), { resultCount: 12 }));
  await expect(getText(page, "4 of 8 positions decided")).toBeVisible();
  await expect(getButton(page, "Add to cycle")).toBeHidden();
  await getButton(page, "Match board").click();
  await expect(getMatches(page, "ready")).toHaveCount(2);
});
