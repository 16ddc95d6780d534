import {
  formatByteCount,
  MAX_ROSTER_BYTES,
  MAX_ROSTER_ROW_COUNT,
  type CsvErrorValues
} from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";

export const csvMessages: ErrorMessages<CsvErrorValues> = {
  rosterTooLarge: () =>
    `A class list can be ${formatByteCount(MAX_ROSTER_BYTES)} at most. Import one class at a time.`,
  rosterTooManyRows: () =>
    `A class list can have ${MAX_ROSTER_ROW_COUNT} rows at most. Import one class at a time.`,
  rosterNotText: () =>
    "This is not a CSV class list. Save it as CSV from your spreadsheet, or paste the names."
};
