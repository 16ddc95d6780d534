import { paths } from "../apps/mobile/src/navigation/paths";
import { runSuspendedTimeouts } from "./support/clock";
import { createGymGroup, finishFirstSide, getCourt, readPairing } from "./support/courts";
import { getButton, getToast } from "./support/locators";
import { enterWin } from "./support/score";
import { openApp } from "./support/storage";
import { expect, test } from "./support/test";

function openDisplay(page, group) {
  return openApp(page, [group], paths.toGymDisplay(group.tournamentEntries[0].id));
}

/** The texts of `tiles` that overflow their own box or their parent's. */
function listClippedTexts(tiles) {
  return tiles
    .flatMap((tile) => [...tile.querySelectorAll("[dir]")])
    .filter(
      (text) =>
        text.scrollWidth > text.clientWidth + 1 || text.offsetHeight > text.parentElement.offsetHeight + 1
    )
    .map((text) => text.textContent);
}

test("seven courts show whole names, without scrolling on a tablet", async ({ page }, { project }) => {
  await openDisplay(
    page,
    createGymGroup({ hasReferees: true, scoring: { timeLimitMin: 5 } }, { hasLongNames: true })
  );
  const { width, height } = page.viewportSize();
  for (const viewport of [
    { width, height },
    { width: height, height: width }
  ]) {
    await page.setViewportSize(viewport);
    await expect(getCourt(page)).toHaveCount(7);
    await expect(page.getByRole("timer")).toBeInViewport();
    await expect.poll(() => getCourt(page).evaluateAll(listClippedTexts)).toEqual([]);
    if (project.name === "phone") continue;
    await expect
      .poll(() => page.getByTestId("gym-display").evaluate((pane) => pane.scrollHeight - pane.clientHeight))
      .toBe(0);
    await expect(page.getByRole("region", { name: "Standings" })).toBeInViewport({ ratio: 1 });
  }
});

test("tapping a court enters its score, calls the next match and updates the standings", async ({ page }) => {
  await openDisplay(page, createGymGroup());
  const standings = page.getByRole("region", { name: "Standings" });
  await getButton(standings, "Stay on this page").click();
  const [winnerName] = (await readPairing(getCourt(page, 1))).split(" – ");
  const nextPairing = await page.getByRole("region", { name: "Next" }).getByText(" – ").first().textContent();

  await getCourt(page, 1).click();
  await enterWin(page);
  await expect(getToast(page)).toContainText(`Court 1: ${nextPairing}`);
  expect(await readPairing(getCourt(page, 1))).toBe(nextPairing);
  await expect(standings).toContainText(`1${winnerName}3 pts`);
});

test("the standings turn their pages, and a finished side's courts are handed over", async ({ page }) => {
  await openDisplay(page, finishFirstSide(createGymGroup()));
  const standings = page.getByRole("region", { name: "Standings" });
  await expect(standings).toContainText(/1\/\d.*Green · Final ranking/);
  await runSuspendedTimeouts(page, 8_000);
  await expect(standings).toContainText(/2\/\d/);

  await getButton(page, /^Court 2: free/).click();
  await expect(getCourt(page, 2)).toContainText("Blue");
});
