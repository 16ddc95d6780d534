import { getPlayerNames, listTournaments } from "@classcourt/domain";

import { createClass } from "../dev/demo/createClass";
import { getButton, getToast } from "./support/locators";
import {
  dragWithMouse,
  getCenter,
  getPreviewPool,
  openStep,
  readPoolNames,
  submitSetup
} from "./support/setup";
import { openApp, readStoredGroups } from "./support/storage";
import { expect, test } from "./support/test";

const MOVE_STEP_COUNT = 8;

async function openPreview(page, playerCount) {
  await openApp(page, [createClass({ playerCount })], "/setup/full");
  await openStep(page, "Preview");
  const [poolA, poolB] = ["A", "B"].map((letter) => getPreviewPool(page, letter));
  return { poolA, poolB, namesA: await readPoolNames(poolA), namesB: await readPoolNames(poolB) };
}

const getFirstRow = (pool) => pool.getByRole("checkbox").first();

/** Explicit event timestamps keep a swipe distinct from a long press of `holdMs` on a slow machine. */
async function startTouchDrag(page, start, end, holdMs = 0) {
  const session = await page.context().newCDPSession(page);
  let timeMs = Date.now();
  let position = start;
  const dispatchTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: (timeMs += 16) / 1000 });

  async function movePointer(target) {
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const [x, y] = ["x", "y"].map(
        (axis) => position[axis] + ((target[axis] - position[axis]) * step) / MOVE_STEP_COUNT
      );
      await dispatchTouch("touchMove", [{ x, y }]);
    }
    position = target;
  }

  await dispatchTouch("touchStart", [start]);
  timeMs += holdMs;
  await movePointer(end);
  return { movePointer, releasePointer: () => dispatchTouch("touchEnd", []) };
}

test("dragging a player onto another swaps them in the generated tournament", async ({ page }) => {
  const { poolA, poolB, namesA, namesB } = await openPreview(page, 12);
  await dragWithMouse(page, getFirstRow(poolA), getFirstRow(poolB));
  await expect(getToast(page)).toContainText(`${namesA[0]} swapped with ${namesB[0]}`);
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(0);
  await openStep(page, "Scoring");
  await openStep(page, "Preview");
  await submitSetup(page);

  const [group] = await readStoredGroups(page);
  const storedNames = listTournaments(group)[0].pools[1].playerIds.map(
    getPlayerNames(group.players).getShortName
  );
  expect(storedNames.sort()).toEqual([namesA[0], ...namesB.slice(1)].sort());
});

test("a touch drag from the handle scrolls to a pool below the viewport", async ({ page }) => {
  const { poolA, namesA } = await openPreview(page, 52);
  const lastPool = getPreviewPool(page, "M");
  await expect(lastPool).not.toBeInViewport();
  const start = await getCenter(poolA.getByTestId("drag-handle").first());
  const footerY = (await getCenter(getButton(page, "Generate"))).y;
  const touch = await startTouchDrag(page, start, { x: start.x, y: footerY });
  await expect(lastPool).toBeInViewport({ ratio: 1 });
  await touch.movePointer({ x: start.x, y: footerY / 2 });
  await touch.movePointer(await getCenter(lastPool));
  await touch.releasePointer();
  await expect(lastPool).toContainText(namesA[0]);
});

test("a long press on a name drags it, and a swipe scrolls", async ({ page }) => {
  const { poolA, poolB, namesA } = await openPreview(page, 52);
  const start = await getCenter(getFirstRow(poolA));
  const end = await getCenter(poolB.getByRole("checkbox").last());
  const longPress = await startTouchDrag(page, start, { x: start.x, y: end.y }, 400);
  await longPress.movePointer(end);
  await longPress.releasePointer();
  await expect(poolB).toContainText(namesA[0]);

  const editedNames = await readPoolNames(poolB);
  await (await startTouchDrag(page, end, { x: end.x, y: end.y - 280 })).releasePointer();
  await expect(getFirstRow(poolB)).not.toBeInViewport();
  expect(await readPoolNames(poolB)).toEqual(editedNames);
});

test("tapping moves a player to a smaller pool, and swaps them into a full one", async ({ page }) => {
  const { poolA, poolB, namesA, namesB } = await openPreview(page, 7);
  expect([namesA.length, namesB.length]).toEqual([3, 4]);
  await getFirstRow(poolB).tap();
  await getButton(page, "Move here, Pool A").tap();
  await expect(getToast(page)).toContainText(`${namesB[0]} moved to Pool A`);
  await expect(poolA.getByRole("checkbox")).toHaveCount(4);

  await getFirstRow(poolB).tap();
  await getButton(page, "Move here, Pool A").tap();
  await expect(getToast(page)).toContainText("to keep the pool sizes even");
  await expect(poolA).toContainText(namesB[1]);
  await expect(poolA.getByRole("checkbox")).toHaveCount(4);
});

test("Redraw replaces edited pools, and Undo restores them", async ({ page }) => {
  const { poolA, poolB, namesA } = await openPreview(page, 32);
  await getFirstRow(poolA).tap();
  await getFirstRow(poolB).tap();
  await expect(poolB).toContainText(namesA[0]);
  const rows = page.getByRole("checkbox");
  await expect(rows).toHaveCount(32);
  const editedTexts = await rows.allTextContents();
  await getButton(page, /^Redraw/).click();
  await expect(rows).not.toHaveText(editedTexts);
  await getButton(page, "Undo").click();
  await expect(rows).toHaveText(editedTexts);
});
