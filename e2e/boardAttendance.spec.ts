import { setAttendance } from "@classcourt/domain";

import { createClass } from "../dev/demo/createClass";
import { addTournament } from "../dev/demo/createTournament";
import { getMatches, getStandingRows, getTab, openBoardOption } from "./support/board";
import { openBoard } from "./support/boardSetup";
import { openBoardFromHome } from "./support/home";
import { getButton, getSheet } from "./support/locators";
import { getAttendanceChip } from "./support/setup";
import { openApp, readStoredGroups } from "./support/storage";
import { expect, test } from "./support/test";

const EARLIER_TIMESTAMP = "2020-01-06T09:00:00.000Z";

/** Léa M. is absent. */
function createClassWithAbsence(playerCount) {
  const group = createClass({ playerCount });
  return setAttendance(group, [group.players[0].id], EARLIER_TIMESTAMP);
}

async function readAbsentNames(page) {
  await expect(getSheet(page)).toBeHidden();
  const [{ players }] = await readStoredGroups(page);
  return players.filter(({ absent }) => absent).map(({ firstName }) => firstName);
}

test("a late player joins the chosen pool, whose results stand, and is marked present", async ({ page }) => {
  await openBoard(page, addTournament(createClassWithAbsence(7), { resultCount: 4 }));
  await openBoardOption(page, "Late arrival");
  await getSheet(page).getByRole("radio", { name: "Pool B" }).click();
  await expect(getSheet(page)).toContainText("Pool B gets 3 more matches");
  await getButton(page, "Add Léa M.").click();
  expect(await readAbsentNames(page)).toEqual([]);
  await getTab(page, "Pool B").click();
  await expect(getMatches(page, "ready").filter({ hasText: "Léa M." })).toHaveCount(3);
  await expect(getMatches(page, "done")).toHaveCount(1);
});

test("late arrival says why it is closed after a knockout match", async ({ page }) => {
  await openBoard(page, addTournament(createClassWithAbsence(7), { resultCount: 7 }));
  await getButton(page, "Options").click();
  await expect(getSheet(page)).toContainText("Nobody can join once a knockout match is played");
  await expect(getButton(page, /^Late arrival/)).toBeHidden();
});

test("an absence forfeits a player's matches, and their return reopens them", async ({ page }) => {
  await openBoard(page, addTournament(createClass({ playerCount: 4 })));
  await openBoardOption(page, "Absence and return");
  await getAttendanceChip(page, "Noé B.").click();
  await expect(getSheet(page)).toContainText("Out of play: Noé B.");
  await getButton(page, "Save attendance").click();
  expect(await readAbsentNames(page)).toEqual(["Noé"]);
  await expect(getMatches(page, "done")).toHaveText([/Absent/, /Absent/, /Absent/]);
  await expect(getStandingRows(page).last()).toHaveAccessibleName(/^Rank 4, Noé B\., Absent, /);

  await openBoardOption(page, "Absence and return");
  await getAttendanceChip(page, "Noé B.").click();
  await expect(getSheet(page)).toContainText("Back in play: Noé B.");
  await getButton(page, "Save attendance").click();
  expect(await readAbsentNames(page)).toEqual([]);
  await expect(getMatches(page, "ready")).toHaveCount(6);
});

test("a tournament of an earlier day offers attendance, in which a returning player joins", async ({
  page
}) => {
  await openBoard(page, addTournament(createClassWithAbsence(5), { createdAt: EARLIER_TIMESTAMP }));
  await getButton(page, "New day: take attendance").click();
  await getAttendanceChip(page, "Léa M.").click();
  await getAttendanceChip(page, "Noé B.").click();
  await expect(getSheet(page)).toContainText("Joining: Léa M.");
  await getButton(page, "Save attendance").click();
  expect(await readAbsentNames(page)).toEqual(["Noé"]);
  await expect(getStandingRows(page)).toHaveCount(5);
  await expect(getButton(page, "New day: take attendance")).toBeHidden();
});

test("a declined attendance offer stays declined after a restart", async ({ page }) => {
  await openBoard(page, addTournament(createClassWithAbsence(5), { createdAt: EARLIER_TIMESTAMP }));
  await getButton(page, "Keep the same attendance").click();
  await expect(getButton(page, "New day: take attendance")).toBeHidden();
  await page.reload();
  await expect(getStandingRows(page)).toHaveCount(4);
  await expect(getButton(page, "New day: take attendance")).toBeHidden();
});

test("the board offers to withdraw a player who was marked absent in the group", async ({ page }) => {
  const group = addTournament(createClass({ playerCount: 4 }));
  await openApp(page, [group], `/groups/${group.id}`);
  await page.getByRole("checkbox", { name: "Léa Martin is present" }).click();
  await getButton(page, "Go back").click();
  await openBoardFromHome(page);
  await getButton(page, "1 absent player still in play").click();
  await expect(getSheet(page)).toContainText("Out of play: Léa M.");
  await getButton(page, "Save attendance").click();
  await expect(getMatches(page, "done")).toHaveCount(3);
  await expect(getButton(page, /still in play/)).toBeHidden();
});
