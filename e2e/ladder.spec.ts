import {
  addPlayers,
  deletePlayer,
  getPlayerNames,
  listRankedPlayerIds,
  listTournaments,
  setPlayerAbsence
} from "@classcourt/domain";

import { createClass } from "../dev/demo/createClass";
import { addChallenges } from "../dev/demo/createHistory";
import { addTournament } from "../dev/demo/createTournament";
import { LESSON_TIMESTAMP } from "../dev/demo/lessonTimestamp";
import { getButton, getSheet, getText, getToast } from "./support/locators";
import { addPoints, enterScore, enterWin, expectDraftScore, selectLosingScore } from "./support/score";
import { openApp, readStoredGroups } from "./support/storage";
import { expect, test } from "./support/test";

const group = createClass({ playerCount: 8 });

function getRow(page, rank) {
  return getButton(page, new RegExp(`^Rank ${rank},`));
}

function getHistoryCards(page) {
  return getButton(page, / challenged /);
}

async function readOrder(page) {
  const rows = getButton(page, /^Rank \d/);
  await expect(rows).toHaveCount(group.players.length);
  return rows.evaluateAll((elements) => elements.map((row) => row.ariaLabel.split(", ")[1]));
}

async function tapRows(page, ...ranks) {
  for (const rank of ranks) await getRow(page, rank).click();
}

/** A tablet shows both panes at once. */
async function showPane(page, name) {
  if (test.info().project.name === "phone") await page.getByRole("tab", { name }).click();
}

test("acceptance 9: rank 5 beats rank 2 and they swap; rank 6 cannot challenge rank 2", async ({ page }) => {
  await openApp(page, [group], "/challenges");
  const names = await readOrder(page);
  await tapRows(page, 5);
  await expect(getButton(page, /, In range$/)).toContainText(names.slice(1, 4));
  await tapRows(page, 2);
  await enterWin(page, "A");
  await expect(getRow(page, 2)).toHaveAccessibleName(`Rank 2, ${names[4]}, 1 win, 0 losses, up 3`);
  await expect(getRow(page, 5)).toHaveAccessibleName(`Rank 5, ${names[1]}, 0 wins, 1 loss, down 3`);

  const storedGroups = await readStoredGroups(page);
  await tapRows(page, 6, 2);
  await expect(page.getByRole("alert")).toContainText("A player can challenge up to 3 ranks above");
  await expect(getSheet(page)).toBeHidden();
  expect(await readStoredGroups(page)).toEqual(storedGroups);
  await page.reload();
  expect(await readOrder(page)).toEqual([0, 4, 2, 3, 1, 5, 6, 7].map((index) => names[index]));
});

test("an absent or lower player is refused with the reason", async ({ page }) => {
  await openApp(
    page,
    [setPlayerAbsence(group, listRankedPlayerIds(group)[1], true, group.createdAt)],
    "/challenges"
  );
  for (const [ranks, message] of [
    [[2], "is absent and cannot play"],
    [[3, 4], "The opponent must be ranked above the challenger"],
    [[2], "is absent and cannot play"]
  ] as const) {
    await tapRows(page, ...ranks);
    await expect(page.getByRole("alert")).toContainText(message);
  }
  await expect(getButton(page, /, In range$/)).toHaveCount(1);
  expect((await readStoredGroups(page))[0].ladder).toBeUndefined();
});

test("several challenges stay open through a restart, each on its court", async ({ page }) => {
  await openApp(page, [group], "/challenges");
  await tapRows(page, 2, 1);
  await getButton(page, "Leave open").click();
  await tapRows(page, 4, 1);
  await expect(page.getByRole("alert")).toContainText("is already playing on court 1");
  await tapRows(page, 3);
  await addPoints(page, "B", 3);
  await page.reload();
  await getButton(page, /^Court 2 · Live 0–3/).click();
  await enterWin(page, "B");
  await expect(getToast(page)).toContainText("stays 3rd");
  await getButton(page, "Undo").click();
  await tapRows(page, 4);
  await expectDraftScore(page, 0, 3);
  await getButton(page, "Call off").click();
  await expect(getButton(page, /^Court \d/)).toHaveText([/^Court 1/]);
});

test("a result is corrected and undone from the history until a player starts another", async ({ page }) => {
  await openApp(page, [group], "/challenges");
  const names = await readOrder(page);
  for (const ranks of [
    [4, 2],
    [2, 1]
  ]) {
    await tapRows(page, ...ranks);
    await enterWin(page, "A");
  }
  await showPane(page, "History");
  await getButton(page, /moves up to 2nd$/).click();
  await expect(getToast(page)).toContainText("has started another challenge");
  await getButton(page, /moves up to 1st$/).click();
  await getButton(page, "Undo result").click();
  await getButton(page.getByRole("dialog", { name: "Undo this result?" }), "Undo result").click();
  await expect(getHistoryCards(page)).toHaveCount(1);
  await getHistoryCards(page).click();
  await enterWin(page, "B", 9);
  await expect(getHistoryCards(page)).toHaveAccessibleName(/wins 11–9, .+ stays 2nd$/);
  await showPane(page, "Ladder");
  expect(await readOrder(page)).toEqual(names);
});

