import type { Page } from "@playwright/test";

import { expect } from "./test";

/** Opens the newest running tournament. On a tablet, the first tap selects it and the second opens it. */
export async function openBoardFromHome(page: Page): Promise<void> {
  const card = page.getByTestId("running-session").first();
  await expect(async () => {
    if (new URL(page.url()).pathname === "/") await card.click({ timeout: 2_000 });
    await expect(page).not.toHaveURL("/", { timeout: 500 });
  }).toPass({ timeout: 20_000 });
}
