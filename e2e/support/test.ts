import { test as baseTest, expect } from "@playwright/test";

import { installTestClock } from "./clock";

/** Every test fails on an uncaught exception, and on any request that leaves the app's origin. */
export const test = baseTest.extend<{ isDateShifted: boolean; pageGuard: void }>({
  // Must be false with `page.clock`, which would count the shift as elapsed time.
  isDateShifted: [true, { option: true }],
  context: async ({ context, isDateShifted }, runTest) => {
    await installTestClock(context, isDateShifted);
    await runTest(context);
  },
  pageGuard: [
    async ({ context, baseURL }, runTest) => {
      const violations: string[] = [];
      context.on("weberror", (webError) => violations.push(`uncaught ${webError.error().stack}`));
      context.on("request", (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol !== "data:" && origin !== baseURL) violations.push(`request to ${request.url()}`);
      });
      await runTest();
      expect(violations).toEqual([]);
    },
    { auto: true }
  ]
});

export { expect };
