import { STANDARD_FORMULA } from "../dev/demo/createTournament";
import { getMatches, getStandingRows, getTab, playBoardMatches } from "./support/board";
import { enterAlphabeticalWin, openNewBoard } from "./support/boardSetup";
import { doubleTapPoint } from "./support/clock";
import { getButton, getSheet, getToast } from "./support/locators";
import { addPoints, enterWin, expectDraftScore, validateScore } from "./support/score";
import { getCenter } from "./support/setup";
import { readOutcomes, readStoredGroups } from "./support/storage";
import { expect, test } from "./support/test";

const RESULT_COUNT = 8;

/**
 * Plays two pools of three and both semi-finals; the first name in alphabetical order always wins. Resolves
 * to the match between the two qualifiers of pool A, with its winner's and its loser's side.
 */
async function playUntilFinal(page) {
  await openNewBoard(page, { formula: { ...STANDARD_FORMULA, poolSize: 3 } }, 6);
  await playBoardMatches(page, {
    maxMatchCount: RESULT_COUNT,
    enterResult: (names) => enterAlphabeticalWin(page, names)
  });
  await getTab(page, "Pool A").click();
  const [winnerName, loserName] = await Promise.all(
    [0, 1].map(
      async (index) => (await getStandingRows(page).nth(index).getAttribute("aria-label")).split(", ")[1]
    )
  );
  const match = getMatches(page, "done").filter({ hasText: winnerName }).filter({ hasText: loserName });
  const isWinnerA = (await match.getAttribute("aria-label")).includes(`: ${winnerName}`);
  return { match, loserName, winnerSide: isWinnerA ? "A" : "B", loserSide: isWinnerA ? "B" : "A" } as const;
}

test("a finished match changes only on Validate, and its result can be cleared", async ({ page }) => {
  await openNewBoard(page);
  await playBoardMatches(page, { maxMatchCount: 1 });
  const storedGroups = await readStoredGroups(page);
  await getMatches(page, "done").first().click();
  await addPoints(page, "B", 2);
  await expectDraftScore(page, 11, 9);
  expect(await readStoredGroups(page)).toEqual(storedGroups);
  await validateScore(page);
  expect(await readOutcomes(page)).toEqual([{ scoreA: 11, scoreB: 9 }]);
  await getMatches(page, "done").first().click();
  await getButton(page, "Clear result").click();
  await expect(getToast(page)).toContainText("Result cleared");
  expect(await readOutcomes(page)).toEqual([]);
});

test("a correction lists the results that it discards, and Undo restores them", async ({ page }) => {
  const { match, winnerSide, loserSide } = await playUntilFinal(page);
  await match.click();
  await enterWin(page, winnerSide, 2);
  await expect(getSheet(page)).toContainText("No result will be discarded");
  await getButton(page, "Confirm").click();
  await expect(getToast(page)).toContainText("wins 11–2");
  const outcomes = await readOutcomes(page);
  expect(outcomes).toHaveLength(RESULT_COUNT);

  await match.click();
  await enterWin(page, loserSide);
  await expect(getSheet(page).getByText(/^Semi-final \d\s.+ wins /)).toHaveCount(2);
  await getButton(page, "Cancel").click();
  expect(await readOutcomes(page)).toEqual(outcomes);
  // The second tap lands where the warning puts its confirmation.
  await getButton(page, "Validate").hover();
  await doubleTapPoint(page, await getCenter(getButton(page, "Validate")));
  expect(await readOutcomes(page)).toEqual(outcomes);
  await getButton(page, "Discard 2 results").click();
  await expect.poll(() => readOutcomes(page)).toHaveLength(RESULT_COUNT - 2);
  await getButton(page, "Undo").click();
  await expect.poll(() => readOutcomes(page)).toEqual(outcomes);
});

test("Keep the bracket changes the standings and no later result", async ({ page }) => {
  const { match, loserName, loserSide } = await playUntilFinal(page);
  await match.click();
  await enterWin(page, loserSide);
  await getButton(page, "Keep the bracket").click();
  await expect(getStandingRows(page).first()).toContainText(loserName);
  expect(await readOutcomes(page)).toHaveLength(RESULT_COUNT);
});
