import assert from "node:assert/strict";
import { test } from "node:test";

import * as v from "valibot";

import { createIntegerSchema, dateSchema, finiteNumberSchema, timestampSchema } from "../../src";

const listValid = (schema, values) => values.filter((value) => v.is(schema, value));

test("a date must exist in the calendar", () => {
  const dates = ["2028-02-29", "2027-02-29", "2027-04-31", "2027-13-01", "2027-1-8", "2027-01-08T09:00:00Z"];
  assert.deepEqual(listValid(dateSchema, dates), ["2028-02-29"]);
});

test("a timestamp must be an existing time in UTC", () => {
  const valid = ["2027-01-08T09:00:00Z", "2027-01-31T23:59:59.999Z"];
  const invalid = ["2027-02-30T09:00:00Z", "2027-01-08T24:00:00Z", "2027-01-08T09:00:00+01:00", "2027-01-08"];
  assert.deepEqual(listValid(timestampSchema, [...valid, ...invalid]), valid);
});

test("numbers are finite, and integers lie within their inclusive bounds", () => {
  assert.deepEqual(listValid(finiteNumberSchema, [-0.5, Infinity, NaN, "1"]), [-0.5]);
  assert.deepEqual(listValid(createIntegerSchema(1, 3), [0, 1, 1.5, 3, 4, "2"]), [1, 3]);
  assert.deepEqual(listValid(createIntegerSchema(0), [0, 2 ** 53, Infinity]), [0]);
});
