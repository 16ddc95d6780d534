import { createClass } from "../dev/demo/createClass";
import { addTournamentPair } from "../dev/demo/createTournament";
import { getMatches, getStandingRows, openReadyMatch, playBoardMatches } from "./support/board";
import { openNewBoard } from "./support/boardSetup";
import { doubleTapPoint, runSuspendedTimeouts } from "./support/clock";
import { getButton, getSheet, getToast } from "./support/locators";
import {
  addPoints,
  enterWin,
  expectDraftScore,
  selectLosingScore,
  toggleForfeit,
  typeScore,
  validateScore
} from "./support/score";
import {
  fillStorageQuota,
  openApp,
  readOutcomes,
  readStoredGroups,
  releaseStorageQuota
} from "./support/storage";
import { expect, test } from "./support/test";

test("acceptance 4: 9–7 is refused with 11 points to win, as are 11–11 and 100", async ({ page }) => {
  await openNewBoard(page);
  await openReadyMatch(page);
  for (const [scoreA, scoreB, message] of [
    [9, 7, "The winner needs at least 11 points"],
    [11, 11, "No draws: play one deciding point"],
    [100, 3, "A score goes from 0 to 99"]
  ] as const) {
    await typeScore(page, scoreA, scoreB);
    await getButton(page, "Validate").click();
    await expect(getSheet(page).getByRole("alert")).toContainText(message);
    await expectDraftScore(page, scoreA, scoreB);
  }
  await getButton(page, "Close").click();
  await getButton(page, "Discard").click();
  await expect(getSheet(page)).toBeHidden();
  expect(await readOutcomes(page)).toEqual([]);
});

for (const [pointsToWin, losingScore] of [
  [11, 7],
  [21, 19]
]) {
  test(`${pointsToWin}–${losingScore} takes three taps, with no scrolling or text field`, async ({
    page
  }) => {
    await openNewBoard(page, { scoring: { pointsToWin } });
    const [winnerName] = await openReadyMatch(page);
    await expect(getSheet(page).getByRole("checkbox").last()).toBeInViewport({ ratio: 0.99 });
    await expect(getSheet(page).getByRole("textbox")).toHaveCount(0);
    await enterWin(page, "A", losingScore);
    await expect(getToast(page)).toContainText(`${winnerName} wins ${pointsToWin}–${losingScore}`);
    await expect(getStandingRows(page).first()).toContainText(winnerName);
    expect(await readOutcomes(page)).toEqual([{ scoreA: pointsToWin, scoreB: losingScore }]);
    expect((await readStoredGroups(page))[0].lastResultAt).toBeDefined();
  });
}

test("a timed 14–9 takes six taps", async ({ page }) => {
  await openNewBoard(page, { scoring: { timeLimitMin: 4 } });
  await getMatches(page, "ready").first().tap();
  for (const label of ["1", "4", "Next score", "9", "Validate"]) await getButton(getSheet(page), label).tap();
  await expect.poll(() => readOutcomes(page)).toEqual([{ scoreA: 14, scoreB: 9 }]);
});

test("a live score survives a restart, and Undo brings it back", async ({ page }) => {
  await openNewBoard(page);
  await openReadyMatch(page);
  await addPoints(page, "A", 5);
  await addPoints(page, "B", 3);
  await page.reload();
  const liveMatch = getButton(page, / 5 versus .+ 3, Live/);
  await liveMatch.click();
  await expectDraftScore(page, 5, 3);
  await addPoints(page, "A", 6);
  await validateScore(page);
  expect(await readOutcomes(page)).toEqual([{ scoreA: 11, scoreB: 3 }]);
  await getButton(page, "Undo").click();
  await expect(getButton(page, / 11 versus .+ 3, Live/)).toBeVisible();
  expect(await readOutcomes(page)).toEqual([]);
});

test("a toast stays for 12 s when it offers Undo, and otherwise for 5 s", async ({ page }) => {
  await openNewBoard(page);
  await playBoardMatches(page, { maxMatchCount: 1 });
  await runSuspendedTimeouts(page, 12_000);
  await expect(getToast(page)).toBeEmpty();

  await playBoardMatches(page, { maxMatchCount: 1 });
  await runSuspendedTimeouts(page, 11_999);
  await getButton(page, "Undo").click();
  await expect(getToast(page)).toContainText("Change undone");
  await runSuspendedTimeouts(page, 5_000);
  await expect(getToast(page)).toBeEmpty();
});

