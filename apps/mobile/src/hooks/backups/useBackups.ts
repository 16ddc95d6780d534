import { useEffect, useState } from "react";

import { useApp } from "../../providers/AppProvider";
import { listBackups, type Backup } from "../../state/backupCommands";

interface BackupList {
  /** Undefined while the first listing is pending. */
  backups?: Backup[];
  error?: unknown;
}

export function useBackups(): BackupList & { reloadBackups(): void } {
  const app = useApp();
  const [list, setList] = useState<BackupList>({});
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    listBackups(app).then(
      (backups) => setList({ backups }),
      (error) => setList({ error })
    );
  }, [app, reloadCount]);

  return { ...list, reloadBackups: () => setReloadCount((count) => count + 1) };
}
