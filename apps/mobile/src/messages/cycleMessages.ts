import { previewSideRemoval, type CycleErrorValues, type Group } from "@classcourt/domain";

import type { ErrorMessages } from "./ErrorMessages";

export const cycleMessages: ErrorMessages<CycleErrorValues> = {
  cycleNotFound: () => "This cycle no longer exists",
  sessionNotFinished: () => "Finish the tournament before adding it to a cycle",
  sessionAlreadyInCycle: ({ cycleName }) => `This tournament is already in ${cycleName}`,
  positionOutOfRange: ({ position }) => `This ranking has no position ${position}`
};

/** One sentence per cycle in which deleting `tournamentIds` changes the points of a side that is kept. */
export function describeSideRemoval(group: Group, tournamentIds: readonly string[]): string[] {
  return previewSideRemoval(group, tournamentIds).map(
    ({ cycleName, tournamentName, previousPoints, points }) =>
      `In ${cycleName}, ${tournamentName} will count from 1st: its winner goes from ${previousPoints} to ${points} points, and grades change.`
  );
}
