import { formatDayAndMonth, MAX_TITLE_LENGTH } from "../common";
import type { Group } from "../group/schema";
import type { SetupDraft } from "./setupDraft";

/** Players read these names on the board, so a split by level is named after its accents. */
const SIDE_PREFIXES = { level: ["Green", "Blue"], gender: ["Girls", "Boys"] };
const MAX_PREFIX_LENGTH = MAX_TITLE_LENGTH - " 28 Feb (999)".length;

export function listNamePrefixes({ activity }: Group, { splitCriterion }: SetupDraft): string[] {
  if (splitCriterion !== "none") return SIDE_PREFIXES[splitCriterion];
  return [activity && activity.length <= MAX_PREFIX_LENGTH ? activity : "Lesson"];
}

/** One name per side, such as "Badminton 7 Jan", numbered when the group already has it. */
export function listDefaultNames(group: Group, draft: SetupDraft, timestamp: string): string[] {
  const dayAndMonth = formatDayAndMonth(timestamp);
  const usedNames = group.tournamentEntries
    .filter(({ id }) => !draft.sides.some(({ tournamentId }) => tournamentId === id))
    .map(({ name }) => name);
  for (let sequenceNumber = 1; ; sequenceNumber++) {
    const suffix = sequenceNumber > 1 ? ` (${sequenceNumber})` : "";
    const names = listNamePrefixes(group, draft).map((prefix) => `${prefix} ${dayAndMonth}${suffix}`);
    if (!names.some((name) => usedNames.includes(name))) return names;
  }
}
