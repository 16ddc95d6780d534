import * as v from "valibot";

import { CALENDAR_DATE_LENGTH } from "./dates";

const UTC_TIMESTAMP_PATTERN = /^.{10}T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d+)?Z$/;

/** `v.isoDate` accepts a day that the month lacks, such as 30 February. */
function startsWithExistingDate(text: string): boolean {
  const date = text.slice(0, CALENDAR_DATE_LENGTH);
  return v.ISO_DATE_REGEX.test(date) && new Date(date).getUTCDate() === Number(date.slice(-2));
}

/** YYYY-MM-DD. */
export const dateSchema = v.pipe(v.string(), v.length(CALENDAR_DATE_LENGTH), v.check(startsWithExistingDate));

/** An ISO timestamp in UTC, so that text order is time order. */
export const timestampSchema = v.pipe(
  v.string(),
  v.regex(UTC_TIMESTAMP_PATTERN),
  v.check(startsWithExistingDate)
);

export const finiteNumberSchema = v.pipe(v.number(), v.finite());

export function createIntegerSchema(
  min: number,
  max = Number.MAX_SAFE_INTEGER,
  message?: string
): v.GenericSchema<number> {
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
}
