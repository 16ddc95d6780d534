import { addCycleSession } from "@classcourt/domain";

import { paths } from "../apps/mobile/src/navigation/paths";
import {
  addRankedPair,
  addRankedSessions,
  addRankedTournament,
  createCycleGroup,
  CYCLE_ID
} from "../packages/domain/test/support/cycles";
import { createPlayers, createTestGroup } from "../packages/domain/test/support/players";
import { getTab, openBoardOption } from "./support/board";
import { getAtpRow, getFigure } from "./support/cycles";
import { getButton, getSheet, getText, getToast } from "./support/locators";
import { enterWin } from "./support/score";
import { selectOptions } from "./support/setup";
import { openApp, readStoredGroups } from "./support/storage";
import { expect, test } from "./support/test";

const FIRST_RANKING = ["p1", "p2", "p3", "p4"];
const SECOND_RANKING = ["p2", "p3", "p1", "p4"];

test("acceptance 8: a player who was 1st then 3rd shows 165 points", async ({ page }) => {
  const group = addRankedTournament(createTestGroup(createPlayers(4)), "t1", FIRST_RANKING);
  await openApp(page, [addRankedTournament(group, "t2", SECOND_RANKING)], paths.toRanking("t1"));
  await getButton(page, "Add to cycle").click();
  await getButton(page, "Create cycle and add").click();
  await expect(getToast(page)).toContainText("Added to Badminton cycle");

  await page.goto(paths.toRanking("t2"));
  await getButton(page, "Add to cycle").click();
  await expect(getSheet(page).getByRole("radio", { name: "Badminton cycle" })).toBeChecked();
  await getButton(page, "Add to this cycle").click();
  await getButton(page, "ATP ranking").click();
  const row = getAtpRow(page, 2, "First1 LAST1", 165);
  await expect(row).toContainText("165");
  await expect(row).toHaveAccessibleName(/Trend down 1/);

  await getButton(page, "Export grades").click();
  await expect(getSheet(page)).toContainText("LAST1First115");
  await getButton(page, "Close").click();

  await row.click();
  await expect(getFigure(page, "ATP points 165")).toBeVisible();
  await expect(getFigure(page, "Grade 15 / 20")).toBeVisible();
  await expect(page.getByRole("img", { name: "2 Jan 2027: 65 points, 3rd of 4" })).toBeVisible();
});

test("correcting a final that is in a cycle changes the ATP table and the statistics", async ({ page }) => {
  const group = createCycleGroup(9);
  await openApp(
    page,
    [
      addRankedSessions(
        group,
        group.players.map(({ id }) => id)
      )
    ],
    paths.toCycle(CYCLE_ID)
  );
  await getAtpRow(page, 1, "First1 LAST1", 100).click();
  for (const name of ["Wins 3", "Losses 0", "Points for 33", "Best finish 1st"])
    await expect(getFigure(page, name)).toBeVisible();

  await getButton(page, "Go back").click();
  await getTab(page, "Sessions").click();
  await getButton(page, /^Lesson t1, Won by First1/).click();
  await getButton(page, "Match board").click();
  await page.getByRole("tab").first().click();
  const final = getButton(page, /^Final: /);
  const loserSide = (await final.getAttribute("aria-label")).startsWith("Final: First1") ? "B" : "A";
  await final.click();
  await enterWin(page, loserSide, 7);

  await getButton(page, "Go back").click();
  await getTab(page, "Ranking").click();
  await expect(getAtpRow(page, 1, "First2 LAST2", 100)).toBeVisible();
  await getAtpRow(page, 2, "First1 LAST1", 80).click();
  for (const name of [
    "Wins 2",
    "Losses 1",
    "Points for 29",
    "Best finish 2nd",
    "Final: lost to First2 LAST2, 7–11"
  ])
    await expect(getFigure(page, name)).toBeVisible();
});

