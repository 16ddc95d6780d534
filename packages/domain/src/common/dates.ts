const MONTH_NAMES = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];
export const CALENDAR_DATE_LENGTH = "YYYY-MM-DD".length;

function padNumber(value: number): string {
  return String(value).padStart(2, "0");
}

/** A date without a time is local midnight; `new Date` alone would read it as UTC. */
function parseIsoDate(isoDate: string): Date {
  return new Date(isoDate.length === CALENDAR_DATE_LENGTH ? `${isoDate}T00:00:00` : isoDate);
}

/** The local calendar date of an ISO timestamp, as YYYY-MM-DD. */
export function getCalendarDate(isoDate: string): string {
  const date = parseIsoDate(isoDate);
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** An ISO timestamp or calendar date as "7 Jan 2027". */
export function formatDate(isoDate: string): string {
  const date = parseIsoDate(isoDate);
  return `${date.getDate()} ${MONTH_NAMES[date.getMonth()]} ${date.getFullYear()}`;
}

/** "7 Jan". */
export function formatDayAndMonth(isoDate: string): string {
  return formatDate(isoDate).replace(/ \d+$/, "");
}

/** "Jan 2027". */
export function formatMonthAndYear(isoDate: string): string {
  return formatDate(isoDate).replace(/^\d+ /, "");
}

/** The local time of an ISO timestamp, as "14:05". */
export function formatTime(isoTimestamp: string): string {
  const date = parseIsoDate(isoTimestamp);
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

/** An ISO timestamp as "7 Jan 2027, 14:05". */
export function formatDateTime(isoTimestamp: string): string {
  return `${formatDate(isoTimestamp)}, ${formatTime(isoTimestamp)}`;
}
