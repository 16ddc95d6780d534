import { addCycleSession, deletePlayer, putTournament } from "@classcourt/domain";

import { paths } from "../apps/mobile/src/navigation/paths";
import {
  addRankedPair,
  addRankedSessions,
  addRankedTournament,
  createCycleGroup,
  CYCLE_ID
} from "../packages/domain/test/support/cycles";
import { drawTestTournament, playMatch } from "../packages/domain/test/support/tournaments";
import { getFigure } from "./support/cycles";
import { getButton, getSheet, getText } from "./support/locators";
import { openApp } from "./support/storage";
import { expect, test } from "./support/test";

// Two sessions, the second without p1, then a running tournament in which p4 beats p1. p5 never plays.
const group = putTournament(
  addRankedSessions(createCycleGroup(5), ["p1", "p2", "p3", "p4"], ["p3", "p2", "p4"]),
  playMatch(drawTestTournament(4), "p4", "p1", 9)
);

async function expectFigures(page, names) {
  for (const name of names) await expect(getFigure(page, name)).toBeVisible();
}

async function expectRowOrder(page, playerNumbers) {
  await expect(getButton(page, /^First\d LAST\d, .*Win rate/)).toContainText(
    playerNumbers.map((number) => `First${number}`)
  );
}

test("a player's statistics cover all time, one cycle or one tournament", async ({ page }) => {
  await openApp(page, [group], paths.toPlayerStats(group.id, "p1"));
  await expectFigures(page, [
    "Matches 4",
    "Win rate 75%",
    "Points for 42",
    "Points against 26",
    "Recent form, latest first: lost, won, won, won",
    "Higher level, No match",
    /^Lower level, 2 won, 1 lost/,
    "Pool A: lost to First4 LAST4, 9–11"
  ]);
  await expect(getButton(page, /^First4 LAST4, 1 won, 1 lost/)).toBeVisible();
  await getButton(page, /^Lesson t1, 1st of 4/).click();
  await expect(getFigure(page, /^Round robin: beat/)).toHaveCount(3);

  await page.getByRole("radio", { name: "Winter" }).click();
  await expectFigures(page, ["Matches 3", "ATP rank 4th of 4", "Grade 5 / 20", "Sessions 1 of 2"]);
  await expect(page.getByRole("img", { name: "2 Jan 2027: missed" })).toBeVisible();
  await expect(getText(page, "By mean points: 1st, which gives 20/20.")).toBeVisible();

  await page.getByRole("radio", { name: "One tournament" }).click();
  await expect(getButton(getSheet(page), /^Lesson/)).toHaveCount(1);
  await getButton(getSheet(page), /^Badminton/).click();
  await expectFigures(page, ["Matches 1", "Losses 1", "Best finish –"]);
});

test("a player without a match gets an empty state", async ({ page }) => {
  await openApp(page, [group], paths.toPlayerStats(group.id, "p5"));
  await expect(getText(page, "No match yet")).toBeVisible();
  await expect(getText(page, /%|NaN/)).toHaveCount(0);
});

test("a session spent refereeing is named beside the grade", async ({ page }) => {
  const refereeGroup = addRankedTournament(group, "t4", ["p2", "p3"], {
    courtNumbers: [1],
    hasReferees: true,
    refereeOnlyIds: ["p1"]
  });
  await openApp(page, [addCycleSession(refereeGroup, CYCLE_ID, "t4")], paths.toPlayerStats(group.id, "p1"));
  await expect(getText(page, "Missed 2 Jan and 4 Jan (refereed 1 match).")).toBeVisible();
});

test("the matches of a deleted player stay in an opponent's history", async ({ page }) => {
  await openApp(
    page,
    [deletePlayer(group, "p3")],
    paths.toPlayerStats(group.id, "p2", { tournamentId: "t2" })
  );
  await expectFigures(page, ["Finish 2nd of 3", "Round robin: lost to deleted player, 5–11"]);
});

test("the group table sorts in both directions and opens a player", async ({ page }, { project }) => {
  await openApp(page, [group], paths.toGroupStats(group.id));
  await expectRowOrder(page, [1, 2, 3, 4, 5]);
  await getButton(page, "Sort by Losses").click();
  await expectRowOrder(page, [4, 2, 3, 1, 5]);
  await getButton(page, "Sort by Losses, now descending").click();
  await expectRowOrder(page, [1, 2, 3, 4, 5]);
  await getButton(page, "Sort").click();
  await getSheet(page).getByRole("radio", { name: "Best finish" }).click();
  await expectRowOrder(page, [1, 3, 2, 4, 5]);

  await getButton(page, /^First4 LAST4, .*Best finish 3rd/).click();
  await expect(page.getByRole("heading", { name: "First4 LAST4" })).toBeVisible();
  await expectFigures(page, ["Wins 1", "Losses 5"]);
  await expect(getButton(page, "Sort")).toBeVisible({ visible: project.name === "tablet" });
});

test("a finish in the lower side of a pair is related to its position in the class", async ({ page }) => {
  const pairGroup = addRankedPair(createCycleGroup(6), "level", ["p1", "p2", "p3"], ["p4", "p5", "p6"]);
  await openApp(
    page,
    [addCycleSession(pairGroup, CYCLE_ID, "upper")],
    paths.toPlayerStats(pairGroup.id, "p4")
  );
  await expectFigures(page, ["Best finish 1st", "ATP points 55"]);
  await expect(getText(page, "1st in Lesson lower counts as 4th in the class.")).toBeVisible();
});
