import { formatDate, formatList, isBackupOverdue } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { paths } from "../../navigation/paths";
import { useAppState } from "../../providers/AppProvider";
import { isSettingsKey } from "../../storage/records";
import type { UnreadableRecord } from "../../storage/repository";
import { ListCard, ListRow, Notice } from "../ui";

function openBackups(): void {
  router.navigate(paths.backups);
}

function describeUnreadableRecords(records: readonly UnreadableRecord[]): string {
  const recordNames = records.map(({ key, groupName }) => {
    if (isSettingsKey(key)) return "your settings";
    return groupName ? `the group ${groupName}` : "one group";
  });
  const remedy = records.some(({ cause }) => cause === "newerVersion")
    ? "Update ClassCourt, or restore a backup."
    : "A backup can bring it back.";
  return `ClassCourt cannot read ${formatList(recordNames)}. It is kept untouched, and everything else works. ${remedy}`;
}

export function HomeNotices(): ReactElement {
  const unreadableRecords = useAppState((state) => state.unreadableRecords);
  const groups = useAppState((state) => state.groups);
  const snapshotAt = useAppState((state) => state.settings.lastShare?.snapshotAt);
  return (
    <>
      {unreadableRecords.length > 0 && (
        <Notice
          tone="danger"
          title="Some data could not be opened"
          message={describeUnreadableRecords(unreadableRecords)}
          action={{ label: "Restore a backup", onPress: openBackups }}
        />
      )}
      {isBackupOverdue(groups, snapshotAt) && (
        <ListCard>
          <ListRow
            icon="shield-half-outline"
            title="Share a backup"
            description={
              snapshotAt
                ? `Results since ${formatDate(snapshotAt)} are only here`
                : "Your results are only on this device"
            }
            onPress={openBackups}
          />
        </ListCard>
      )}
    </>
  );
}
