import type { RosterRow } from "@classcourt/domain/csv";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { RosterPreview } from "../../hooks/import/useRosterPreview";
import { spacing } from "../../theme";
import { Column, CONTENT_PADDING, EmptyState } from "../ui";
import { InvalidPreviewRow, PlayerPreviewRow } from "./PreviewRow";
import { PreviewSummary } from "./PreviewSummary";

/** Rows that need the teacher's attention come first. */
function getSortKey(row: RosterRow): number {
  if (row.status === "invalid") return 0;
  return row.status === "duplicate" || row.isDoubtful || row.unreadText ? 1 : 2;
}

interface PreviewListProps {
  preview: RosterPreview;
  /** The next step when the input has no rows. */
  emptyMessage: string;
  /** Scrolls with the list, above the summary. */
  children?: ReactNode;
}

export function PreviewList({ preview, emptyMessage, children }: PreviewListProps): ReactElement {
  function renderRow({ item: row }: { item: RosterRow }): ReactElement {
    if (row.status === "invalid") return <InvalidPreviewRow row={row} />;
    return (
      <PlayerPreviewRow
        row={row}
        isSelected={preview.selectedRows.has(row)}
        onSelect={(isSelected) => preview.selectRows([row], isSelected)}
        onSwap={() => preview.swapNames([row])}
      />
    );
  }

  return (
    <FlashList
      data={[...preview.rows].sort((first, second) => getSortKey(first) - getSortKey(second))}
      keyExtractor={({ id }) => id}
      getItemType={({ status }) => status}
      renderItem={renderRow}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT_PADDING}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          {children}
          {preview.rows.length > 0 ? (
            <PreviewSummary preview={preview} />
          ) : (
            <EmptyState icon="list-outline" title="No names yet" message={emptyMessage} />
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
