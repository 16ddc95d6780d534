import { formatDateTime } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useBackups } from "../../hooks/backups/useBackups";
import { formatDataCounts } from "../../messages/storageMessages";
import { paths } from "../../navigation/paths";
import { useAppState } from "../../providers/AppProvider";
import { Notice } from "../ui";

/** For a Home without groups: offers the newest backup that has some. */
export function RecoveryNotice(): ReactElement | null {
  const backup = useBackups().backups?.find(({ groupCount }) => groupCount > 0);
  const isErased = useAppState((state) => state.isErased);
  if (!backup) return null;
  // `eraseAllData` leaves no backup, so only `eraseAndRestoreSnapshot` produces this combination.
  const isInterrupted = isErased && backup.kind === "automatic";
  return (
    <Notice
      tone={isInterrupted ? "danger" : "neutral"}
      title={isInterrupted ? "A restore did not finish" : "This device has a backup"}
      message={`Your earlier data is in the backup of ${formatDateTime(backup.createdAt)} (${formatDataCounts(backup)}).`}
      action={{ label: "Open Backups", onPress: () => router.navigate(paths.backups) }}
    />
  );
}
