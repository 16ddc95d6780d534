import { type CycleErrorValues } from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";

export const cycleMessages: ErrorMessages<CycleErrorValues> = {
  cycleNotFound: () => "This cycle no longer exists"
};
