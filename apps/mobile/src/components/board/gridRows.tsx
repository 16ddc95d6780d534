import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";

const GAP = spacing.sm;

interface GridMetrics {
  width: number;
  minCellWidth: number;
}

/** Lays `items` out as rows of equal cells, which a `BoardList` can virtualize. */
export function renderGridRows<Item extends { id: string }>(
  items: readonly Item[],
  { width, minCellWidth }: GridMetrics,
  renderCell: (item: Item, cellWidth: number) => ReactElement
): ReactElement[] {
  const columnCount = Math.max(1, Math.floor((width + GAP) / (minCellWidth + GAP)));
  const cellWidth = (width + GAP) / columnCount - GAP;
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) => {
    const rowItems = items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    return (
      <View key={rowItems[0].id} style={styles.row}>
        {rowItems.map((item) => renderCell(item, cellWidth))}
      </View>
    );
  });
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: GAP, paddingBottom: GAP } });
