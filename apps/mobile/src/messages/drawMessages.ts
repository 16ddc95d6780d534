import { type DrawErrorValues } from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";

export const drawMessages: ErrorMessages<DrawErrorValues> = {
  tooFewPlayers: ({ minimumCount }) => `At least ${minimumCount} players must be present`
};
