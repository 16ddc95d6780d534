import { getTab, openBoardOption } from "./support/board";
import { openBoard } from "./support/boardSetup";
import { createGymGroup, finishFirstSide, getCourt, readPairing } from "./support/courts";
import { getButton, getSheet, getToast } from "./support/locators";
import { addPoints, enterWin } from "./support/score";
import { fillStorageQuota, releaseStorageQuota } from "./support/storage";
import { expect, test } from "./support/test";

function expectPairing(page, court, expectedPairing) {
  return expect.poll(() => readPairing(getCourt(page, court))).toBe(expectedPairing);
}

test("the Courts tab covers the gym, shows a live score and announces the match that fills a court", async ({
  page
}) => {
  await openBoard(page, createGymGroup({ hasReferees: true }));
  await expect(getCourt(page)).toHaveCount(7);
  await expect(getCourt(page, 5)).toContainText(/Blue · Pool.*Referee: /);
  const nextPairing = await readPairing(getButton(page, /^Next 1:/).last());

  await getCourt(page, 5).click();
  await expect(getSheet(page)).toContainText("Blue");
  await addPoints(page, "A", 2);
  await getButton(getSheet(page), "Close").click();
  await expect(getCourt(page, 5)).toHaveAccessibleName(/live 2–0/);

  await getCourt(page, 5).click();
  await enterWin(page);
  await expect(getToast(page)).toContainText(`Court 5: ${nextPairing}`);
  await expectPairing(page, 5, nextPairing);
});

test("a match is moved, sent back and called from the queue, and the courts survive a reload", async ({
  page
}) => {
  await openBoard(page, createGymGroup());
  const [firstPairing, thirdPairing] = [
    await readPairing(getCourt(page, 1)),
    await readPairing(getCourt(page, 3))
  ];
  await getButton(page, "Move the match on court 1").click();
  await expect(getButton(getSheet(page), /^Move to court/)).toHaveCount(3);
  await getButton(getSheet(page), /^Move to court 3/).click();
  await expectPairing(page, 3, firstPairing);

  await getButton(page, "Move the match on court 3").click();
  await getButton(getSheet(page), /^Send back to the queue/).click();
  await expect(getToast(page)).toContainText(/Sent back to the queue.*Court 3: /);
  await getButton(page, /more waiting$/)
    .first()
    .click();
  await getButton(page, `Put ${firstPairing} on a court`).click();
  await getButton(getSheet(page), /^Play on court 2/).click();
  await expectPairing(page, 2, firstPairing);

  await page.reload();
  await expectPairing(page, 1, thirdPairing);
  await expectPairing(page, 2, firstPairing);
});

test("courts and referees are added during play, and a failed save keeps the choices", async ({ page }) => {
  await openBoard(page, createGymGroup({ courtNumbers: [], resultCount: 2 }));
  await openBoardOption(page, "Courts");
  const sheet = getSheet(page);
  await sheet.getByRole("textbox", { name: "Courts" }).fill("6");
  await sheet
    .getByRole("group", { name: "Courts of Blue" })
    .getByRole("checkbox", { name: "Court 1" })
    .click();
  await sheet.getByRole("switch", { name: "Referees" }).click();
  await fillStorageQuota(page);
  await getButton(sheet, "Save").click();
  await expect(sheet.getByRole("alert")).toContainText("Storage full");

  await releaseStorageQuota(page);
  await getButton(sheet, "Save").click();
  await getTab(page, "Courts").click();
  await expect(getCourt(page)).toHaveCount(6);
  await expect(getCourt(page, 1)).toContainText(/Blue.*Referee: /);
  await expect(getCourt(page, 2)).toContainText("Green");

  await getButton(page, "Court settings").click();
  await getButton(sheet, "Decrease Courts").click();
  await expect(sheet).toContainText("This stops play on court 6");
  await getButton(sheet, "Save").click();
  await expect(getCourt(page)).toHaveCount(5);
});

test("a finished side's courts go to the other side", async ({ page }) => {
  await openBoard(page, finishFirstSide(createGymGroup()), 1);
  await expect(page.getByRole("group", { name: /^Court \d: free/ })).toHaveCount(4);
  await getButton(page, "Give courts 1–4 to Blue").click();
  await expect(getCourt(page, 1)).toContainText("Blue");
  await expect(getButton(page, /^Give courts/)).toBeHidden();
});

test("a player of the other side is found, and their score is entered", async ({ page }) => {
  await openBoard(page, createGymGroup());
  const [name, opponentName] = (await readPairing(getCourt(page, 6))).split(" – ");
  await getButton(page, "Find a player").click();
  const sheet = getSheet(page);
  await sheet.getByRole("textbox").fill("zzz");
  await expect(sheet).toContainText("No player here has this name");
  await sheet.getByRole("textbox").fill(name.toUpperCase());
  await getButton(sheet, name).click();
  await expect(sheet).toContainText("Playing on court 6");
  await expect(getButton(sheet, /^Against/).first()).toContainText(opponentName);

  await getButton(sheet, "Enter the score").click();
  await enterWin(page);
  await expect(getToast(page)).toContainText(`${name} wins 11–7`);
});
