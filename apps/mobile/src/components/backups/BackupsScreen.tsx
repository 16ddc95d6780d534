import { formatDateTime } from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { useBackups } from "../../hooks/backups/useBackups";
import { useAction } from "../../hooks/common/useAction";
import { useLayout } from "../../layout/useLayout";
import { getErrorMessage } from "../../messages/getErrorMessage";
import { useApp, useAppState } from "../../providers/AppProvider";
import { saveBackup, shareBackup, shareCurrentData, type Backup } from "../../state/backupCommands";
import { requestConfirmation, showToast } from "../../state/feedback";
import { pickBackupFile, readBackup } from "../../state/restoreCommands";
import type { Snapshot } from "../../storage/snapshot";
import {
  Button,
  EmptyState,
  ErrorNotice,
  ListCard,
  ListRow,
  Notice,
  Screen,
  ScrollPane,
  Section,
  SplitView
} from "../ui";
import { BackupCard } from "./BackupCard";
import { RestoreSheet } from "./RestoreSheet";
import { StorageSection } from "./StorageSection";

export function BackupsScreen(): ReactElement {
  const app = useApp();
  const { isTablet } = useLayout();
  const sharedAt = useAppState((state) => state.settings.lastShare?.sharedAt);
  const { backups, error: listError, reloadBackups } = useBackups();
  const { runAction, isPending, error } = useAction("inline");
  const [snapshot, setSnapshot] = useState<Snapshot>();

  async function saveNow(): Promise<void> {
    await saveBackup(app);
    reloadBackups();
    showToast({ message: "Backup saved on this device" });
  }

  async function deleteBackup({ fileName, createdAt }: Backup): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this backup?",
      message: `You will no longer be able to go back to ${formatDateTime(createdAt)}. Your current data stays as it is.`,
      confirmLabel: "Delete backup",
      isDestructive: true
    });
    if (isConfirmed) await runAction(() => app.services.backupStore.deleteFile(fileName).then(reloadBackups));
  }

  function closeRestoreSheet(): void {
    setSnapshot(undefined);
    reloadBackups();
  }

  const transferSection = (
    <Section
      title="Another device"
      description={
        sharedAt
          ? `Last share started on ${formatDateTime(sharedAt)}. Check that the file arrived.`
          : "No backup has left this device yet"
      }
    >
      <ListCard>
        <ListRow
          icon="share-outline"
          title="Share current data"
          description="Send one file to a device or a drive"
          onPress={() => runAction(() => shareCurrentData(app))}
        />
        <ListRow
          icon="folder-open-outline"
          title="Restore from a file"
          description="Open a backup that was shared"
          onPress={() => runAction(() => pickBackupFile(app).then(setSnapshot))}
        />
      </ListCard>
    </Section>
  );

  const listSection = (
    <Section title="On this device">
      <ErrorNotice
        error={listError}
        defaultMessage="The backups could not be listed. Open this screen again."
      />
      {backups?.length === 0 && (
        <EmptyState
          icon="archive-outline"
          title="No backup yet"
          message="Save now keeps a copy of all your groups and results that you can go back to."
        />
      )}
      {backups?.map((backup) => (
        <BackupCard
          key={backup.fileName}
          backup={backup}
          onRestore={() => runAction(() => readBackup(app, backup).then(setSnapshot))}
          onShare={() => runAction(() => shareBackup(app, backup))}
          onDelete={() => deleteBackup(backup)}
        />
      ))}
    </Section>
  );

  return (
    <Screen
      title="Backups"
      layout="fill"
      footer={
        <>
          {error !== undefined && <Notice tone="danger" message={getErrorMessage(error)} />}
          <Button
            variant="primary"
            icon="save-outline"
            label="Save now"
            isPending={isPending}
            onPress={() => runAction(saveNow)}
          />
        </>
      }
    >
      {isTablet ? (
        <SplitView
          list={
            <ScrollPane>
              <StorageSection />
              {transferSection}
            </ScrollPane>
          }
          detail={<ScrollPane>{listSection}</ScrollPane>}
        />
      ) : (
        <ScrollPane>
          <StorageSection />
          {transferSection}
          {listSection}
        </ScrollPane>
      )}
      {snapshot && <RestoreSheet snapshot={snapshot} onClose={closeRestoreSheet} />}
    </Screen>
  );
}
