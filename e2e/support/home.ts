import type { Locator, Page } from "@playwright/test";

import { expect } from "./test";

/** On a tablet, the first tap on an item selects it and the second opens it. */
async function openHomeItem(page: Page, item: Locator): Promise<void> {
  await expect(async () => {
    if (new URL(page.url()).pathname === "/") await item.click({ timeout: 2_000 });
    await expect(page).not.toHaveURL("/", { timeout: 500 });
  }).toPass({ timeout: 20_000 });
}

/** Opens the board of the newest running tournament. */
export function openBoardFromHome(page: Page): Promise<void> {
  return openHomeItem(page, page.getByTestId("running-session").first());
}
