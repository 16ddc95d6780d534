/** The default date of built data, and the start of the tests' clocks. It is 09:00 in the local time zone. */
export const LESSON_TIMESTAMP = new Date("2027-01-08T09:00").toISOString();
