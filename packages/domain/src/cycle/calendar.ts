export const DAYS_PER_WEEK = 7;

// A calendar date is YYYY-MM-DD. The arithmetic runs in UTC, which has no daylight saving time.
function formatUtcDate(date: Date): string {
  return date.toISOString().split("T")[0];
}

export function addDays(calendarDate: string, dayCount: number): string {
  const date = new Date(calendarDate);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return formatUtcDate(date);
}

/** The first day of the month that is `monthOffset` months after that of `calendarDate`. */
export function getMonthStart(calendarDate: string, monthOffset = 0): string {
  const date = new Date(calendarDate);
  date.setUTCMonth(date.getUTCMonth() + monthOffset, 1);
  return formatUtcDate(date);
}

/** The month of `calendarDate` as weeks from Monday to Sunday. A day of another month is undefined. */
export function listMonthWeeks(calendarDate: string): (string | undefined)[][] {
  const monthStart = getMonthStart(calendarDate);
  const nextMonthStart = getMonthStart(calendarDate, 1);
  const daysSinceMonday = (new Date(monthStart).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const weeks = [];
  for (
    let monday = addDays(monthStart, -daysSinceMonday);
    monday < nextMonthStart;
    monday = addDays(monday, DAYS_PER_WEEK)
  ) {
    const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(monday, index));
    weeks.push(dates.map((date) => (date >= monthStart && date < nextMonthStart ? date : undefined)));
  }
  return weeks;
}
