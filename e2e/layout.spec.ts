import { listTournaments } from "@classcourt/domain";

import { paths } from "../apps/mobile/src/navigation/paths";
import { createClass } from "../dev/demo/createClass";
import { addFinishedCycle } from "../dev/demo/createHistory";
import { getMatches, getTab } from "./support/board";
import { getButton } from "./support/locators";
import { createPairGroup, createTournamentGroup, rosterGroup } from "./support/screens/groups";
import { openApp } from "./support/storage";
import { expect, test } from "./support/test";

/** Runs in the page. The text of each descendant of `root` that is truncated or overflows sideways. */
function listClippedTexts(root) {
  return [...root.querySelectorAll("*")]
    .filter((element) => element.scrollWidth > element.clientWidth + 1)
    .map((element) => element.textContent);
}

async function getRightEdge(locator) {
  const { x, width } = await locator.boundingBox();
  return x + width;
}

test("the ladder wraps long names, and scrolls a challenger's opponents into view", async ({ page }) => {
  await openApp(page, [rosterGroup], paths.toChallenges(rosterGroup.id));
  await expect(getButton(page, /^Rank 3,/)).toContainText("de Villeneuve");
  expect(await getButton(page, /^Rank 3,/).evaluate(listClippedTexts)).toEqual([]);

  const challenger = getButton(page, /^Rank 12,/);
  const firstOpponent = getButton(page, /^Rank 9,/);
  await expect(getButton(page, /^Rank 22,/)).toBeAttached();
  await challenger.evaluate((element) => element.scrollIntoView());
  await expect(firstOpponent).not.toBeInViewport();
  await challenger.click();
  await expect(firstOpponent).toBeInViewport({ ratio: 0.95 });
  await expect(challenger).toBeInViewport({ ratio: 0.95 });
});

test("a bracket of two rounds takes the width of the board", async ({ page }) => {
  const group = createTournamentGroup({ resultCount: 80 });
  await openApp(page, [group], paths.toBoard(listTournaments(group)[0].id));
  await getTab(page, "Repechage").click();
  const playIn = getMatches(page, "done").filter({ hasText: /^Play-in 1/ });
  const { width } = page.viewportSize();
  expect(await getRightEdge(playIn)).toBeGreaterThan(width * 0.9);
  expect(await getRightEdge(playIn)).toBeLessThan(width);
});

test("the ATP table of a long cycle fits its pane", async ({ page }) => {
  const group = addFinishedCycle(createClass(), 20);
  const { width } = page.viewportSize();
  await openApp(page, [group], paths.toCycle(group.cycles[0].id));
  const firstRow = getButton(page, /^Rank 1,/).first();
  expect(await getRightEdge(firstRow)).toBeLessThan(width);

  await page.setViewportSize({ width: 1024, height: 768 });
  await page.goto(paths.toCycles(group.id));
  await expect(firstRow).toHaveAccessibleName(/Sessions \d+\/20, Session 17: .*Session 20: /);
  expect(await getRightEdge(firstRow)).toBeLessThan(1024);
  await expect(page.getByText("The latest 4 of 20 sessions")).toBeAttached();
});

test("the court cards of a pair hold their names on a phone in landscape", async ({ page }) => {
  const group = createPairGroup();
  await page.setViewportSize({ width: 740, height: 360 });
  await openApp(page, [group], paths.toBoard(listTournaments(group)[0].id));
  expect(await getButton(page, /^Court 1: /).evaluate(listClippedTexts)).toEqual([]);
  expect(await getRightEdge(getButton(page, /^Court 1: /))).toBe(
    await getRightEdge(getButton(page, /^Court 2: /))
  );
});
