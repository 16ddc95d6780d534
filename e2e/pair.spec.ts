import { formatFullName } from "@classcourt/domain";

import { createClass } from "../dev/demo/createClass";
import { addTournamentPair } from "../dev/demo/createTournament";
import {
  finishTournament,
  getMatches,
  getRankingHeading,
  getSideButton,
  getTab,
  playBoardMatches,
  readPositions,
  openBoardOption
} from "./support/board";
import { enterAlphabeticalWin, openBoard } from "./support/boardSetup";
import { getButton, getSheet } from "./support/locators";
import { enterWin } from "./support/score";
import { fillField, openStep, selectOptions, submitSetup } from "./support/setup";
import { openApp, readStoredGroups } from "./support/storage";
import { expect, test } from "./support/test";

const SPLITS = [
  { option: "By level", isOnFirstSide: ({ level }) => level >= 3 },
  { option: "By gender", isOnFirstSide: ({ gender }) => gender === "F" }
];

async function selectSide(page, sideIndex) {
  await getSideButton(page, sideIndex).click();
  await expect(getSideButton(page, sideIndex)).toBeChecked();
}

for (const { option, isOnFirstSide } of SPLITS) {
  test(`a split ${option.toLowerCase()} is played to two rankings, with a correction and a reload`, async ({
    page
  }) => {
    test.slow();
    const group = createClass({ playerCount: 8 });
    await openApp(page, [group], "/setup/full");
    await selectOptions(page, option);
    await fillField(page, "First tournament's name", "Hawks");
    await fillField(page, "Second tournament's name", "Falcons");
    await openStep(page, "Final phase");
    await selectOptions(page, "Falcons", "Consolation");
    await openStep(page, "Preview");
    await submitSetup(page);

    const enterResult = (names) => enterAlphabeticalWin(page, names);
    let reversedMatchNames;
    await playBoardMatches(page, {
      maxMatchCount: 1,
      enterResult: (names) => {
        reversedMatchNames = names;
        return enterResult([...names].reverse());
      }
    });
    for (const sideIndex of [1, 0, 1]) {
      await selectSide(page, sideIndex);
      await playBoardMatches(page, {
        maxMatchCount: 2,
        enterResult: async (names) => {
          await expect(getSheet(page)).toContainText(["Hawks", "Falcons"][sideIndex]);
          await enterResult(names);
        }
      });
    }

    await page.reload();
    await expect(getSideButton(page, 0)).toHaveAccessibleName("Hawks, 42% · 3 ready");
    await expect(getSideButton(page, 1)).toHaveAccessibleName("Falcons, 50% · 2 ready");
    await expect(getSideButton(page, 1)).toBeChecked();
    await selectSide(page, 0);
    await getMatches(page, "done").first().click();
    await enterResult(reversedMatchNames);

    expect(await playBoardMatches(page, { enterResult })).toBe(4);
    const firstRows = await readPositions(page);
    await selectSide(page, 1);
    expect(await playBoardMatches(page, { enterResult })).toBe(4);
    const secondRows = await readPositions(page);

    const listSideNames = (isFirst) =>
      group.players
        .filter((player) => isOnFirstSide(player) === isFirst)
        .map(formatFullName)
        .sort();
    expect(firstRows.map(({ name }) => name)).toEqual(listSideNames(true));
    expect(secondRows.map(({ name }) => name)).toEqual(listSideNames(false));
    expect([firstRows[2].reason, secondRows[2].reason]).toEqual([
      "3rd in pool A",
      "won the consolation final"
    ]);
    await selectSide(page, 0);
    await expect(getRankingHeading(page)).toBeVisible();
    expect(await readPositions(page)).toEqual(firstRows);
  });
}

test("each side keeps its tab and its scroll position", async ({ page }) => {
  await openBoard(page, addTournamentPair(createClass({ playerCount: 56 })));
  await getTab(page, "Main bracket").click();
  const card = getMatches(page, "pending").filter({ hasText: /^R16 match 6/ });
  await card.scrollIntoViewIfNeeded();
  const { y } = await card.boundingBox();
  await selectSide(page, 1);
  await getTab(page, "Pool C").click();
  await selectSide(page, 0);
  await expect(getMatches(page, "pending").first()).not.toBeInViewport();
  expect((await card.boundingBox()).y).toBe(y);
  await selectSide(page, 1);
  await expect(getTab(page, "Pool C")).toHaveAttribute("aria-selected", "true");
});

test("a wide tablet scores on both boards side by side", async ({ page }, { project }) => {
  await openBoard(page, addTournamentPair(createClass({ playerCount: 8 })));
  if (project.name === "phone") return expect(getButton(page, "Both boards")).toBeHidden();
  await getButton(page, "Both boards").click();
  const lowerBoard = page.getByRole("region", { name: "Blue" });
  await getMatches(lowerBoard, "ready").first().click();
  await expect(getSheet(page)).toContainText("Blue");
  await enterWin(page);
  await expect(getMatches(lowerBoard, "ready")).toHaveCount(5);
  await expect(getMatches(page.getByRole("region", { name: "Green" }), "ready")).toHaveCount(6);
});

test("a finished side's ranking offers its courts and leads to the other board", async ({ page }) => {
  await openBoard(
    page,
    addTournamentPair(createClass({ playerCount: 8 }), { courtNumbers: [1, 2], resultCount: 2 })
  );
  await finishTournament(page);
  await getButton(page, "Give court 1 to Blue").click();
  await selectSide(page, 1);
  await getTab(page, "Pool A").click();
  await expect(getMatches(page, "ready").filter({ hasText: "Court" })).toHaveCount(2);
});

test("deleting one side shows the other on its own", async ({ page }) => {
  await openBoard(page, addTournamentPair(createClass({ playerCount: 8 }), { resultCount: 2 }));
  await openBoardOption(page, "Delete");
  await getButton(page, "Delete").click();
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Blue");
  await expect(getSideButton(page, 0)).toBeHidden();
  await expect(getMatches(page, "done")).toHaveCount(2);
});

test("both sides can be deleted at once", async ({ page }) => {
  await openBoard(page, addTournamentPair(createClass({ playerCount: 8 }), { resultCount: 2 }));
  await openBoardOption(page, "Delete");
  await selectOptions(page, "Both tournaments");
  await expect(getSheet(page)).toContainText("4 results");
  await getButton(page, "Delete both").click();
  await expect(page).toHaveURL("/");
  expect((await readStoredGroups(page))[0].tournamentEntries).toEqual([]);
});
