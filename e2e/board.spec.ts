import { createClass } from "../dev/demo/createClass";
import { addTournament } from "../dev/demo/createTournament";
import { getMatches, getStandingRows, getTab, openReadyMatch, playBoardMatches } from "./support/board";
import { listPoolNames, openBoard } from "./support/boardSetup";
import { getButton, getSheet, getText } from "./support/locators";
import { addPoints, enterWin } from "./support/score";
import { openApp } from "./support/storage";
import { expect, test } from "./support/test";

async function playMatch(page, winnerName, loserName, losingScore) {
  const match = getMatches(page, "ready").filter({ hasText: winnerName }).filter({ hasText: loserName });
  const isWinnerFirst = (await match.getAttribute("aria-label")).includes(`${winnerName} versus`);
  await match.click();
  await enterWin(page, isWinnerFirst ? "A" : "B", losingScore);
}

test("acceptance 5: of two players tied on points, the winner of their match ranks higher", async ({
  page
}) => {
  const group = addTournament(createClass({ playerCount: 4 }));
  // B has the better seed and the better point difference, so only the head-to-head can put A first.
  const [nameB, nameA, nameC, nameD] = listPoolNames(group);
  await openBoard(page, group);
  await playMatch(page, nameA, nameB, 9);
  await playMatch(page, nameA, nameC, 9);
  await playMatch(page, nameD, nameA, 9);
  await playMatch(page, nameC, nameD, 9);
  await playMatch(page, nameB, nameC, 0);
  await playMatch(page, nameB, nameD, 0);

  const rows = getStandingRows(page);
  await expect(rows).toContainText([nameA, nameB, nameC, nameD]);
  await expect(rows.nth(0)).toHaveAccessibleName(
    `Rank 1 (qualifies), ${nameA}, Tie: head-to-head, Played 3, Won 2, Point difference +2, Points 7`
  );
  await expect(rows.nth(1)).toHaveAccessibleName(
    `Rank 2 (qualifies), ${nameB}, Tie: head-to-head, Played 3, Won 2, Point difference +20, Points 7`
  );
  await expect(rows.nth(2)).toHaveAccessibleName(/^Rank 3, /);
});

test("standings explain their columns and open a player's statistics", async ({ page }) => {
  await openBoard(page, addTournament(createClass({ playerCount: 4 }), { resultCount: 2 }));
  await getButton(page, "How standings work").click();
  await expect(getSheet(page)).toContainText("3 for a win, 1 for a loss and 0 for a forfeit");
  await expect(getSheet(page)).toContainText("1. Head-to-head");
  await getButton(page, "Close").click();
  await getStandingRows(page).first().click();
  await expect(page).toHaveURL(/\/stats\/\w+\?tournamentId=/);
});

test("a finished pool stays on screen and leads to the next matches", async ({ page }) => {
  await openBoard(page, addTournament(createClass({ playerCount: 6 }), { resultCount: 2 }));
  await getTab(page, "Pool A").click();
  await expect(getTab(page, "Pool A")).toHaveAccessibleName("Pool A, 1 to play");
  await expect(getButton(page, /^Continue in/)).toBeHidden();
  await playBoardMatches(page, { maxMatchCount: 1 });
  await expect(getMatches(page, "done")).toHaveCount(3);
  await getButton(page, "Continue in Pool B").click();
  await playBoardMatches(page, { maxMatchCount: 3 });
  await getButton(page, "Continue in Main bracket").click();
  await expect(getMatches(page, "ready")).toContainText(["SF 1", "SF 2"]);
});

test("with courts the board opens on Courts, and a card shows its court, referee and live score", async ({
  page
}) => {
  await openBoard(
    page,
    addTournament(createClass({ playerCount: 5 }), { courtNumbers: [1], hasReferees: true })
  );
  await expect(getTab(page, "Courts")).toHaveAttribute("aria-selected", "true");
  await getTab(page, "Pool A").click();
  const card = getMatches(page, "ready").filter({ hasText: "Court 1" });
  await expect(card).toContainText("Referee: ");
  await card.click();
  await addPoints(page, "A", 2);
  await getButton(page, "Close").click();
  await expect(card).toHaveAccessibleName(/ 2 versus .+ 0, Court 1 · Live, referee /);
});

test("only a tablet has the overview of all pools", async ({ page }, { project }) => {
  await openBoard(page, addTournament(createClass()));
  const isTablet = project.name === "tablet";
  await expect(getTab(page, "All pools")).toBeVisible({ visible: isTablet });
  await expect(getStandingRows(page)).toHaveCount(isTablet ? 12 : 4);
  await expect(getMatches(page, "ready")).toHaveCount(isTablet ? 18 : 6);
});

test("the last of 100 pools can be scored", async ({ page }) => {
  await openBoard(page, addTournament(createClass({ playerCount: 400 })));
  await getTab(page, "Pool CV").click();
  await openReadyMatch(page);
  await enterWin(page);
  await expect(getTab(page, "Pool CV")).toHaveAccessibleName("Pool CV, 5 to play");
});

test("a virtualized ranking keeps its scroll position after a visit to a player's statistics", async ({
  page
}) => {
  await openBoard(
    page,
    addTournament(createClass({ playerCount: 100 }), { formula: { kind: "quick" }, resultCount: Infinity })
  );
  await getTab(page, "Positions").click();
  await getButton(page, /^1st, /).hover();
  await page.mouse.wheel(0, 2400);
  // A locator's click could scroll again, in the same frame as the navigation.
  const point = { x: 150, y: 400 };
  const readRowLabel = () =>
    page.evaluate(({ x, y }) => document.elementFromPoint(x, y).closest("button")?.ariaLabel ?? "", point);
  await expect.poll(readRowLabel).toMatch(/^Joint 33rd, /);
  const label = await readRowLabel();
  await page.mouse.click(point.x, point.y);
  await expect(page).toHaveURL(/\/stats\//);
  await getButton(page, "Go back").click();
  await expect(getButton(page, label)).toBeInViewport();
});

test("a link to a deleted tournament says so", async ({ page }) => {
  for (const path of ["/tournaments/unknown", "/tournaments/unknown/ranking"]) {
    await openApp(page, [createClass()], path);
    await expect(getText(page, "This tournament no longer exists")).toBeVisible();
  }
});
