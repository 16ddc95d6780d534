import { type CycleErrorValues } from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";

export const cycleMessages: ErrorMessages<CycleErrorValues> = {
  cycleNotFound: () => "This cycle no longer exists",
  sessionNotFinished: () => "Finish the tournament before adding it to a cycle",
  sessionAlreadyInCycle: ({ cycleName }) => `This tournament is already in ${cycleName}`,
  positionOutOfRange: ({ position }) => `This ranking has no position ${position}`
};
