import assert from "node:assert/strict";
import { test } from "node:test";

import { addDays, formatDayAndMonth, formatMonthAndYear, getMonthStart, listMonthWeeks } from "../../src";

test("date arithmetic crosses leap days, years and daylight saving changes", () => {
  assert.equal(addDays("2028-02-28", 1), "2028-02-29");
  assert.equal(addDays("2027-01-01", -1), "2026-12-31");
  assert.equal(addDays("2027-03-01", 55), "2027-04-25");
  assert.equal(getMonthStart("2027-01-31", 1), "2027-02-01");
  assert.equal(getMonthStart("2027-01-31", -1), "2026-12-01");
});

test("the weeks of a month run from Monday to Sunday", () => {
  assert.equal(listMonthWeeks("2027-02-10").length, 4);
  const weeks = listMonthWeeks("2027-08-15");
  assert.deepEqual(weeks[0], [...Array(6).fill(undefined), "2027-08-01"]);
  assert.deepEqual(weeks[5], ["2027-08-30", "2027-08-31", ...Array(5).fill(undefined)]);
});

test("partial dates are formatted", () => {
  assert.equal(formatDayAndMonth("2027-01-07"), "7 Jan");
  assert.equal(formatMonthAndYear("2027-01-17"), "Jan 2027");
});
