import { foldText, memoizeByIdentity, sortByKeys } from "../common";
import type { Group } from "./schema";

/** Pads digit runs, so that "6A" comes before "10A". */
function getNaturalSortKey(name: string): string {
  return foldText(name).replace(/\d+/g, (digits) => digits.padStart(6, "0"));
}

/** By name, then oldest first. Memoized on the identity of `groups`. */
export const sortGroups = memoizeByIdentity((groups: readonly Group[]): readonly Group[] =>
  sortByKeys(groups, ({ name, createdAt, id }) => [getNaturalSortKey(name), createdAt, id])
);

function getLastActivityTime(group: Group): number {
  const timestamps = [group.createdAt, group.tournamentEntries.at(-1)?.createdAt, group.lastResultAt];
  return Math.max(...timestamps.map((timestamp) => (timestamp ? Date.parse(timestamp) : 0)));
}

export function findRecentGroup(groups: readonly Group[]): Group | undefined {
  const times = groups.map(getLastActivityTime);
  return groups[times.indexOf(Math.max(...times))];
}
