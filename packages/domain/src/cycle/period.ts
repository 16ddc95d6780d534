import { getCalendarDate, MAX_TITLE_LENGTH, sortByKeys } from "../common";
import type { Group } from "../group/schema";
import type { Tournament } from "../tournament/types";
import type { Cycle } from "./schema";

type CycleStatus = "upcoming" | "current" | "ended";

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

/** The cycle that was current on the date of `tournament`, else on `today`. */
export function suggestCycle(group: Group, tournament: Tournament, today: string): Cycle | undefined {
  const cycles = listCycles(group);
  const findCurrentCycle = (isoDate: string): Cycle | undefined =>
    cycles.find((cycle) => getCycleStatus(group, cycle, isoDate) === "current");
  return findCurrentCycle(tournament.createdAt) ?? findCurrentCycle(today);
}

/** The first unused name among "Badminton cycle", "Badminton cycle 2"…, or without an activity "Cycle 1"…. */
export function suggestCycleName({ activity, cycles }: Group): string {
  const maxSuffix = ` cycle ${cycles.length + 1}`;
  const hasActivity = activity && (activity + maxSuffix).length <= MAX_TITLE_LENGTH;
  const baseName = hasActivity ? `${activity} cycle` : "Cycle";
  for (let cycleNumber = 1; ; cycleNumber++) {
    const name = cycleNumber === 1 && hasActivity ? baseName : `${baseName} ${cycleNumber}`;
    if (!cycles.some((cycle) => cycle.name === name)) return name;
  }
}
