import { paths } from "../apps/mobile/src/navigation/paths";
import { createClass } from "../dev/demo/createClass";
import { addTournament } from "../dev/demo/createTournament";
import { getButton, getSheet, getText, getTextbox } from "./support/locators";
import { createGroupFromHome, readStoredPlayers, submitPlayerForm, summarizePlayers } from "./support/roster";
import { openApp, readStoredGroups } from "./support/storage";
import { expect, test } from "./support/test";

const group = createClass({ playerCount: 4 });
const [player] = group.players;
const editorPath = paths.toPlayerEditor(group.id, player.id);

/** A round robin after its first round, in which each player has played once. */
const playingGroup = addTournament(group, { name: "Friday cup", formula: { kind: "quick" }, resultCount: 2 });

test("acceptance 2: Home lists a new group of 12 as 5B · 12", async ({ page }) => {
  const { players } = createClass();
  await page.goto("/");
  await createGroupFromHome(page, "5B");
  await getButton(page, "Add player").click();
  for (const newPlayer of players) await submitPlayerForm(page, newPlayer);
  await expect(getTextbox(page, "First name")).toBeFocused();
  await getButton(page, "Done").click();
  await expect(getText(page, "6 F · 6 M")).toBeVisible();
  await getButton(page, "Go back").click();
  await expect(getText(page, "5B · 12").first()).toBeVisible();
  expect(await readStoredPlayers(page)).toEqual(summarizePlayers(players));
});

test("a group name has 1 to 40 characters, and a double tap creates one group", async ({ page }) => {
  await page.goto(paths.newGroup);
  await getButton(page, "Create group").click();
  await expect(getText(page, "Enter a name")).toBeVisible();
  await getTextbox(page, "Group name").fill("x".repeat(41));
  await getButton(page, "Create group").click();
  await expect(getText(page, "Use 40 characters at most")).toBeVisible();
  expect(await readStoredGroups(page)).toEqual([]);
  await getTextbox(page, "Group name").fill("x".repeat(40));
  await getButton(page, "Create group").dblclick();
  await expect(getText(page, "No players yet")).toBeVisible();
  expect(await readStoredGroups(page)).toHaveLength(1);
});

test("the add form needs a first name, warns of a duplicate and asks before it drops text", async ({
  page
}) => {
  await openApp(page, [group], paths.toGroup(group.id));
  await getButton(page, "Add player").click();
  await getTextbox(page, "Last name").fill("MARTIN");
  await getButton(page, "Add").click();
  await expect(getText(page, "Enter a first name")).toBeVisible();
  await getTextbox(page, "First name").fill("Lea");
  await expect(getText(page, "Léa Martin is already in this group")).toBeVisible();
  await getButton(page, "Done").click();
  await getButton(page, "Discard").click();
  await expect(getSheet(page)).toBeHidden();
  expect(await readStoredPlayers(page)).toHaveLength(4);
});

test("gender, level and absence each change with one tap in the row", async ({ page }, { project }) => {
  await openApp(page, [group], paths.toGroup(group.id));
  if (project.name === "phone") {
    await getButton(page, "Gender of Léa Martin: Female").click();
    await getButton(page, "Level of Léa Martin: 4").click();
  } else {
    await page.getByLabel("Gender of Léa Martin").getByRole("radio", { name: "Male", exact: true }).click();
    await page.getByLabel("Level of Léa Martin").getByRole("radio", { name: "1" }).click();
  }
  await page.getByRole("checkbox", { name: "Léa Martin is present" }).click();
  await expect(getText(page, "1 F · 3 M · 1 absent")).toBeVisible();
  expect((await readStoredGroups(page))[0].players[0]).toMatchObject({ gender: "M", level: 1, absent: true });
});

test("the player editor needs a first name, and asks before it drops an edit", async ({ page }) => {
  await openApp(page, [group], paths.toGroup(group.id));
  await getButton(page, "Edit Léa Martin").click();
  await getTextbox(page, "First name").fill(" ");
  await getButton(page, "Save").click();
  await expect(getText(page, "Enter a first name")).toBeVisible();
  await getTextbox(page, "First name").fill("Léonie");
  await page.getByRole("switch", { name: /^Absent/ }).click();
  await getButton(page, "Go back").click();
  await getButton(page, "Keep editing").click();
  await getButton(page, "Save").click();
  await expect(page.getByRole("checkbox", { name: "Léonie Martin is present" })).not.toBeChecked();
});

test("a deleted player's matches stay under deleted player, and their link is harmless", async ({ page }, {
  project
}) => {
  await openApp(page, [playingGroup], editorPath);
  await getButton(page, "Delete player").click();
  await expect(getSheet(page)).toContainText("Their 1 match will stay, under “deleted player”");
  await expect(getSheet(page)).toContainText("forfeit their remaining matches in Friday cup");
  await getButton(page, "Delete").click();
  await expect(getText(page, "3 players · Badminton")).toBeVisible();
  expect(JSON.stringify(await readStoredGroups(page))).not.toMatch(/Léa|Martin/);

  if (project.name === "phone") await page.getByRole("tab", { name: "Play and results" }).click();
  await getButton(page, /^Friday cup/).click();
  await expect(getText(page, "deleted player").first()).toBeVisible();
  await page.goto(editorPath);
  await expect(getText(page, "This player no longer exists")).toBeVisible();
});

test("a group is renamed, then deleted after a warning, and its link is harmless", async ({ page }) => {
  await openApp(page, [playingGroup], paths.toGroup(group.id));
  await getButton(page, "Edit group").click();
  await getTextbox(page, "Group name").fill("4C");
  await getButton(page, "Save").click();
  await expect(page.getByRole("heading", { name: "4C" })).toBeVisible();

  await getButton(page, "Edit group").click();
  await getButton(page, "Delete group").click();
  await expect(getSheet(page)).toContainText("Its 4 players and 1 tournament will be lost");
  await getButton(page, "Delete").click();
  await expect(getText(page, "Create your first group")).toBeVisible();
  await page.goto(paths.toGroup(group.id));
  await expect(getText(page, "This group no longer exists")).toBeVisible();
});