test("one side or both can forfeit", async ({ page }) => {
  await openNewBoard(page);
  const [, winnerName] = await openReadyMatch(page);
  await toggleForfeit(page, "A", "Forfeit");
  await validateScore(page);
  await expect(getToast(page)).toContainText(`${winnerName} wins by forfeit`);
  await openReadyMatch(page);
  await toggleForfeit(page, "A", "Forfeit");
  await toggleForfeit(page, "B", "Forfeit");
  await expect(getSheet(page)).toContainText("Double forfeit: 0 pool points each");
  await validateScore(page);
  expect(await readOutcomes(page)).toEqual([{ forfeit: "A" }, { forfeit: "both" }]);
});

test("Absent withdraws a player, who can come back from any of their forfeits", async ({ page }) => {
  await openNewBoard(page);
  const [name] = await openReadyMatch(page);
  await toggleForfeit(page, "A", "Absent");
  await expect(getSheet(page)).toContainText(`${name} is withdrawn: every match left is a forfeit`);
  await validateScore(page);
  expect(await readOutcomes(page)).toHaveLength(3);
  await getMatches(page, "done").first().click();
  await getButton(page, `Bring ${name} back`).click();
  await expect(getToast(page)).toContainText(`${name} is back`);
  expect(await readOutcomes(page)).toEqual([]);
});

test("Absent sets the player's absent flag in the group, and Undo clears it", async ({ page }) => {
  const readAbsentNames = async () =>
    (await readStoredGroups(page))[0].players
      .filter(({ absent }) => absent)
      .map(({ firstName }) => firstName);
  await openNewBoard(page);
  const [name] = await openReadyMatch(page);
  await toggleForfeit(page, "A", "Absent");
  await toggleForfeit(page, "B", "Forfeit");
  await validateScore(page);
  expect(await readAbsentNames()).toEqual([name.split(" ")[0]]);
  await getButton(page, "Undo").click();
  await expect.poll(readAbsentNames).toEqual([]);
});

test("a double tap on Validate saves once and reaches nothing under the sheet", async ({ page }) => {
  await openNewBoard(page, { formula: { kind: "quick" } }, 8);
  // The right end of the button lies over the toast's Undo on a phone.
  for (const [index, widthFraction] of [0.5, 0.75].entries()) {
    await openReadyMatch(page);
    await selectLosingScore(page, "B", 7);
    const { x, y, width, height } = await getButton(page, "Validate").boundingBox();
    await doubleTapPoint(page, { x: x + width * widthFraction, y: y + height / 2 });
    await expect(getToast(page)).toContainText("wins 11–7");
    await expect(getSheet(page)).toBeHidden();
    expect(await readOutcomes(page)).toHaveLength(index + 1);
  }
});

test("in a pair, the sheet names the side, court and referee, and the toast calls the next match", async ({
  page
}) => {
  const group = addTournamentPair(createClass({ playerCount: 16 }), {
    courtNumbers: [1, 2, 3],
    hasReferees: true
  });
  await openApp(page, [group], `/tournaments/${group.tournamentEntries[1].id}`);
  await page.getByRole("tab", { name: /^Pool A/ }).click();
  await getButton(page, /^Pool A: .+, Court 3/).click();
  await expect(getSheet(page)).toContainText(/BluePool ACourt 3 · Referee: .+ · 11 points/);
  await expect(getButton(page, "Validate")).toHaveCSS("background-color", "rgb(56, 189, 248)");
  await enterWin(page);
  await expect(getToast(page)).toContainText(/Court 3: .+ – .+/);
});

test("a score that cannot be saved stays, also across a visit to Backups", async ({ page }) => {
  await openNewBoard(page);
  await openReadyMatch(page);
  await fillStorageQuota(page);
  await addPoints(page, "B", 1);
  await expect(getSheet(page).getByRole("alert")).toContainText("Storage full – export or delete backups");
  await expectDraftScore(page, 0, 1);
  await selectLosingScore(page, "A", 4);
  await getButton(page, "Validate").click();
  await getButton(page, "Free up space").click();
  await expect(page.getByRole("heading", { name: "Backups", level: 1 })).toBeVisible();
  expect(await readOutcomes(page)).toEqual([]);
  await releaseStorageQuota(page);
  await getButton(page, "Go back").click();
  await expectDraftScore(page, 4, 11);
  await validateScore(page);
  expect(await readOutcomes(page)).toEqual([{ scoreA: 4, scoreB: 11 }]);
});

test("a phone in landscape shows every losing score and keypad key without scrolling", async ({ page }) => {
  await openNewBoard(page);
  await openReadyMatch(page);
  for (const viewport of [
    { width: 740, height: 360 },
    { width: 844, height: 390 }
  ]) {
    await page.setViewportSize(viewport);
    await expect(page.getByRole("radio", { name: /loses with 10$/ }).last()).toBeInViewport({ ratio: 0.99 });
    await getButton(page, "Show the keypad").click();
    await expect(getButton(page, "Next score")).toBeInViewport({ ratio: 0.99 });
    await getButton(page, "Show the losing scores").click();
  }
});
