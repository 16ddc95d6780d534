import { router, type ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { paths } from "../../navigation/paths";
import { Button, EmptyState } from "../ui";
import { StatusPage } from "./StatusPage";

export function CrashPage({ retry }: Pick<ErrorBoundaryProps, "retry">): ReactElement {
  function openPath(path: string): void {
    void retry().then(() => router.replace(path));
  }

  return (
    <StatusPage>
      <EmptyState
        icon="bandage-outline"
        title="This screen could not be shown"
        message="Everything that you saved is still on this device."
      >
        <Button variant="primary" label="Try again" onPress={retry} />
        <Button label="Go to Home" onPress={() => openPath(paths.home)} />
        <Button label="Open Backups" onPress={() => openPath(paths.backups)} />
      </EmptyState>
    </StatusPage>
  );
}
