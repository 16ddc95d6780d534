import type { Side } from "@classcourt/domain";
import { expect, type Locator, type Page } from "@playwright/test";

import { getButton, getSheet } from "./locators";

/** One player's half of the open score sheet. */
function getScorePanel(page: Page, side: Side): Locator {
  return getSheet(page)
    .getByRole("group")
    .nth(side === "A" ? 0 : 1);
}

export async function expectDraftScore(page: Page, scoreA: number, scoreB: number): Promise<void> {
  await expect(getButton(getSheet(page), /^Score of/)).toHaveText([String(scoreA), String(scoreB)]);
}

export async function selectLosingScore(page: Page, loserSide: Side, losingScore: number): Promise<void> {
  await getScorePanel(page, loserSide)
    .getByRole("radio", { name: new RegExp(`loses with ${losingScore}$`) })
    .click();
}

/** Types both scores on the keypad, which it opens in points mode. */
export async function typeScore(page: Page, scoreA: number, scoreB: number): Promise<void> {
  for (const [side, score] of [
    ["A", scoreA],
    ["B", scoreB]
  ] as const) {
    await getButton(getScorePanel(page, side), /^Score of/).click();
    for (const digit of String(score)) await getButton(getSheet(page), digit).click();
  }
}

export async function addPoints(page: Page, side: Side, pointCount: number): Promise<void> {
  await getButton(getScorePanel(page, side), /^Add a point/).click({ clickCount: pointCount });
}

export async function toggleForfeit(page: Page, side: Side, label: "Forfeit" | "Absent"): Promise<void> {
  await getScorePanel(page, side).getByRole("checkbox", { name: label }).click();
}

/** Taps Validate and waits until the score sheet has closed, or a correction warning covers it. */
export async function validateScore(page: Page): Promise<void> {
  const button = getButton(getSheet(page), "Validate");
  await button.click();
  await expect(button).toBeHidden();
}

/** Scores the match of the open sheet in points mode. */
export async function enterWin(page: Page, winnerSide: Side = "A", losingScore = 7): Promise<void> {
  await selectLosingScore(page, winnerSide === "A" ? "B" : "A", losingScore);
  await validateScore(page);
}

/** Scores the match of the open sheet in either scoring mode. */
export async function enterScore(page: Page, scoreA: number, scoreB: number): Promise<void> {
  await typeScore(page, scoreA, scoreB);
  await validateScore(page);
}
