import { expect, type Page } from "@playwright/test";

import { getButton } from "./locators";

/** Opens the newest running tournament, which a tablet selects by default. */
export async function openBoardFromHome(page: Page): Promise<void> {
  await page.getByTestId("running-session").first().click();
  await expect(page).toHaveURL(/\/tournaments\//);
  await expect(getButton(page, "Options")).toBeVisible();
}
