import assert from "node:assert/strict";
import { test } from "node:test";

import { applyTimerAction, getTimerDeadlineMs, getTimerState, listTimedSides } from "../../src";
import { createPairGroup, getSides } from "../support/courts";

/** The sides after `actions`, a record from epoch milliseconds to the action on the upper side. */
function runTimer(actions, scorings = [{ timeLimitMin: 2 }, { timeLimitMin: 2 }]) {
  const group = createPairGroup(4, [[], []], (sideIndex) => ({ scoring: scorings[sideIndex] }));
  return getSides(
    Object.entries(actions).reduce(
      (current, [nowMs, action]) => applyTimerAction(current, "upper", action, Number(nowMs)),
      group
    )
  );
}

for (const [description, actions, nowMs, expectedStatus, expectedRemainingMs] of [
  ["is idle before it starts", {}, 50_000, "idle", 120_000],
  ["follows the clock", { 1000: "start" }, 31_000, "running", 90_000],
  ["ignores a second start", { 1000: "start", 9000: "start" }, 31_000, "running", 90_000],
  ["holds while paused", { 0: "start", 20000: "pause" }, 900_000, "paused", 100_000],
  ["resumes where it paused", { 0: "start", 20000: "pause", 60000: "start" }, 70_000, "running", 90_000],
  ["expires at the limit", { 0: "start" }, 120_000, "expired", 0],
  ["restarts once expired", { 0: "start", 500000: "start" }, 501_000, "running", 119_000],
  ["resets", { 0: "start", 20000: "reset" }, 30_000, "idle", 120_000],
  ["never exceeds the limit when the clock is set back", { 90000: "start" }, 0, "running", 120_000]
]) {
  test(`the timer ${description}, on both sides`, () => {
    for (const side of runTimer(actions)) {
      const { status, remainingMs } = getTimerState(side, nowMs);
      assert.deepEqual([status, remainingMs], [expectedStatus, expectedRemainingMs]);
    }
  });
}

test("the deadline accounts for pauses", () => {
  assert.equal(getTimerDeadlineMs(runTimer({ 0: "start", 20000: "pause" })[0]), undefined);
  assert.equal(getTimerDeadlineMs(runTimer({ 0: "start", 20000: "pause", 60000: "start" })[0]), 160_000);
});

test("a side with another limit, or in points mode, does not share the timer", () => {
  assert.equal(listTimedSides(runTimer({})).length, 1);
  for (const [scoring, expectedTimerCount] of [
    [{ timeLimitMin: 3 }, 2],
    [{ pointsToWin: 11 }, 1]
  ]) {
    const sides = runTimer({ 0: "start" }, [{ timeLimitMin: 2 }, scoring]);
    assert.equal(sides[1].timer, undefined);
    assert.equal(listTimedSides(sides).length, expectedTimerCount);
  }
});
