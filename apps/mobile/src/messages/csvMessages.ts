import { formatByteCount, MAX_ROSTER_BYTES, type CsvErrorValues } from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";

export const csvMessages: ErrorMessages<CsvErrorValues> = {
  rosterTooLarge: () => `A class list can be ${formatByteCount(MAX_ROSTER_BYTES)} at most`
};
