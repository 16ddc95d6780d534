import { createClass } from "../dev/demo/createClass";
import { addTournament } from "../dev/demo/createTournament";
import { getMatches, openReadyMatch, playBoardMatches } from "./support/board";
import { installTestClock } from "./support/clock";
import { openBoardFromHome } from "./support/home";
import { addPoints, expectDraftScore } from "./support/score";
import { openApp } from "./support/storage";
import { expect, test } from "./support/test";

test("acceptance 10: scores entered offline remain after the browser restarts", async ({
  playwright,
  launchOptions
}, testInfo) => {
  async function launchBrowser(isOffline: boolean) {
    const context = await playwright.chromium.launchPersistentContext(testInfo.outputPath("profile"), {
      ...launchOptions,
      serviceWorkers: "allow",
      offline: isOffline
    });
    await installTestClock(context);
    return context.pages()[0];
  }

  const installPage = await launchBrowser(false);
  await openApp(installPage, [addTournament(createClass())]);
  await installPage.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
  const session = await installPage.context().newCDPSession(installPage);
  expect((await session.send("Page.getInstallabilityErrors")).installabilityErrors).toEqual([]);
  await installPage.context().close();

  const lessonPage = await launchBrowser(true);
  expect((await lessonPage.goto("/")).fromServiceWorker()).toBe(true);
  await openBoardFromHome(lessonPage);
  await playBoardMatches(lessonPage, { maxMatchCount: 3 });
  await openReadyMatch(lessonPage);
  await addPoints(lessonPage, "A", 4);
  await expectDraftScore(lessonPage, 4, 0);
  const boardUrl = lessonPage.url();
  await lessonPage.context().close();

  const page = await launchBrowser(true);
  await page.goto(boardUrl);
  await expect(getMatches(page, "done")).toHaveCount(3);
  await openReadyMatch(page);
  await expectDraftScore(page, 4, 0);
  expect(await page.evaluate(async () => (await document.fonts.load("16px ionicons")).length)).toBe(1);
  await page.context().close();
});
