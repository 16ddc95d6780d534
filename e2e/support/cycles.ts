import type { Locator, Page } from "@playwright/test";

import { getButton } from "./locators";

/** The row of the ATP table for `playerName`, provided that it shows `rank` and `points`. */
export function getAtpRow(page: Page, rank: number, playerName: string, points: number): Locator {
  return getButton(page, new RegExp(`^Rank ${rank}, ${playerName}, (.*, )?Points ${points}(,|$)`));
}

/** A labelled figure of the player statistics, such as "Wins 3". */
export function getFigure(page: Page, name: string | RegExp): Locator {
  return page.getByRole("group", { name, exact: true });
}
