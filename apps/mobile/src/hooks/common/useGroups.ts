import { foldText, memoizeByIdentity, type Group } from "@classcourt/domain";
import { useIsFocused } from "expo-router";
import { useState, useSyncExternalStore } from "react";

import { useApp, useAppState } from "../../providers/AppProvider";

/** Orders digit runs by value, so that "6A" comes before "10A". */
function getSortKey(group: Group): string {
  return `${foldText(group.name).replace(/\d+/g, (digits) => digits.padStart(6, "0"))}\u0000${group.createdAt}${group.id}`;
}

const sortGroups = memoizeByIdentity((groups: readonly Group[]): readonly Group[] =>
  groups
    .map((group) => ({ group, sortKey: getSortKey(group) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ group }) => group)
);

function skipSubscription(): () => void {
  return () => undefined;
}

/** Every group, by name. A covered screen, such as Home under a board, updates when it regains focus. */
export function useGroups(): readonly Group[] {
  const { state } = useApp();
  return useSyncExternalStore(useIsFocused() ? state.subscribe : skipSubscription, () =>
    sortGroups(state.getState().groups)
  );
}

export function useGroup(groupId: string | undefined): Group | undefined {
  return useAppState((state) => state.groups.find(({ id }) => id === groupId));
}

function getLastActivityTime(group: Group): number {
  const timestamps = [group.createdAt, group.tournamentEntries.at(-1)?.createdAt, group.lastResultAt];
  return Math.max(...timestamps.map((timestamp) => (timestamp ? Date.parse(timestamp) : 0)));
}

function findRecentGroup(groups: readonly Group[]): Group | undefined {
  const times = groups.map(getLastActivityTime);
  return groups[times.indexOf(Math.max(...times))];
}

/** A screen's group choice: `initialGroupId`, or else the group used last. Undefined when there is no group. */
export function useSelectedGroup(initialGroupId?: string): [Group | undefined, (groupId: string) => void] {
  const groups = useGroups();
  const [groupId, setGroupId] = useState(() => initialGroupId ?? findRecentGroup(groups)?.id);
  return [groups.find(({ id }) => id === groupId) ?? findRecentGroup(groups), setGroupId];
}
