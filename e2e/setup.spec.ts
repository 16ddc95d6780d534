import { listTournaments, setAttendance } from "@classcourt/domain";

import { createClass } from "../dev/demo/createClass";
import { getMatches, getTab } from "./support/board";
import { getButton, getSheet, getText } from "./support/locators";
import { pastePlayers } from "./support/roster";
import {
  fillField,
  getAttendanceChip,
  getOption,
  markPlayers,
  openSetup,
  openStep,
  selectOptions,
  startFullTournament,
  submitSetup
} from "./support/setup";
import { openApp, readStoredGroups, readTournaments } from "./support/storage";
import { expect, test } from "./support/test";

test("acceptance 3: 12 players with mixed balancing give 3 pools of 2F/2M and 18 matches", async ({
  page
}) => {
  const group = createClass();
  await openApp(page, [group]);
  await openSetup(page, "Full");
  for (const options of [[], ["Pools of 4", "Mixed balancing"], ["2 per pool"], [], []]) {
    await selectOptions(page, ...options);
    await getButton(page, "Next").click();
  }
  await expect(getText(page, "12 players · 18 pool matches")).toBeVisible();
  await expect(getText(page, /^2F\/2M/)).toHaveCount(3);
  await submitSetup(page);

  for (const poolName of ["Pool A", "Pool B", "Pool C"]) {
    await getTab(page, poolName).click();
    await expect(getMatches(page, "ready")).toHaveCount(6);
  }
  const [{ pools }] = await readTournaments(page);
  const getGender = (playerId) => group.players.find(({ id }) => id === playerId).gender;
  expect(pools.map(({ playerIds }) => playerIds.map(getGender).sort().join(""))).toEqual(
    Array(3).fill("FFMM")
  );
});

test("a quick tournament is running 2 taps after Home, and a double tap creates one", async ({ page }) => {
  await openApp(page, [createClass({ playerCount: 5 })]);
  await getButton(page, /^Quick tournament/).tap();
  await getButton(page, "Start").dblclick();
  await expect(getTab(page, "Round robin")).toBeVisible();
  expect(await readTournaments(page)).toMatchObject([{ scoring: { pointsToWin: 11 } }]);
  await getButton(page, "Go back").click();
  await expect(page).toHaveURL("/");
});

test("a full tournament with the last settings is running 3 taps after Home", async ({ page }) => {
  await openApp(page, [createClass()]);
  await startFullTournament(page, { options: ["Repechage", "All places"], courtCount: 4 });
  await page.goto("/");

  await getButton(page, /^Full tournament/).tap();
  await expect(getText(page, /and 9 others are still playing in “Badminton/)).toBeVisible();
  await getButton(page, "Skip to preview").tap();
  await getButton(page, "Generate").tap();
  await expect(page).toHaveURL(/\/tournaments\//);
  const [first, second] = await readTournaments(page);
  expect(second).toMatchObject({
    name: `${first.name} (2)`,
    formula: { repechage: true, placement: "all" },
    courtPlan: { courtNumbers: [1, 2, 3, 4] }
  });
});

test("too few present players block both setups until attendance is corrected", async ({ page }) => {
  const group = createClass({ playerCount: 4 });
  const absentIds = group.players.slice(2).map(({ id }) => id);
  await openApp(page, [setAttendance(group, absentIds, group.createdAt)], "/setup/full");
  await expect(getText(page, "Marked absent on an earlier day: Inès D. and Hugo P.")).toBeVisible();
  await getButton(page, "Next").click();
  await expect(page.getByRole("alert")).toContainText("At least 3 players must be present");
  await expect(getText(page, /^Step 1 of 5/)).toBeVisible();

  await page.goto("/setup/quick");
  await markPlayers(page, "Referee only", ["Léa M."]);
  await getButton(page, "Start").click();
  await expect(page.getByRole("alert")).toContainText("At least 2 players must be present");
  expect(await readTournaments(page)).toEqual([]);

  await getButton(page, "Everyone present").click();
  await submitSetup(page);
  const [storedGroup] = await readStoredGroups(page);
  expect(storedGroup.players.filter(({ absent }) => absent)).toEqual([]);
  expect(listTournaments(storedGroup)[0].entrants).toHaveLength(3);
});

test("the final phase states its consequences, and Back loses no choice", async ({ page }) => {
  await openApp(page, [createClass()], "/setup/full");
  await openStep(page, "Final phase");
  await expect(getOption(page, "All places")).toContainText("6 placement matches · every position decided");
  await selectOptions(page, "Consolation");
  await expect(page.getByRole("img", { name: "2 round-1 losers: Consolation" })).toBeVisible();

  await getButton(page, "Back").click();
  await markPlayers(page, "Absent", [
    "Léa M.",
    "Noé B.",
    "Inès D.",
    "Hugo P.",
    "Chloé G.",
    "Adam N.",
    "Maya M."
  ]);
  await openStep(page, "Final phase");
  await expect(getOption(page, "Consolation")).toBeChecked();
  await expect(getOption(page, "Repechage")).toContainText("No effect. A repechage needs 3 qualifiers");
  await openStep(page, "Preview");
  await expect(getText(page, "A pool needs at least 3 players, so these 5 form 1 pool of 5")).toBeVisible();

  await openStep(page, "Players");
  await getButton(page, "Go back").click();
  await getButton(getSheet(page), "Keep editing").click();
  await expect(getAttendanceChip(page, "Léa M.")).not.toBeChecked();
});

test("one tap on a suggestion makes a long tournament fit the lesson", async ({ page }) => {
  await openApp(page, [createClass({ playerCount: 8 })], "/setup/quick");
  const estimate = page.getByTestId("estimate");
  await fillField(page, "Courts", 4);
  await expect(estimate.getByRole("group")).toHaveText(["28matches", "7per player", "41minutes"]);
  await fillField(page, "Lesson minutes", 45);
  await expect(estimate).toContainText("6 min too long");
  await getButton(estimate, /^Matches to 9 points/).click();
  await expect(estimate).toContainText("Fits the lesson");
  await expect(page.getByRole("textbox", { name: "Points to win" })).toHaveValue("9");
});

test("equal levels are pointed out, and an absence set in the group editor reaches the wizard", async ({
  page
}) => {
  const group = createClass();
  await openApp(
    page,
    [{ ...group, players: group.players.map((player) => ({ ...player, level: 2 })) }],
    "/setup/full"
  );
  await markPlayers(page, "Absent", ["Léa M."]);
  await selectOptions(page, "By level");
  await expect(getText(page, "Everyone has the same level, so the split is random")).toBeVisible();
  await getButton(page, "Set levels").click();
  await page.getByRole("checkbox", { name: "Noé Bernard is present" }).click();
  await getButton(page, "Go back").click();
  await expect(getText(page, "10 of 12 present")).toBeVisible();
});

test("the setup of an empty group leads to its players, and then starts", async ({ page }) => {
  await openApp(page, [createClass({ playerCount: 0 })]);
  await openSetup(page, "Quick");
  await expect(getButton(page, "Add players")).toBeInViewport();
  await expect(getButton(page, "Start")).toBeHidden();
  await getButton(page, "Add players").click();
  await pastePlayers(page, "Léa\nNoé");
  await getButton(page, "Go back").click();
  await submitSetup(page);
});
