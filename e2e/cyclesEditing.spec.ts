import { paths } from "../apps/mobile/src/navigation/paths";
import { createClass } from "../dev/demo/createClass";
import { addRankedSessions, createCycleGroup, CYCLE_ID } from "../packages/domain/test/support/cycles";
import { getAtpRow, getFigure } from "./support/cycles";
import { getButton, getSheet, getText } from "./support/locators";
import { fillStorageQuota, openApp, readStoredGroups, releaseStorageQuota } from "./support/storage";
import { expect, test } from "./support/test";

async function selectDate(page, fieldLabel, dateLabel) {
  await getButton(page, new RegExp(`^${fieldLabel}`)).click();
  await page.getByRole("radio", { name: dateLabel, exact: true }).click();
}

test("a cycle is created, edited and deleted, and an end before its start is refused", async ({ page }) => {
  const readCycles = async () => (await readStoredGroups(page)).flatMap(({ cycles }) => cycles);
  const groups = [createClass(), createClass({ name: "4A", activity: "Judo" }, 1)];
  await openApp(page, groups, paths.toCycles(groups[0].id));
  await expect(getText(page, "No cycle yet")).toBeVisible();
  await getButton(page, "New cycle").click();
  await getSheet(page).getByRole("radio", { name: "4A" }).click();
  await selectDate(page, "End date", "6 Jan 2027");
  await getButton(page, "Create cycle").click();
  const dateError = getText(page, "The end cannot be before the start");
  await expect(dateError).toBeVisible();
  expect(await readCycles()).toEqual([]);
  await selectDate(page, "Start date", "4 Jan 2027");
  await expect(dateError).toBeHidden();
  await page.getByRole("radio", { name: "8 weeks" }).click();
  await getButton(page, "Create cycle").click();
  await expect(getText(page, "4A · 4 Jan – 28 Feb 2027")).toBeVisible();
  expect(await readCycles()).toMatchObject([{ name: "Judo cycle", groupId: groups[1].id }]);

  await getButton(page, "Edit cycle").click();
  await page.getByRole("textbox", { name: "Cycle name" }).fill("Term 2");
  await page.getByRole("radio", { name: "No end" }).click();
  await getButton(getSheet(page), "Close").click();
  await getButton(page, "Keep editing").click();
  await getButton(page, "Save").click();
  await getButton(page, "Go back").click();
  await getButton(page, "Term 2, From 4 Jan 2027, Current, 0 sessions").click();

  await getButton(page, "Edit cycle").click();
  await getButton(page, "Delete cycle").click();
  await getButton(page, "Delete").click();
  await expect(getText(page, "No cycle yet")).toBeVisible();
  expect(await readCycles()).toEqual([]);
});

test("a cycle that cannot be saved keeps its form", async ({ page }) => {
  await openApp(page, [createClass()], paths.toCycles());
  await getButton(page, "New cycle").click();
  await page.getByRole("textbox", { name: "Cycle name" }).fill("Term 2");
  await fillStorageQuota(page);
  await getButton(page, "Create cycle").click();
  await expect(getText(page, "Storage full – export or delete backups")).toBeVisible();
  await releaseStorageQuota(page);
  await getButton(page, "Create cycle").click();
  await expect(page.getByRole("heading", { name: "Term 2" })).toBeVisible();
});

test("the ATP scale is validated, offered to an existing cycle and reset", async ({ page }) => {
  await openApp(page, [addRankedSessions(createCycleGroup(2), ["p1", "p2"])], paths.settings);
  await getButton(page, "Edit scale").click();
  for (const [text, expectedMessage] of [
    ["", "Enter a whole number from 10 to 1000"],
    ["150", "Enter at most 100, the points for 1st"]
  ]) {
    await page.getByRole("textbox", { name: "Points for 2nd" }).fill(text);
    await getButton(page, "Save scale").click();
    await expect(getSheet(page).getByText(/^Enter /)).toHaveText([expectedMessage]);
  }
  await page.getByRole("textbox", { name: "Points for 1st" }).fill("200");
  await getButton(page, "Add position").click();
  await getButton(page, "Save scale").click();
  await expect(getFigure(page, "9th 28")).toBeVisible();

  await page.goto(paths.toCycle(CYCLE_ID));
  await expect(getAtpRow(page, 1, "First1 LAST1", 100)).toBeVisible();
  await getButton(page, "Apply the Settings scale").click();
  await getButton(getSheet(page), "Apply").click();
  await expect(getAtpRow(page, 1, "First1 LAST1", 200)).toBeVisible();
  await expect(getButton(page, "Apply the Settings scale")).toBeHidden();

  await page.goto(paths.settings);
  await getButton(page, "Reset scale").click();
  await expect(getFigure(page, "1st 100")).toBeVisible();
});
