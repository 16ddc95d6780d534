import assert from "node:assert/strict";
import { test } from "node:test";

import { formatByteCount, formatDate, formatList, formatOrdinal, getCalendarDate } from "../../src";

test("formatOrdinal handles the teens", () => {
  assert.deepEqual(
    [1, 2, 3, 4, 11, 12, 13, 21, 112].map(formatOrdinal),
    "1st 2nd 3rd 4th 11th 12th 13th 21st 112th".split(" ")
  );
});

test("formatList joins the last item with a conjunction", () => {
  assert.deepEqual([[], ["A"], ["A", "B", "C"]].map(formatList), ["", "A", "A, B and C"]);
});

test("formatByteCount never rounds a positive size to zero", () => {
  assert.deepEqual([0, 12, 4_400, 999_900, 1_500_000].map(formatByteCount), [
    "0 kB",
    "1 kB",
    "4 kB",
    "1 MB",
    "1.5 MB"
  ]);
});

test("a calendar date keeps its day west of UTC", (context) => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  context.after(() => (process.env.TZ = timeZone));
  process.env.TZ = "America/Los_Angeles";
  assert.equal(formatDate("2027-01-07"), "7 Jan 2027");
  assert.equal(getCalendarDate("2027-01-07T03:00:00.000Z"), "2027-01-06");
});
