import { router } from "expo-router";
import type { ReactElement } from "react";

import { useAction } from "../../hooks/common/useAction";
import { formatDataCounts } from "../../messages/storageMessages";
import { paths } from "../../navigation/paths";
import { useApp } from "../../providers/AppProvider";
import { requestConfirmation, showToast } from "../../state/feedback";
import { eraseAllData } from "../../state/restoreCommands";
import { countData } from "../../storage/snapshot";
import { ErrorNotice, ListCard, ListRow, Section } from "../ui";

export function DataSection(): ReactElement {
  const app = useApp();
  const { runAction, error } = useAction("inline");

  async function confirmErase(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Erase all data?",
      message: `${formatDataCounts(countData(app.state.getState().groups))}, with every ladder, cycle, setting and backup on this device, will be erased for good.`,
      confirmLabel: "Erase everything",
      isDestructive: true
    });
    if (!isConfirmed || !(await runAction(() => eraseAllData(app)))) return;
    router.dismissTo(paths.home);
    showToast({ message: "All data erased" });
  }

  return (
    <Section title="Your data" description="It stays on this device, unless you export or share it yourself.">
      <ListCard>
        <ListRow
          icon="archive-outline"
          title="Backups"
          description="Save, share or restore a copy"
          onPress={() => router.push(paths.backups)}
        />
        <ListRow
          icon="trash-outline"
          title="Erase all data"
          description="Backups on this device included"
          isDestructive
          onPress={confirmErase}
        />
      </ListCard>
      <ErrorNotice error={error} defaultMessage="Not everything was erased. Try again." />
    </Section>
  );
}
