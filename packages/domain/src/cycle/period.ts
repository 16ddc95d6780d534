import { getCalendarDate, MAX_TITLE_LENGTH } from "../common";
import { sortByKeys } from "../courts/sortByKeys";
import type { Group } from "../group/schema";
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

/** Of the cycles that run on `isoDate`, the one that started last. */
export function findCurrentCycle(group: Group, isoDate: string): Cycle | undefined {
  return listCycles(group).find((cycle) => getCycleStatus(group, cycle, isoDate) === "current");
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
