import { getButton, getText } from "./support/locators";
import { fillStorageQuota, openApp } from "./support/storage";
import { expect, test } from "./support/test";

test("settings survive a restart", async ({ page }) => {
  await openApp(page, []);
  await getButton(page, "Settings").click();
  await page.getByRole("radio", { name: "Light" }).click();
  await page.getByRole("textbox", { name: "Points to win" }).fill("21");
  await page.reload();
  await expect(page.getByRole("radio", { name: "Light" })).toBeChecked();
  await expect(page.getByRole("textbox", { name: "Points to win" })).toHaveValue("21");
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(248, 250, 252)");
  await getButton(page, "Go back").click();
  await expect(page.getByRole("heading", { name: "ClassCourt" })).toBeVisible();
});

test("a stepper refuses a typed value outside its range and keeps the previous one", async ({ page }) => {
  await openApp(page, [], "/settings");
  const input = page.getByRole("textbox", { name: "Points to win" });
  await input.clear();
  await input.pressSequentially("100");
  await expect(getText(page, "Enter a whole number from 1 to 99")).toBeVisible();
  await input.blur();
  await expect(input).toHaveValue("11");
});

test("a setting that cannot be saved stays unchanged", async ({ page }) => {
  await page.goto("/settings");
  await fillStorageQuota(page);
  await page.getByRole("radio", { name: "Light" }).click();
  await expect(getText(page, "Storage full – export or delete backups")).toBeVisible();
  await expect(page.getByRole("radio", { name: "System" })).toBeChecked();
});
