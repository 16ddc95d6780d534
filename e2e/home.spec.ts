import { createClass } from "../dev/demo/createClass";
import { addTournament, addTournamentPair } from "../dev/demo/createTournament";
import { getSideButton } from "./support/board";
import { openBoardFromHome } from "./support/home";
import { getButton, getText } from "./support/locators";
import { openApp } from "./support/storage";
import { expect, test } from "./support/test";

test("acceptance 1: an empty install asks for the first group", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "Create your first group" })).toBeVisible();
  await expect(page.getByTestId("running-session")).toHaveCount(0);
  for (const name of [
    "New group",
    "Quick tournament",
    "Full tournament",
    "Challenges",
    "Cycles",
    "Backups",
    "Import"
  ]) {
    await getButton(page, name).click();
    await expect(page.getByRole("heading", { level: 1 })).not.toHaveText(/ClassCourt|Not found/);
    await getButton(page, "Go back").click();
  }
});

test("Home shows a linked pair as one card and leaves out finished tournaments", async ({ page }) => {
  const group = addTournamentPair(
    addTournament(createClass({ playerCount: 16 }), { resultCount: Infinity }),
    { resultCount: 4 }
  );
  await openApp(page, [group]);
  await expect(page.getByTestId("running-session")).toHaveAccessibleName(
    "Green, Pools, 25%; Blue, Pools, 25%; 5B"
  );
  await openBoardFromHome(page);
  await expect(getSideButton(page, 0)).toBeChecked();
});

test("the backup reminder goes once a backup has been shared", async ({ page }) => {
  await openApp(page, [{ ...createClass(), lastResultAt: "2026-09-16T08:00:00.000Z" }]);
  await getButton(page, /^Share a backup/).click();
  await getButton(page, /^Share current data/).click();
  await expect(
    getText(page, /^Last share started on 8 Jan 2027, .+ Check that the file arrived/)
  ).toBeVisible();
  await getButton(page, "Go back").click();
  await expect(getText(page, "5B · 12")).toBeVisible();
  await expect(getButton(page, /^Share a backup/)).toBeHidden();
});

test("a link to a missing record leads back to Home", async ({ page }) => {
  await openApp(page, [createClass()]);
  for (const path of [
    "/tournaments/x",
    "/tournaments/x/ranking",
    "/tournaments/x/display",
    "/cycles/x",
    "/groups/x/stats/y",
    "/x"
  ]) {
    await page.goto(path);
    await expect(getText(page, "no longer exists")).toBeVisible();
  }
  await getButton(page, "Go to Home").click();
  await expect(getText(page, "5B · 12")).toBeVisible();
});
