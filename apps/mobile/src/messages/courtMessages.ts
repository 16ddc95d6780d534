import { MAX_COURT_COUNT, type CourtErrorValues } from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";

export const courtMessages: ErrorMessages<CourtErrorValues> = {
  tooManyCourts: () => `Use ${MAX_COURT_COUNT} courts at most`,
  tooFewCourts: () => "Two tournaments need a court each. Add a court, or play without courts"
};
