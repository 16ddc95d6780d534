import { formatByteCount, memoizeByIdentity, sumBy, type Group } from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { useGroups } from "../../hooks/common/useGroups";
import { formatDataCounts } from "../../messages/storageMessages";
import { useApp } from "../../providers/AppProvider";
import { encodeRecord } from "../../storage/records";
import { countData } from "../../storage/snapshot";
import { AppText, Button, Card, Column, ProgressBar } from "../ui";
import { OldTournamentsSheet } from "./OldTournamentsSheet";

const getStoredByteCount = memoizeByIdentity((group: Group): number => encodeRecord(group).length);

export function StorageSection(): ReactElement {
  const { quotaBytes } = useApp().services.store;
  const groups = useGroups();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const byteCount = sumBy(groups, getStoredByteCount);
  const counts = countData(groups);
  return (
    <Card>
      <Column gap="none">
        <AppText variant="section" headingLevel={2}>
          {formatByteCount(byteCount)}
          {quotaBytes ? ` of ${formatByteCount(quotaBytes)}` : ""} in use
        </AppText>
        <AppText color="muted">{formatDataCounts(counts)}</AppText>
      </Column>
      {quotaBytes !== undefined && <ProgressBar fraction={Math.min(1, byteCount / quotaBytes)} />}
      {counts.tournamentCount > 0 && (
        <Button icon="trash-outline" label="Delete old tournaments" onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && <OldTournamentsSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
