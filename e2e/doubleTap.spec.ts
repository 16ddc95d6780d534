import { createClass } from "../dev/demo/createClass";
import { addFinishedCycle } from "../dev/demo/createHistory";
import { PHONE_VIEWPORT } from "./support/browser";
import { doubleTapPoint } from "./support/clock";
import { getButton, getSheet } from "./support/locators";
import { getCenter } from "./support/setup";
import { openApp, readStoredGroups } from "./support/storage";
import { expect, test } from "./support/test";

// On a phone, the next screen or sheet has a control under the finger.
test.use({ viewport: PHONE_VIEWPORT });

test("a double tap on a group edits none of its players", async ({ page }) => {
  const group = createClass();
  await openApp(page, [group]);
  const { y, height } = await getButton(page, /^5B · /).boundingBox();
  await getButton(page, /^5B · /).click();
  const genderButtons = getButton(page, /^Gender of/);
  const centers = await Promise.all([0, 1, 2, 3, 4, 5].map((index) => getCenter(genderButtons.nth(index))));
  const center = centers.find((point) => point.y > y && point.y < y + height);
  await getButton(page, "Go back").click();
  await expect(getButton(page, /^5B · /)).toBeVisible();

  await doubleTapPoint(page, center);
  await expect(genderButtons.first()).toBeVisible();
  expect((await readStoredGroups(page))[0].players).toEqual(group.players);
});

test("a double tap that opens a sheet does not confirm it", async ({ page }) => {
  const group = addFinishedCycle(createClass(), 1);
  await openApp(page, [group], `/cycles/${group.cycles[0].id}`);
  await doubleTapPoint(page, await getCenter(getButton(page, "Update levels from this ranking")));
  await expect(getSheet(page)).toHaveAccessibleName("Update levels");
  expect((await readStoredGroups(page))[0].players).toEqual(group.players);
});
