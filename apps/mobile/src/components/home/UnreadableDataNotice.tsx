import { formatList } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { paths } from "../../navigation/paths";
import { useAppState } from "../../providers/AppProvider";
import { isSettingsKey } from "../../storage/records";
import type { UnreadableRecord } from "../../storage/repository";
import { Notice } from "../ui";

function getRecordName({ key, groupName }: UnreadableRecord): string {
  if (isSettingsKey(key)) return "your settings";
  return groupName ? `the group ${groupName}` : "one group";
}

export function UnreadableDataNotice(): ReactElement | null {
  const records = useAppState((state) => state.unreadableRecords);
  if (records.length === 0) return null;
  const recoveryText = records.some(({ cause }) => cause === "newerVersion")
    ? "Update ClassCourt, or restore a backup."
    : "A backup can bring it back.";
  return (
    <Notice
      tone="danger"
      title="Some data could not be opened"
      message={`ClassCourt cannot read ${formatList(records.map(getRecordName))}. That data is kept untouched, and everything else works. ${recoveryText}`}
      action={{ label: "Restore a backup", onPress: () => router.navigate(paths.backups) }}
    />
  );
}
