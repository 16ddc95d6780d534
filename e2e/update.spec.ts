import { once } from "node:events";
import { createServer } from "node:http";

import sirv from "sirv";

import { createClass } from "../dev/demo/createClass";
import { addTournament } from "../dev/demo/createTournament";
import { getMatches, openReadyMatch, playBoardMatches } from "./support/board";
import { PHONE_VIEWPORT } from "./support/browser";
import { BUILD_DIRECTORY, CHUNK_DIRECTORY, createNextBuild, NEXT_CHUNK_SUFFIX } from "./support/builds";
import { openBoardFromHome } from "./support/home";
import { getButton } from "./support/locators";
import { selectLosingScore, validateScore } from "./support/score";
import { getPreviewPool, openSetup, openStep } from "./support/setup";
import { openApp, readStoredGroups } from "./support/storage";
import { expect, test as baseTest } from "./support/test";

const LAZY_CHUNK_NAME = "PreviewStep";

/** A static host whose content a test replaces. Like a real one, it answers an unknown path with index.html. */
const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
  host: async ({}, runTest) => {
    const host = { directory: BUILD_DIRECTORY, missingChunkName: undefined, port: 0 };
    const server = createServer((request, response) => {
      if (host.missingChunkName && request.url.includes(host.missingChunkName)) request.url = "/";
      sirv(host.directory, { dev: true, single: true, ignores: false })(request, response);
    });
    await once(server.listen(0, "localhost"), "listening");
    host.port = server.address().port;
    await runTest(host);
    server.close();
    server.closeAllConnections();
  },
  baseURL: ({ host }, runTest) => runTest(`http://localhost:${host.port}`)
});

test.use({ serviceWorkers: "allow" });
test.skip(
  ({ viewport }) => viewport.width !== PHONE_VIEWPORT.width,
  "An update does not depend on the viewport"
);

function listLoadedChunks(page) {
  return page.evaluate(
    (directory) =>
      performance.getEntriesByType("resource").flatMap(({ name }) => (name.includes(directory) ? name : [])),
    CHUNK_DIRECTORY
  );
}

async function expectLoadedVersion(page, expectedVersion) {
  const versions = (await listLoadedChunks(page)).map((url) =>
    url.endsWith(NEXT_CHUNK_SUFFIX) ? "next" : "first"
  );
  expect(new Set(versions)).toEqual(new Set([expectedVersion]));
}

/** Makes the update check that a browser makes after a navigation. Resolves to the new worker's final state. */
function installUpdate(page) {
  return page.evaluate(async () => {
    const { installing } = await (await navigator.serviceWorker.ready).update();
    await new Promise((resolve) => installing.addEventListener("statechange", resolve));
    return installing.state;
  });
}

async function openPoolPreview(page) {
  await getButton(page, "Go back").click();
  await openSetup(page, "Full");
  await openStep(page, "Preview");
  await expect(getPreviewPool(page, "A")).toBeVisible();
}

test("an update leaves the open lesson alone, and starts after the app is closed", async ({
  page,
  context,
  host
}, testInfo) => {
  test.slow();
  const nextBuildDirectory = createNextBuild(testInfo.outputPath("next"));
  await openApp(page, [addTournament(createClass())]);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
  await openBoardFromHome(page);
  const boardUrl = page.url();
  await openReadyMatch(page);
  await selectLosingScore(page, "B", 7);

  await test.step("a release that is only partly uploaded does not install", async () => {
    Object.assign(host, { directory: nextBuildDirectory, missingChunkName: LAZY_CHUNK_NAME });
    expect(await installUpdate(page)).toBe("redundant");
  });

  const nextWorker = await test.step("the whole release installs while a score is being typed", async () => {
    host.missingChunkName = undefined;
    const [worker, state] = await Promise.all([context.waitForEvent("serviceworker"), installUpdate(page)]);
    expect(state).toBe("installed");
    await validateScore(page);
    return worker;
  });

  await test.step("a chunk that the host no longer has still loads", async () => {
    expect(String(await listLoadedChunks(page))).not.toContain(LAZY_CHUNK_NAME);
    await openPoolPreview(page);
    expect(String(await listLoadedChunks(page))).toContain(LAZY_CHUNK_NAME);
    await expectLoadedVersion(page, "first");
  });

  await test.step("a reload stays on the first version", async () => {
    await page.goto(boardUrl);
    await page.reload();
    await playBoardMatches(page, { maxMatchCount: 1 });
    await expectLoadedVersion(page, "first");
  });

  await test.step("the next start has the next version and the same data, offline too", async () => {
    const storedGroups = await readStoredGroups(page);
    await page.close();
    await expect.poll(() => nextWorker.evaluate(() => self.serviceWorker.state)).toBe("activated");
    await context.setOffline(true);
    const nextPage = await context.newPage();
    await nextPage.goto(boardUrl);
    await expect(getMatches(nextPage, "done")).toHaveCount(2);
    await openPoolPreview(nextPage);
    await expectLoadedVersion(nextPage, "next");
    expect(await readStoredGroups(nextPage)).toEqual(storedGroups);
  });
});
