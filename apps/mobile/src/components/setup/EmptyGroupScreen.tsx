import { router } from "expo-router";
import type { ReactElement } from "react";

import type { SetupFormOptions } from "../../hooks/setup/useSetupForm";
import { paths } from "../../navigation/paths";
import { Button, EmptyState, GroupPicker, Screen } from "../ui";

export function EmptyGroupScreen({
  title,
  group,
  onSelectGroup
}: SetupFormOptions & { title: string }): ReactElement {
  return (
    <Screen
      title={title}
      subtitle={group.name}
      layout="wide"
      toolbar={<GroupPicker groupId={group.id} onChange={onSelectGroup} />}
    >
      <EmptyState
        icon="people-outline"
        title={`${group.name} has no players`}
        message="Add the players, then come back to start."
      >
        <Button
          variant="primary"
          icon="add"
          label="Add players"
          onPress={() => router.navigate(paths.toGroup(group.id))}
        />
      </EmptyState>
    </Screen>
  );
}
