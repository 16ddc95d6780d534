import { expect, type Locator, type Page } from "@playwright/test";

import { getButton, getTextbox } from "./locators";

/** An option card, a segment or a switch whose accessible name starts with `title`. */
export function getOption(page: Page, title: string): Locator {
  const name = new RegExp(`^${title}\\b`);
  return page
    .getByRole("radio", { name })
    .or(page.getByRole("checkbox", { name }))
    .or(page.getByRole("switch", { name }));
}

export async function selectOptions(page: Page, ...titles: string[]): Promise<void> {
  for (const title of titles) await getOption(page, title).click();
}

/** Types into a text field or a stepper. */
export async function fillField(page: Page, label: string, value: string | number): Promise<void> {
  await getTextbox(page, label).fill(String(value));
}

export async function openStep(
  page: Page,
  title: "Players" | "Pools" | "Qualifiers" | "Final phase" | "Scoring" | "Preview"
): Promise<void> {
  await page.getByRole("tab", { name: title, exact: true }).click();
  await expect(page.getByRole("tab", { name: title, selected: true })).toBeVisible();
}

export function getAttendanceChip(scope: Page | Locator, shortName: string): Locator {
  return scope.getByRole("checkbox", { name: shortName, exact: true });
}

export async function markPlayers(
  page: Page,
  status: "Absent" | "Referee only",
  shortNames: string[]
): Promise<void> {
  await selectOptions(page, status);
  for (const shortName of shortNames) await getAttendanceChip(page, shortName).click();
}

/** A pool of the preview. In a split, `tournamentName` selects the side. */
export function getPreviewPool(page: Page, letter: string, tournamentName = ""): Locator {
  return page.getByRole("group", { name: `Pool ${letter}, ${tournamentName}` });
}

/** The short names in a pool of the preview. */
export async function readPoolNames(pool: Locator): Promise<string[]> {
  await expect(pool).toBeVisible();
  return pool.getByRole("checkbox").evaluateAll((rows) => rows.map((row) => row.ariaLabel.split(",")[0]));
}

/** Waits until `locator` has stopped moving. */
export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Both must be in the viewport. A preview row is `getPreviewPool(…).getByRole("checkbox")`. */
export async function dragWithMouse(page: Page, source: Locator, target: Locator): Promise<void> {
  await source.hover();
  const { x, y } = await getCenter(target);
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 10 });
  await page.mouse.up();
}

/** Taps Start or Generate, and waits for the board. */
export async function submitSetup(page: Page): Promise<void> {
  await getButton(page, /^(Start|Generate)$/).click();
  await expect(page).toHaveURL(/\/tournaments\//);
  await expect(getButton(page, "Options")).toBeVisible();
}

/** From Home, for the group used last. */
export async function openSetup(page: Page, kind: "Quick" | "Full"): Promise<void> {
  await getButton(page, new RegExp(`^${kind} tournament`))
    .first()
    .click();
}

/** From Home to the board. `options` are titles of the final phase's cards, such as "Repechage" or "All places". */
export async function startFullTournament(
  page: Page,
  {
    split,
    options = [],
    courtCount
  }: { split?: "By level" | "By gender"; options?: string[]; courtCount?: number } = {}
): Promise<void> {
  await openSetup(page, "Full");
  if (split) await selectOptions(page, split);
  await openStep(page, "Final phase");
  await selectOptions(page, ...options);
  await openStep(page, "Scoring");
  if (courtCount) await fillField(page, "Courts", courtCount);
  await openStep(page, "Preview");
  await submitSetup(page);
}
