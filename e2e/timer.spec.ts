import { paths } from "../apps/mobile/src/navigation/paths";
import { getSideButton } from "./support/board";
import { openBoard } from "./support/boardSetup";
import { createGymGroup, getCourt } from "./support/courts";
import { getButton, getText } from "./support/locators";
import { expect, test } from "./support/test";

/** Stops the page's clock at `time`; its timers keep running. */
function setTime(page, time) {
  return page.clock.setFixedTime(new Date(`2027-01-07T${time}`));
}

async function openPairBoard(page, scoring) {
  const group = createGymGroup({ scoring, createdAt: new Date("2027-01-07T08:55").toISOString() });
  await setTime(page, "09:00:00");
  await openBoard(page, group);
}

test.use({ isDateShifted: false });

test("points mode has a projected finish and no timer", async ({ page }) => {
  await openPairBoard(page, { pointsToWin: 11 });
  await expect(getCourt(page)).toHaveCount(7);
  await expect(page.getByRole("timer")).toHaveCount(0);
  await expect(getText(page, "Ends about 09:53 · 53 min left")).toBeVisible();
  await setTime(page, "09:10:00");
  await expect(getText(page, "Ends about 10:03")).toBeVisible();
});

test("the timer is shared by the pair, and follows the clock through a pause and a restart", async ({
  page
}) => {
  await openPairBoard(page, { timeLimitMin: 5 });
  const timer = page.getByRole("timer");
  await getButton(page, "Start timer").click();
  await setTime(page, "09:01:15");
  await getSideButton(page, 1).click();
  await expect(timer).toHaveText("3:45");

  await getButton(page, "Pause timer").click();
  await setTime(page, "09:20:00");
  await getButton(page, "Resume timer").click();
  await expect(getButton(page, "Pause timer")).toBeVisible();
  await setTime(page, "09:22:00");
  await page.reload();
  await expect(timer).toHaveText("1:45");

  await getButton(page, "Reset timer").click();
  await expect(timer).toHaveText("5:00");
});

test("the alarm sounds once, with the display over the board and also on Home", async ({ page }) => {
  const alarmEvents = [];
  await page.exposeFunction("recordAlarmEvent", (name) => alarmEvents.push(name));
  await page.addInitScript(() => {
    navigator.vibrate = () => window.recordAlarmEvent("vibration");
    HTMLMediaElement.prototype.play = () => window.recordAlarmEvent("sound");
  });
  await openPairBoard(page, { timeLimitMin: 5 });
  await getButton(page, "Start timer").click();
  await getButton(page, "Gym display").click();
  await setTime(page, "09:05:00");
  await expect(getText(page, "Time is up")).toBeVisible();
  await expect.poll(() => alarmEvents).toEqual(["vibration", "sound"]);

  await page.reload();
  await getButton(page, "Restart timer").click();
  await expect(page.getByRole("timer")).toHaveText("5:00");
  await page.goto(paths.home);
  await expect(getText(page, "Green").first()).toBeVisible();
  expect(alarmEvents).toHaveLength(2);
  await setTime(page, "09:10:00");
  await expect.poll(() => alarmEvents).toHaveLength(4);
});
