import { expect, type Locator, type Page } from "@playwright/test";

import { getButton, getSheet } from "./locators";
import { enterWin } from "./score";

export function getTab(scope: Page | Locator, label: string): Locator {
  return scope.getByRole("tab", { name: new RegExp(`^${label}(,|$)`) });
}

/** One side's button in the switch of a linked pair. */
export function getSideButton(page: Page, sideIndex: number): Locator {
  return page.getByRole("radiogroup", { name: "Tournament", exact: true }).getByRole("radio").nth(sideIndex);
}

/** The matches on screen. Each is named like "Pool A: Léa M. 11 versus Noé B. 7, Done". */
export function getMatches(scope: Page | Locator, status: "pending" | "ready" | "done"): Locator {
  return scope.getByTestId(`match-${status}`).filter({ visible: true });
}

/** Each is named like "Rank 1 (qualifies), Léa M., Played 3, Won 3, Point difference +12, Points 9". */
export function getStandingRows(scope: Page | Locator): Locator {
  return scope.getByTestId("standing-row").filter({ visible: true });
}

export function getPositionRows(scope: Page | Locator): Locator {
  return scope.getByTestId("position-row").filter({ visible: true });
}

export function getRankingHeading(page: Page): Locator {
  return page.getByRole("heading", { name: "Final ranking", level: 1 });
}

/** A list mounts its first rows, then the others. */
async function waitForAllRows(scope: Page | Locator): Promise<void> {
  await expect(scope.locator("[aria-busy=true]")).toHaveCount(0);
}

/** The ranking in `scope`, in screen order. Above 40 players it holds the mounted rows only. */
export async function readPositions(scope: Page | Locator) {
  const rows = getPositionRows(scope);
  await expect(rows.first()).toBeVisible();
  await waitForAllRows(scope);
  const labels = await rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  return labels.map((label) => {
    const [, joint, position, name, reason] = /^(Joint )?(\d+)\w+, (.+?), (.+)$/.exec(label);
    return { position: Number(position), isShared: Boolean(joint), name, reason };
  });
}

/** Opens the options sheet and taps the row whose title is `title`. */
export async function openBoardOption(page: Page, title: string): Promise<void> {
  await getButton(page, "Options").click();
  await getButton(getSheet(page), new RegExp(`^${title}(,|$)`)).click();
}

/** Opens the score sheet of a ready match of the side on screen, in any tab. Resolves to its two short names. */
export async function openReadyMatch(page: Page): Promise<string[]> {
  const match = getMatches(page, "ready").first();
  const pageButton = getButton(page, /rounds, \d+ to play$/).first();
  const tab = page.getByRole("tab", { name: /to play$/ }).first();
  await expect(tab).toBeVisible();
  for (;;) {
    await waitForAllRows(page);
    if (await match.isVisible()) break;
    await ((await pageButton.isVisible()) ? pageButton : tab).click();
  }
  const label = await match.getAttribute("aria-label");
  await match.click();
  return /: (.+?)(?: \d+)? versus (.+?)(?: \d+)?,/.exec(label).slice(1);
}

/** True while the side on screen has a ready match. */
export async function hasReadyMatch(page: Page): Promise<boolean> {
  const tab = page.getByRole("tab", { name: /to play$/ }).first();
  await expect(tab.or(getRankingHeading(page))).toBeVisible();
  return tab.isVisible();
}

/**
 * Plays the side on screen until its ranking opens, or for `maxMatchCount` matches. `enterResult` scores the
 * open sheet; by default the first player wins 11–7. Resolves to the number of matches played.
 */
export async function playBoardMatches(
  page: Page,
  { maxMatchCount = Infinity, enterResult = (_names: string[]) => enterWin(page) } = {}
): Promise<number> {
  let matchCount = 0;
  for (; matchCount < maxMatchCount && (await hasReadyMatch(page)); matchCount++)
    await enterResult(await openReadyMatch(page));
  return matchCount;
}

/** Confirms Finish now for the side on screen, and waits for its ranking. */
export async function finishTournament(page: Page): Promise<void> {
  await openBoardOption(page, "Finish now");
  await getButton(getSheet(page), "Finish with this ranking").click();
  await expect(getRankingHeading(page)).toBeVisible();
}