test("the starting order and the scoring are chosen before the first challenge", async ({ page }) => {
  const playedGroup = addTournament(group, { resultCount: Infinity });
  const ranking = listTournaments(playedGroup)[0].finalRanking.map(({ playerId }) =>
    getPlayerNames(group.players).getFullName(playerId)
  );
  async function selectOrder(title) {
    await getButton(page, /^Starting order/).click();
    await getButton(getSheet(page), new RegExp(`^${title},`)).click();
    await expect(getSheet(page)).toBeHidden();
    return readOrder(page);
  }
  await openApp(page, [playedGroup], "/challenges", { defaultPointsToWin: 15 });
  await expect(getText(page, "5B · 15 points")).toBeVisible();
  const levelOrder = await readOrder(page);
  expect((await selectOrder("At random")).sort()).toEqual([...levelOrder].sort());
  expect(await selectOrder("Lesson 1")).toEqual(ranking);
  expect(await selectOrder("By level")).toEqual(levelOrder);
  await selectOrder("By hand");
  await tapRows(page, 5, 1);
  await getButton(page, "Done").click();
  await expect(getRow(page, 1)).toContainText(levelOrder[4]);

  await getButton(page, "Scoring").click();
  await page.getByRole("radio", { name: "Time limit" }).click();
  await getButton(page, "Save").click();
  await tapRows(page, 2, 1);
  await enterScore(page, 5, 3);
  await expect(getRow(page, 1)).toContainText(levelOrder[0]);
  await expect(getButton(page, /^Starting order/)).toBeHidden();
});

test("roster changes reach the ladder, and a long history filters by player", async ({ page }) => {
  const playedGroup = addChallenges(group, 200);
  const changedGroup = addPlayers(deletePlayer(playedGroup, playedGroup.challenges.at(-1).defenderId), [
    { id: "newPlayer", firstName: "Ada", lastName: "Abel", gender: "F", level: 4 }
  ]);
  await openApp(page, [changedGroup], "/challenges");
  expect((await readOrder(page)).slice(7)).toEqual(["Ada Abel"]);
  await tapRows(page, 8, 7);
  await enterWin(page, "A");
  await showPane(page, "History");
  await expect(getButton(page, /challenged deleted player/).first()).toBeVisible();
  expect(await getHistoryCards(page).count()).toBeLessThan(30);
  await getButton(page, "Filter: All players").click();
  await page.getByRole("radio", { name: "Ada A." }).click();
  await expect(getHistoryCards(page)).toHaveText([/Ada\sA\..*8 to 7/]);
  await showPane(page, "Ladder");
  await getButton(page, "Statistics of Ada Abel").click();
  await expect(page).toHaveURL(/\/stats\/newPlayer$/);
});

test("selecting a challenger scrolls their opponents into view", async ({ page }) => {
  await openApp(page, [createClass({ playerCount: 30 })], "/challenges");
  await expect(getRow(page, 30)).toBeAttached();
  await getRow(page, 10).evaluate((row) => row.scrollIntoView());
  await expect(getRow(page, 7)).not.toBeInViewport();
  await tapRows(page, 10);
  await expect(getRow(page, 7)).toBeInViewport({ ratio: 0.9 });
});

test.describe("with a paused clock", () => {
  test.use({ isDateShifted: false });

  for (const reducedMotion of ["no-preference", "reduce"] as const) {
    test(`the swap follows the motion preference "${reducedMotion}"`, async ({ page }) => {
      await page.emulateMedia({ reducedMotion });
      await page.clock.install({ time: LESSON_TIMESTAMP });
      await openApp(page, [group], "/challenges");
      await tapRows(page, 3, 1);
      await selectLosingScore(page, "B", 7);
      await page.clock.pauseAt(Date.parse(LESSON_TIMESTAMP) + test.info().timeout);
      await getButton(page, "Validate").click();
      await expect(getRow(page, 1)).toHaveAccessibleName(/up 2$/);
      const isWinnerOnTop = async () =>
        (await getRow(page, 1).boundingBox()).y < (await getRow(page, 3).boundingBox()).y;
      expect(await isWinnerOnTop()).toBe(reducedMotion === "reduce");
      await page.clock.runFor(1_000);
      await expect.poll(isWinnerOnTop).toBe(true);
    });
  }
});
