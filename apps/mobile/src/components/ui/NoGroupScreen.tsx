import { router } from "expo-router";
import type { ReactElement } from "react";

import { paths } from "../../navigation/paths";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

/** Stands for a screen that needs a group while there is none. */
export function NoGroupScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState
        icon="people-outline"
        title="No group yet"
        message="Create a group and add its players first."
      >
        <Button
          variant="primary"
          icon="add"
          label="New group"
          onPress={() => router.replace(paths.newGroup)}
        />
      </EmptyState>
    </Screen>
  );
}
