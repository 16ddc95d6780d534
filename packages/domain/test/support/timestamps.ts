/** Local noon on a day of January 2027, so that its calendar date is the same in every time zone. */
export function getJanuaryTimestamp(day) {
  return new Date(2027, 0, day, 12).toISOString();
}
