import type { ReactElement, ReactNode } from "react";
import { View, type FlexStyle } from "react-native";

import { useLayout } from "../../layout/useLayout";
import { createStyleHook, spacing, touchSize } from "../../theme";
import { AppText, type TextColor } from "./AppText";
import { Icon } from "./Icon";
import { OptionalTouchable, Touchable } from "./Touchable";

export interface TableColumn<Item> {
  /** The heading, which may be an abbreviation. Unique in its table. */
  label: string;
  /** The heading as a screen reader says it. */
  fullLabel?: string;
  /** Without it, the column takes the remaining width and is left-aligned. */
  width?: number;
  isEmphasized?: boolean;
  getText(item: Item): string | number;
  getColor?(item: Item): TextColor;
  /** Replaces the text on screen; a screen reader still gets `getText`. */
  renderCell?(item: Item): ReactNode;
}

function getCellStyle(width: number | undefined, fontScale: number): FlexStyle {
  return width === undefined
    ? { flex: 1, paddingHorizontal: spacing.xs }
    : { width: width * fontScale, flexShrink: 0 };
}

interface TableHeaderProps<Item, Column extends TableColumn<Item>> {
  columns: readonly (Column & TableColumn<Item>)[];
  /** Makes each heading a button. */
  sort?: { label: string; isDescending: boolean; onSort(column: Column): void };
}

export function TableHeader<Item, Column extends TableColumn<Item>>({
  columns,
  sort
}: TableHeaderProps<Item, Column>): ReactElement {
  const styles = useStyles();
  const { fontScale } = useLayout();
  return (
    <View aria-hidden={!sort} style={styles.header}>
      {columns.map((column) => {
        const { label, fullLabel, width } = column;
        const style = getCellStyle(width, fontScale);
        if (!sort)
          return (
            <AppText
              key={label}
              variant="caption"
              color="muted"
              align={width ? "center" : undefined}
              style={style}
            >
              {label}
            </AppText>
          );
        const isSorted = sort.label === label;
        const direction = sort.isDescending ? "descending" : "ascending";
        return (
          <Touchable
            key={label}
            label={`Sort by ${fullLabel ?? label}${isSorted ? `, now ${direction}` : ""}`}
            onPress={() => sort.onSort(column)}
            style={[styles.sortButton, width !== undefined && styles.centered, style]}
          >
            <AppText variant="caption" color={isSorted ? "accentText" : "muted"}>
              {label}
            </AppText>
            {isSorted && (
              <Icon name={sort.isDescending ? "caret-down" : "caret-up"} size={10} color="accentText" />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

interface TableRowProps<Item> {
  columns: readonly TableColumn<Item>[];
  item: Item;
  onPress?(item: Item): void;
  isHighlighted?: boolean;
  testID?: string;
}

/** Its accessible name lists the cells: "Rank 1, Léa M., Points 9". */
export function TableRow<Item>({
  columns,
  item,
  onPress,
  isHighlighted,
  testID
}: TableRowProps<Item>): ReactElement {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const style = [styles.row, isHighlighted && styles.highlighted];
  const rowLabel = columns
    .map(({ label, fullLabel, width, getText }) =>
      width ? `${fullLabel ?? label} ${getText(item)}` : getText(item)
    )
    .join(", ");
  const cells = columns.map(({ label, width, isEmphasized, getText, getColor, renderCell }) =>
    renderCell ? (
      <View key={label} style={[width !== undefined && styles.centered, getCellStyle(width, fontScale)]}>
        {renderCell(item)}
      </View>
    ) : (
      <AppText
        key={label}
        variant={isEmphasized ? "cardTitle" : "body"}
        color={getColor?.(item)}
        align={width ? "center" : undefined}
        style={getCellStyle(width, fontScale)}
      >
        {getText(item)}
      </AppText>
    )
  );
  return (
    <OptionalTouchable
      label={rowLabel}
      testID={testID}
      onPress={onPress && (() => onPress(item))}
      style={style}
    >
      {cells}
    </OptionalTouchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { minHeight: 36, flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.sm },
  sortButton: { minHeight: touchSize.standard, flexDirection: "row", alignItems: "center", gap: 2 },
  centered: { alignItems: "center", justifyContent: "center" },
  row: {
    minHeight: touchSize.standard,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider
  },
  highlighted: { backgroundColor: colors.accentTint }
}));
