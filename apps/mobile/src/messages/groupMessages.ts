import { type GroupErrorValues } from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";

export const groupMessages: ErrorMessages<GroupErrorValues> = {
  groupNotFound: () => "This group no longer exists",
  tournamentNotFound: () => "This tournament no longer exists"
};
