import { router } from "expo-router";
import type { ReactElement } from "react";

import { paths } from "../../navigation/paths";
import { Button, Card, EmptyState } from "../ui";

export function Welcome(): ReactElement {
  return (
    <Card>
      <EmptyState
        icon="people-outline"
        title="Create your first group"
        message="Type or paste your class list, and start a tournament. Everything stays on this device."
      >
        <Button
          variant="primary"
          icon="add"
          label="New group"
          onPress={() => router.navigate(paths.newGroup)}
        />
        <Button
          icon="document-text-outline"
          label="From a CSV file"
          onPress={() => router.navigate(paths.toImportExport())}
        />
      </EmptyState>
    </Card>
  );
}
