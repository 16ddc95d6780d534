import type { Group } from "@classcourt/domain";
import { expect, type Page } from "@playwright/test";

import { getMatches, getTab } from "../board";
import { getButton, getSheet, getTextbox } from "../locators";
import { openApp } from "../storage";

export type Step = (page: Page) => Promise<unknown>;

/** The steps to each state, by state name. They start from the preceding state of the scenario. */
export type Scenario = Record<string, Step[]>;

export function loadApp(path: string, ...groupFactories: (() => Group)[]): Step {
  return (page) =>
    openApp(
      page,
      groupFactories.map((createGroup) => createGroup()),
      path
    );
}

export function visitPath(path: string): Step {
  return (page) => page.goto(path);
}

/** Presses the first match of `name` in the open sheet, or on the screen when no sheet is open. */
export function pressButton(name: string | RegExp): Step {
  return async (page) => {
    const scope = (await getSheet(page).isVisible()) ? getSheet(page) : page;
    await getButton(scope, name).first().click();
  };
}

export function pressRadio(name: string | RegExp): Step {
  return (page) => page.getByRole("radio", { name }).first().click();
}

export function pressTab(label: string): Step {
  return (page) => getTab(page, label).first().click();
}

export function pressMatch(status: "ready" | "done"): Step {
  return (page) => getMatches(page, status).first().click();
}

export function fillTextbox(name: string, text: string): Step {
  return (page) => getTextbox(page, name).fill(text);
}

/** For a control that only one of the two layouts has. */
export function restrictToWidths({ min = 0, max = Infinity }, step: Step): Step {
  return async (page) => {
    const { width } = page.viewportSize();
    if (width >= min && width <= max) await step(page);
  };
}

export function restrictToPhone(step: Step): Step {
  return restrictToWidths({ max: 767 }, step);
}

export const closeSheet: Step = pressButton("Close");

/** Runs `steps`, then waits for the rows and the icon font that follow a first render. */
export async function runSteps(page: Page, steps: Step[]): Promise<void> {
  for (const step of steps) await step(page);
  await expect(page.getByRole("button").first()).toBeVisible();
  await expect(page.locator("[aria-busy=true], [role=progressbar]")).toHaveCount(0);
  await page.evaluate(() =>
    document.fonts.ready.then(
      () => new Promise((resolve) => requestIdleCallback(() => resolve(null), { timeout: 500 }))
    )
  );
}
