import { formatByteCount, formatDateTime } from "@classcourt/domain";
import type { ReactElement } from "react";

import { formatDataCounts } from "../../messages/storageMessages";
import type { Backup } from "../../state/backupCommands";
import { AppText, Badge, Button, Card, Column, IconButton, Row } from "../ui";

interface BackupCardProps {
  backup: Backup;
  onRestore(): void;
  onShare(): void;
  onDelete(): void;
}

export function BackupCard({ backup, onRestore, onShare, onDelete }: BackupCardProps): ReactElement {
  const dateText = formatDateTime(backup.createdAt);
  return (
    <Card testID="backup">
      <Column gap="xs">
        <Row wrap justify="between">
          <AppText variant="cardTitle">{dateText}</AppText>
          <Row wrap>
            {backup.kind === "automatic" && <Badge tone="accent" label="Before a restore" />}
            <Badge label={formatByteCount(backup.byteCount)} />
          </Row>
        </Row>
        <AppText color="muted">{formatDataCounts(backup)}</AppText>
      </Column>
      <Row>
        <Button
          flex
          icon="refresh"
          label="Restore"
          accessibilityLabel={`Restore the backup of ${dateText}`}
          onPress={onRestore}
        />
        <IconButton
          isOutlined
          icon="share-outline"
          label={`Share the backup of ${dateText}`}
          onPress={onShare}
        />
        <IconButton
          isOutlined
          icon="trash-outline"
          color="danger"
          label={`Delete the backup of ${dateText}`}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}
