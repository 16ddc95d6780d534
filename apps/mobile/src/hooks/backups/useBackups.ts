import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { useApp } from "../../providers/AppProvider";
import { listBackups, type Backup } from "../../state/backupCommands";

interface BackupList {
  /** Undefined while the first listing is pending. */
  backups?: Backup[];
  error?: unknown;
}

/** Lists the backups whenever the calling screen gains the focus. */
export function useBackups(): BackupList & { reloadBackups(): void } {
  const app = useApp();
  const isFocused = useIsFocused();
  const [list, setList] = useState<BackupList>({});
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    listBackups(app).then(
      (backups) => setList({ backups }),
      (error) => setList({ error })
    );
  }, [app, isFocused, reloadCount]);

  return { ...list, reloadBackups: () => setReloadCount((count) => count + 1) };
}
