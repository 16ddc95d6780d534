import type { Locator, Page } from "@playwright/test";

/** A string `name` matches exactly. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

/** Earlier screens of the stack stay in the DOM, hidden; this matches visible text only. */
export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

/** The topmost open sheet. */
export function getSheet(page: Page): Locator {
  return page.getByRole("dialog");
}

export function getToast(page: Page): Locator {
  return page.getByRole("status");
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}
