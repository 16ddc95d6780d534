import { getPlayerNames, listTournaments } from "@classcourt/domain";

import { createClass } from "../dev/demo/createClass";
import { addTournament, STANDARD_FORMULA } from "../dev/demo/createTournament";
import { getMatches, getTab, playBoardMatches, readPositions } from "./support/board";
import { openBoard } from "./support/boardSetup";
import { getButton, getText } from "./support/locators";
import { readStoredGroups } from "./support/storage";
import { expect, test } from "./support/test";

function getHeadings(page) {
  return page.getByRole("heading", { level: 2 });
}

test("acceptance 6: 6 qualifiers fill 8 slots, the top 2 have byes, and the repechage follows round 1", async ({
  page
}) => {
  await openBoard(
    page,
    addTournament(createClass(), { formula: { ...STANDARD_FORMULA, repechage: true }, resultCount: 17 })
  );
  await playBoardMatches(page, { maxMatchCount: 1 });
  await getButton(page, "Continue in Main bracket").click();

  const [group] = await readStoredGroups(page);
  const [{ seedOrder, entrants }] = listTournaments(group);
  const topSeedNames = seedOrder.seeds
    .slice(0, 2)
    .map(({ entrantIndex }) => getPlayerNames(group.players).getShortName(entrants[entrantIndex].playerId));
  await expect(page.getByRole("group", { name: /^Bye: / })).toHaveText(
    topSeedNames.map((name) => `${name}Bye`)
  );
  await expect(getMatches(page, "ready")).toHaveText([/^QF 1.+Lose: Repechage match/s, /^QF 2/]);
  await expect(getHeadings(page).nth(0)).toHaveText("Quarter-finals");
  await expect(getHeadings(page).nth(1)).toHaveText("Repechage");
  await expect(
    page.getByRole("group", { name: "Repechage match: Loser of QF 1 versus Loser of QF 2" })
  ).toBeVisible();

  await playBoardMatches(page, { maxMatchCount: 2 });
  await getButton(page, "Continue in Repechage").click();
  await expect(getMatches(page, "ready")).toHaveAccessibleName(/^Repechage match: /);
  await playBoardMatches(page, { maxMatchCount: 1 });
  await expect(getMatches(page, "ready")).toHaveAccessibleName(/^Play-in: .+winner: Semi-final/);
  await playBoardMatches(page, { maxMatchCount: 1 });
  await getButton(page, "Continue in Main bracket").click();
  await expect(getMatches(page, "ready")).toHaveText([/^SF 1/, /^SF 2/]);
});

test("a bracket is previewed with placeholders during the pools", async ({ page }) => {
  await openBoard(page, addTournament(createClass({ playerCount: 8 })));
  await getTab(page, "Main bracket").click();
  await expect(getText(page, "Players appear here after the last pool match.")).toBeVisible();
  await expect(getMatches(page, "pending").first()).toHaveAccessibleName(
    "Semi-final 1: 1st in a pool versus 2nd in a pool, Not ready, winner: Final, loser: 3rd-place match"
  );
  await expect(getMatches(page, "ready")).toHaveCount(0);
});

test("every round of 32 slots is reachable and fits the screen's width", async ({ page }) => {
  await openBoard(
    page,
    addTournament(createClass({ playerCount: 30, hasLongNames: true }), { formula: { kind: "quick" } })
  );
  await expect(getMatches(page, "ready")).toHaveCount(14);
  const roundNames = new Set();
  const nextButton = getButton(page, "Later rounds");
  for (;;) {
    for (const name of await getHeadings(page).allTextContents()) roundNames.add(name);
    const rightEdges = await page
      .getByTestId(/^match-/)
      .evaluateAll((cards) => cards.map((card) => card.getBoundingClientRect().right));
    expect(Math.max(...rightEdges)).toBeLessThan(page.viewportSize().width);
    if (!(await nextButton.isVisible())) break;
    await nextButton.click();
    await expect(getButton(page, "Earlier rounds, 14 to play")).toBeVisible();
  }
  expect([...roundNames]).toEqual(["Round of 32", "Round of 16", "Quarter-finals", "Semi-finals", "Final"]);
});

test("placement matches are grouped by what they decide, and a position shows once it is decided", async ({
  page
}) => {
  await openBoard(
    page,
    addTournament(createClass({ playerCount: 16 }), {
      formula: { ...STANDARD_FORMULA, placement: "all" },
      resultCount: 24
    })
  );
  await getTab(page, "Placement").click();
  await expect(getHeadings(page)).toHaveText(["9th–12th", "13th–16th", "3rd place", "5th–8th"]);
  await playBoardMatches(page, { maxMatchCount: 2 });
  await expect(getTab(page, "Positions")).toBeHidden();
  await playBoardMatches(page, { maxMatchCount: 1 });
  await getTab(page, "Positions").click();
  expect(await readPositions(page)).toMatchObject([
    { position: 9, reason: "won the 9th-place match" },
    { position: 10, reason: "lost the 9th-place match" }
  ]);
});

test("a bracket of 400 players mounts only the matches near the screen", async ({ page }) => {
  await openBoard(page, addTournament(createClass({ playerCount: 400 }), { formula: { kind: "quick" } }));
  await playBoardMatches(page, { maxMatchCount: 1 });
  await expect(getMatches(page, "done")).toHaveCount(1);
  expect(await page.getByTestId(/^match-/).count()).toBeLessThan(100);
});
