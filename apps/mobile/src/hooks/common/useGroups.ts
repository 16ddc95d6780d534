import { findRecentGroup, sortGroups, type Group } from "@classcourt/domain";
import { useIsFocused } from "expo-router";
import { useState, useSyncExternalStore } from "react";

import { useApp, useAppState } from "../../providers/AppProvider";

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

/** A screen's group choice: `initialGroupId`, or else the group used last. Undefined when there is no group. */
export function useSelectedGroup(initialGroupId?: string): [Group | undefined, (groupId: string) => void] {
  const groups = useGroups();
  const [groupId, setGroupId] = useState(() => initialGroupId ?? findRecentGroup(groups)?.id);
  return [groups.find(({ id }) => id === groupId) ?? findRecentGroup(groups), setGroupId];
}