test("a pair split by level joins a cycle as one session, on the chosen scale", async ({ page }) => {
  const group = addRankedPair(createCycleGroup(6), "level", ["p1", "p2", "p3"], ["p4", "p5", "p6"]);
  await openApp(page, [group], paths.toRanking("lower"));
  await getButton(page, "Add to cycle").click();
  const classScaleOption = page.getByRole("radio", { name: "One scale for the class" });
  await expect(classScaleOption).toBeChecked();
  await expect(getSheet(page)).toContainText("Lower levels · 4th to 6th55 to 40");
  await page.getByRole("radio", { name: "Each tournament by itself" }).click();
  await getButton(page, "Add to this cycle").click();
  await expect(getButton(page, "Add to cycle")).toBeHidden();
  await getButton(page, "ATP ranking").click();
  await expect(getAtpRow(page, 1, "First4 LAST4", 100)).toBeVisible();

  await getTab(page, "Sessions").click();
  await expect(getButton(page, /^Remove session/)).toHaveCount(1);
  await getButton(page, /^Split by level/).click();
  await classScaleOption.click();
  await getButton(page, "Done").click();
  await getTab(page, "Ranking").click();
  await expect(getAtpRow(page, 4, "First4 LAST4", 55)).toBeVisible();
});

test("sessions are added and removed, and a missed one is visible", async ({ page }, { project }) => {
  const group = addRankedTournament(createCycleGroup(5), "t1", FIRST_RANKING);
  await openApp(page, [addRankedTournament(group, "t2", ["p2", "p3", "p4"])], paths.toCycle(CYCLE_ID));
  await getButton(page, "Add sessions").click();
  for (const name of ["Lesson t1", "Lesson t2"]) await page.getByRole("checkbox", { name }).click();
  await getButton(page, "Add 2 sessions").click();
  await expect(getAtpRow(page, 4, "First1 LAST1", 100)).toHaveAccessibleName(
    project.name === "tablet"
      ? /Mean 100, Sessions 1\/2, .*Session 1: 100, Session 2: abs\./
      : /1\/2\ssessions · mean\s100/
  );
  await expect(getText(page, "No result in this cycle")).toBeVisible();
  await page.getByRole("switch", { name: "Rank by mean points" }).click();
  await expect(getButton(page, /^Rank 1, First1 LAST1, .*Mean 100/)).toBeVisible();

  await getTab(page, "Sessions").click();
  await getButton(page, "Remove session 2").click();
  await getButton(getSheet(page), "Remove").click();
  await getTab(page, "Ranking").click();
  await expect(getAtpRow(page, 2, "First2 LAST2", 80)).toBeVisible();
  expect((await readStoredGroups(page))[0].tournamentEntries).toHaveLength(2);
});

test("levels are updated from a ranking, with an edit and an undo", async ({ page }) => {
  const readLevels = async () => (await readStoredGroups(page))[0].players.map(({ level }) => level);
  await openApp(page, [addRankedSessions(createCycleGroup(4), SECOND_RANKING)], paths.toCycle(CYCLE_ID));
  await getButton(page, "Update levels from this ranking").click();
  await getButton(page, "Raise the level of First4 LAST4").click();
  await getButton(page, "Update 2 levels").click();
  await expect.poll(readLevels).toEqual([2, 4, 3, 2]);
  await getButton(page, "Undo").click();
  await expect.poll(readLevels).toEqual([4, 4, 3, 3]);

  await page.goto(paths.toRanking("t1"));
  await getButton(page, "Update levels from this ranking").click();
  await getButton(page, "Update 2 levels").click();
  await expect.poll(readLevels).toEqual([2, 4, 3, 1]);
});

test("both ways to delete the upper side of a pair state the new points of the lower winner", async ({
  page
}) => {
  const group = addRankedPair(createCycleGroup(6), "level", ["p1", "p2", "p3"], ["p4", "p5", "p6"]);
  const warning = getText(
    page,
    "In Winter, Lesson lower will count from 1st: its winner goes from 55 to 100"
  );
  await openApp(page, [addCycleSession(group, CYCLE_ID, "upper")], paths.toBoard("upper"));
  await openBoardOption(page, "Delete");
  await expect(warning).toBeInViewport();
  await selectOptions(page, "Both tournaments");
  await expect(warning).toBeHidden();

  await page.goto(paths.backups);
  await getButton(page, "Delete old tournaments").click();
  await selectOptions(page, "Lesson upper");
  await getButton(page, "Delete 1 tournament").click();
  await expect(warning).toBeVisible();
});
