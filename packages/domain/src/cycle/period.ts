import { getCalendarDate, MAX_TITLE_LENGTH, sortByKeys } from "../common";
import type { Group } from "../group/schema";
import type { Tournament } from "../tournament/types";
import { listTournamentCycles } from "./cycles";
import type { Cycle } from "./schema";

export type CycleStatus = "upcoming" | "current" | "ended";

/** Latest start first, then latest created first. */
export function listCycles(group: Group): Cycle[] {
  return sortByKeys(group.cycles, ({ startDate }) => [Date.parse(startDate)]).reverse();
}

/** A cycle without an `endDate` runs until the next cycle of its group starts. */
export function getCycleStatus(group: Group, cycle: Cycle, isoDate: string): CycleStatus {
  const date = getCalendarDate(isoDate);
  if (date < cycle.startDate) return "upcoming";
  const hasEnded = cycle.endDate
    ? date > cycle.endDate
    : group.cycles.some(({ startDate }) => startDate > cycle.startDate && startDate <= date);
  return hasEnded ? "ended" : "current";
}

/** The cycle that already includes `tournament`, else the one that was current on its date, else on `today`. */
export function suggestCycle(group: Group, tournament: Tournament, today: string): Cycle | undefined {
  const cycles = listCycles(group);
  const findCurrentCycle = (isoDate: string): Cycle | undefined =>
    cycles.find((cycle) => getCycleStatus(group, cycle, isoDate) === "current");
  return (
    listTournamentCycles(group, tournament.id).at(0) ??
    findCurrentCycle(tournament.createdAt) ??
    findCurrentCycle(today)
  );
}

/** "Badminton cycle", then "Badminton cycle 2": the first such name that no cycle of `group` has. */
export function suggestCycleName({ activity, cycles }: Group): string {
  const maxSuffix = ` cycle ${cycles.length + 1}`;
  const baseName =
    activity && (activity + maxSuffix).length <= MAX_TITLE_LENGTH ? `${activity} cycle` : "Cycle";
  for (let cycleNumber = 1; ; cycleNumber++) {
    const name = cycleNumber === 1 ? baseName : `${baseName} ${cycleNumber}`;
    if (!cycles.some((cycle) => cycle.name === name)) return name;
  }
}
