import { formatDateTime, formatList, type Group } from "@classcourt/domain";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { useAction } from "../../hooks/common/useAction";
import { useGroups } from "../../hooks/common/useGroups";
import { getErrorMessage } from "../../messages/getErrorMessage";
import { formatDataCounts } from "../../messages/storageMessages";
import { paths } from "../../navigation/paths";
import { useApp } from "../../providers/AppProvider";
import { showToast } from "../../state/feedback";
import { eraseAndRestoreSnapshot, restoreSnapshot } from "../../state/restoreCommands";
import { countData, type Snapshot } from "../../storage/snapshot";
import { StorageFull } from "../../storage/Store";
import { AppText, Button, Card, Column, Icon, Notice, Row, Sheet } from "../ui";

interface DataCardProps {
  title: string;
  groups: readonly Group[];
  isHighlighted?: boolean;
}

function DataCard({ title, groups, isHighlighted }: DataCardProps): ReactElement {
  return (
    <Card padding="compact" isHighlighted={isHighlighted}>
      <Column gap="none">
        <AppText variant="cardTitle">{title}</AppText>
        <AppText>{formatDataCounts(countData(groups))}</AppText>
        <AppText color="muted" numberOfLines={2}>
          {formatList(groups.map(({ name }) => name).sort())}
        </AppText>
      </Column>
    </Card>
  );
}

export function RestoreSheet({ snapshot, onClose }: { snapshot: Snapshot; onClose(): void }): ReactElement {
  const app = useApp();
  const groups = useGroups();
  const { runAction, isPending, error } = useAction("inline");
  const [quotaFailureCount, setQuotaFailureCount] = useState(0);
  const needsErase = quotaFailureCount > 0;

  async function restoreData(): Promise<void> {
    await (needsErase ? eraseAndRestoreSnapshot : restoreSnapshot)(app, snapshot).catch((thrown) => {
      if (thrown instanceof StorageFull) setQuotaFailureCount(quotaFailureCount + 1);
      throw thrown;
    });
    onClose();
    router.dismissTo(paths.home);
    showToast({ message: "Backup restored" });
  }

  const errorMessage =
    error instanceof StorageFull && quotaFailureCount === 1
      ? "The backup does not fit beside your current data, so nothing was changed. The current data can be backed up and erased first."
      : getErrorMessage(error);

  return (
    <Sheet
      title="Restore this backup?"
      onClose={onClose}
      footer={
        <>
          {error !== undefined && <Notice tone="danger" message={errorMessage} />}
          <Button
            variant={groups.length > 0 ? "destructive" : "primary"}
            label={needsErase ? "Back up, erase and restore" : "Restore"}
            isPending={isPending}
            onPress={() => runAction(restoreData)}
          />
        </>
      }
    >
      <Column gap="sm">
        <DataCard
          isHighlighted
          title={`Backup of ${formatDateTime(snapshot.createdAt)}`}
          groups={snapshot.groups}
        />
        <Row justify="center">
          <Icon name="arrow-down" color="muted" />
          <AppText variant="label" color="muted">
            replaces
          </AppText>
        </Row>
        <DataCard title="Everything on this device" groups={groups} />
      </Column>
      {groups.length > 0 && (
        <AppText color="muted">Your current data is backed up first, so you can go back to it.</AppText>
      )}
    </Sheet>
  );
}
