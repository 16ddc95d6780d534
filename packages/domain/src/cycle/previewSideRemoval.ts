import type { Group } from "../group/schema";
import { listSides } from "../group/tournaments";
import { listTournamentCycles } from "./cycles";
import { getAtpPoints } from "./points";
import { getPairScale, listPositionRanges } from "./sessions";

/** The ATP points of a tournament's winner in one cycle, before and after a removal. */
interface WinnerPointsChange {
  cycleName: string;
  tournamentName: string;
  previousPoints: number;
  points: number;
}

/** One change per cycle and remaining side whose positions restart at 1 once `tournamentIds` are removed. */
export function previewSideRemoval(group: Group, tournamentIds: readonly string[]): WinnerPointsChange[] {
  return tournamentIds.flatMap((tournamentId) => {
    const sides = listSides(group, tournamentId);
    const lowerSide = sides.at(1);
    if (!lowerSide || tournamentIds.includes(lowerSide.id)) return [];
    return listTournamentCycles(group, lowerSide.id).flatMap((cycle) => {
      const { firstPosition } = listPositionRanges(sides, getPairScale(cycle, lowerSide.id))[1];
      if (firstPosition === 1) return [];
      return {
        cycleName: cycle.name,
        tournamentName: lowerSide.name,
        previousPoints: getAtpPoints(firstPosition, cycle.atpScale),
        points: getAtpPoints(1, cycle.atpScale)
      };
    });
  });
}
