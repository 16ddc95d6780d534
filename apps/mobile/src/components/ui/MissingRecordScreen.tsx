import { router } from "expo-router";
import type { ReactElement } from "react";

import { paths } from "../../navigation/paths";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

/** Shown for a link to a record that does not exist. `recordName` is a lower-case noun. */
export function MissingRecordScreen({ recordName }: { recordName: string }): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="search-outline"
        title={`This ${recordName} no longer exists`}
        message="It may have been deleted. Everything else is on Home."
      >
        <Button variant="primary" label="Go to Home" onPress={() => router.dismissTo(paths.home)} />
      </EmptyState>
    </Screen>
  );
}
