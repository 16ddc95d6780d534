import { paths } from "../apps/mobile/src/navigation/paths";
import { createClass } from "../dev/demo/createClass";
import {
  finishTournament,
  getMatches,
  getSideButton,
  getTab,
  readPositions,
  openBoardOption
} from "./support/board";
import { getCourt, readPairing } from "./support/courts";
import { getButton, getText, getToast } from "./support/locators";
import { enterWin } from "./support/score";
import {
  fillField,
  getAttendanceChip,
  markPlayers,
  openSetup,
  openStep,
  selectOptions,
  submitSetup
} from "./support/setup";
import { openApp } from "./support/storage";
import { expect, test } from "./support/test";

async function playRotation(page) {
  for (let court = 1; court <= 7; court++) {
    await getCourt(page, court).click();
    await enterWin(page);
    await getButton(getToast(page), "Dismiss").click();
  }
}

async function toggleAttendance(page, shortNames) {
  await openBoardOption(page, "Absence and return");
  for (const shortName of shortNames) await getAttendanceChip(page, shortName).click();
  await getButton(page, "Save attendance").click();
}

test("a lesson of 28 players on 7 courts runs from attendance to a cycle", async ({ page }) => {
  test.slow();
  const group = createClass({ playerCount: 28 });
  await openApp(page, [group]);

  await test.step("2 are absent, 1 only referees, and the rest form two tournaments", async () => {
    await openSetup(page, "Full");
    await markPlayers(page, "Absent", ["Léa M.", "Noé B."]);
    await markPlayers(page, "Referee only", ["Inès D."]);
    await selectOptions(page, "By level");
    await openStep(page, "Scoring");
    await fillField(page, "Courts", 7);
    await openStep(page, "Preview");
    await submitSetup(page);
    await expect(getCourt(page)).toHaveCount(7);
    await expect(getCourt(page).filter({ hasText: "Referee: Inès D." })).toHaveCount(1);
    await playRotation(page);
  });

  await test.step("one arrives late", async () => {
    await openBoardOption(page, "Late arrival");
    await page.getByRole("radio", { name: "Léa M." }).click();
    await getButton(page, "Add Léa M.").click();
    await playRotation(page);
    await expect(getCourt(page).filter({ hasText: "Léa M." })).toHaveCount(1);
  });

  await test.step("two are injured on court 1, and one of them returns", async () => {
    const [injuredName, returningName] = (await readPairing(getCourt(page, 1))).split(" – ");
    await toggleAttendance(page, [injuredName, returningName]);
    await expect(getCourt(page).filter({ hasText: injuredName })).toHaveCount(0);
    await toggleAttendance(page, [returningName]);
    await openBoardOption(page, "Absence and return");
    await expect(getAttendanceChip(page, injuredName)).not.toBeChecked();
    await expect(getAttendanceChip(page, returningName)).toBeChecked();
    await getButton(page, "Close").click();
  });

  await test.step("a score is corrected", async () => {
    await getTab(page, "Pool A").click();
    await getMatches(page, "done").filter({ hasText: "11" }).first().click();
    await enterWin(page, "B", 9);
    await expect(getButton(page, /^Pool A: .+ 9 versus .+ 11, Done/)).toHaveCount(1);
  });

  await test.step("at the bell, Finish now ranks everyone who played", async () => {
    await finishTournament(page);
    const upperRows = await readPositions(page);
    await getButton(page, "Go back").click();
    await getSideButton(page, 1).click();
    await finishTournament(page);
    const rankedNames = [...upperRows, ...(await readPositions(page))].map(({ name }) => name);
    const expectedNames = group.players
      .filter(({ firstName }) => !["Noé", "Inès"].includes(firstName))
      .map(({ firstName, lastName }) => `${firstName} ${lastName}`);
    expect(rankedNames.sort()).toEqual(expectedNames.sort());
  });

  await test.step("both results join a cycle, and the referee's duties are counted", async () => {
    await getButton(page, "Add to cycle").click();
    await getButton(page, "Create cycle and add").click();
    await getButton(page, "ATP ranking").click();
    await expect(getButton(page, /^Rank 1, .*Points 100/)).toHaveCount(1);
    await page.goto(paths.toPlayerStats(group.id, group.players[2].id));
    await expect(getText(page, /Inès refereed \d match/)).toBeVisible();
  });
});
