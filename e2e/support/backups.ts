import type { Page } from "@playwright/test";

import { getButton, getSheet, getToast } from "./locators";
import { expect } from "./test";

export async function pickBackupFile(page: Page, text: string): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, /^Restore from a file/).click();
  await (
    await chooser
  ).setFiles({ name: "backup.json", mimeType: "application/json", buffer: Buffer.from(text) });
}

export async function confirmRestore(page: Page, label = "Restore"): Promise<void> {
  await getButton(getSheet(page), label).click();
  await expect(getToast(page)).toContainText("Backup restored");
}
