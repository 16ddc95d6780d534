import { type LadderErrorValues } from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";

export const ladderMessages: ErrorMessages<LadderErrorValues> = {
  challengeOutOfRange: () => "A player can challenge up to 3 ranks above"
};
