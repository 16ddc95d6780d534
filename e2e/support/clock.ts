import type { BrowserContext, Page } from "@playwright/test";

import { LESSON_TIMESTAMP } from "../../dev/demo/lessonTimestamp";

/** The shortest toast duration. */
const MIN_SUSPENDED_DELAY_MS = 5_000;
/** Below both timeouts of the double-tap guard, and above the delays of a press. */
const MIN_TAP_GUARD_DELAY_MS = 200;

/** Runs in the page. `Date` advances at the real rate, `offsetMs` from the system time. */
function shiftDate(offsetMs) {
  const getSystemTime = Date.now;
  const getShiftedTime = () => getSystemTime() + offsetMs;
  window.Date = new Proxy(Date, {
    construct: (target, parameters) => new target(...(parameters.length ? parameters : [getShiftedTime()]))
  });
  Date.now = getShiftedTime;
}

/** Runs in the page. A timeout of `suspension.minDelayMs` or more is recorded and never scheduled. */
function suspendLongTimeouts(minDelayMs) {
  const { setTimeout, clearTimeout } = window;
  const suspension = (window.timeoutSuspension = { minDelayMs, timeouts: new Map() });
  window.setTimeout = (callback, delayMs = 0, ...parameters) => {
    if (delayMs < suspension.minDelayMs) return setTimeout(callback, delayMs, ...parameters);
    const id = setTimeout(() => undefined);
    suspension.timeouts.set(id, { callback: () => callback(...parameters), delayMs });
    return id;
  };
  window.clearTimeout = (id) => {
    suspension.timeouts.delete(id);
    clearTimeout(id);
  };
}

/**
 * Makes the pages of `context` independent of the system date and of the machine's speed: their clock starts
 * at `LESSON_TIMESTAMP`, and a toast or a page of standings expires only through `runSuspendedTimeouts`.
 * Unlike `context.clock`, it leaves animation frames and short timeouts to the browser.
 */
export async function installTestClock(context: BrowserContext, isDateShifted = true): Promise<void> {
  if (isDateShifted) await context.addInitScript(shiftDate, Date.parse(LESSON_TIMESTAMP) - Date.now());
  await context.addInitScript(suspendLongTimeouts, MIN_SUSPENDED_DELAY_MS);
}

/** Runs each suspended timeout whose delay is at most `maxDelayMs`. */
export function runSuspendedTimeouts(page: Page, maxDelayMs: number): Promise<void> {
  return page.evaluate((limitMs) => {
    const { timeouts } = window.timeoutSuspension;
    for (const [id, { callback, delayMs }] of [...timeouts])
      if (delayMs <= limitMs && timeouts.delete(id)) callback();
  }, maxDelayMs);
}

/** Taps a point twice, with a frame between. The double-tap guard cannot time out before the second tap. */
export async function doubleTapPoint(page: Page, { x, y }: { x: number; y: number }): Promise<void> {
  const setMinDelay = (minDelayMs) =>
    page.evaluate((delayMs) => (window.timeoutSuspension.minDelayMs = delayMs), minDelayMs);
  await setMinDelay(MIN_TAP_GUARD_DELAY_MS);
  await page.mouse.click(x, y);
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))));
  await page.mouse.click(x, y);
  await setMinDelay(MIN_SUSPENDED_DELAY_MS);
  await runSuspendedTimeouts(page, MIN_SUSPENDED_DELAY_MS - 1);
}
