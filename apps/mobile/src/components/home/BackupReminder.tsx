import { formatDate, isBackupOverdue } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { paths } from "../../navigation/paths";
import { useAppState } from "../../providers/AppProvider";
import { ListCard, ListRow } from "../ui";

export function BackupReminder(): ReactElement | null {
  const snapshotAt = useAppState((state) => state.settings.lastShare?.snapshotAt);
  const isOverdue = useAppState((state) => isBackupOverdue(state.groups, snapshotAt));
  if (!isOverdue) return null;
  return (
    <ListCard>
      <ListRow
        icon="shield-half-outline"
        title="Share a backup"
        description={
          snapshotAt
            ? `Results since ${formatDate(snapshotAt)} are only here`
            : "Your results are only on this device"
        }
        onPress={() => router.navigate(paths.backups)}
      />
    </ListCard>
  );
}
