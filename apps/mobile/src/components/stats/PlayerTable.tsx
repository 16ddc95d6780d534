import { sumBy, type Player } from "@classcourt/domain";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { FlatList, View } from "react-native";

import { useLayout, type Layout } from "../../layout/useLayout";
import { createStyleHook, radius, spacing } from "../../theme";
import { Column, CONTENT_PADDING, TableHeader, TableRow, type TableColumn } from "../ui";

const NAME_MIN_WIDTHS = { phone: 120, tablet: 160 };
/** The margins, borders and padding of a row. */
const ROW_INSET = 2 * (spacing.lg + 1 + spacing.sm);
/** In viewport heights. */
const RENDER_WINDOW_SIZE = 5;

/** The narrowest pane that shows `columns` with a readable name. */
export function getMinTableWidth(
  columns: readonly { width?: number }[],
  { isTablet, fontScale }: Layout
): number {
  const nameWidth = NAME_MIN_WIDTHS[isTablet ? "tablet" : "phone"];
  return ROW_INSET + fontScale * sumBy(columns, ({ width = nameWidth }) => width);
}

interface PlayerTableProps<Item, ItemColumn extends TableColumn<Item>> {
  columns: readonly ItemColumn[];
  rows: readonly Item[];
  onPress(row: Item): void;
  sort?: { label: string; isDescending: boolean; onSort(column: ItemColumn): void };
  selectedPlayerId?: string;
  /** Above the table. On a phone they scroll away, with the headings. */
  controls?: ReactNode;
  footer?: ReactNode;
}

/** A virtualized table with one row per player. `columns` must fit its pane: see `getMinTableWidth`. */
export function PlayerTable<Item extends { player: Player }, ItemColumn extends TableColumn<Item>>({
  columns,
  rows,
  onPress,
  sort,
  selectedPlayerId,
  controls,
  footer
}: PlayerTableProps<Item, ItemColumn>): ReactElement {
  const styles = useStyles();
  const layout = useLayout();
  const { isTablet } = layout;
  const listRef = useRef<FlatList<Item>>(null);
  const sortKey = sort && `${sort.label} ${sort.isDescending}`;

  useEffect(() => {
    if (sortKey) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sortKey]);

  const isHeaderFixed = isTablet || !controls;
  const controlsView = controls ? <Column style={styles.controls}>{controls}</Column> : null;
  const headings = (
    <View style={[styles.frame, styles.top]}>
      <TableHeader columns={columns} sort={sort} />
    </View>
  );
  return (
    <>
      {isHeaderFixed && controlsView}
      {isHeaderFixed && headings}
      {/* FlashList would measure the rows two at a time before the first paint. */}
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={({ player }) => player.id}
        windowSize={RENDER_WINDOW_SIZE}
        renderItem={({ item }) => (
          <View style={styles.frame}>
            <TableRow
              columns={columns}
              item={item}
              isHighlighted={item.player.id === selectedPlayerId}
              onPress={onPress}
            />
          </View>
        )}
        ListHeaderComponent={
          isHeaderFixed ? null : (
            <>
              {controlsView}
              {headings}
            </>
          )
        }
        ListFooterComponent={
          <>
            <View style={[styles.frame, styles.bottom]} />
            <Column style={CONTENT_PADDING}>{footer}</Column>
          </>
        }
      />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  controls: { paddingHorizontal: spacing.lg },
  frame: {
    marginHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card
  },
  top: {
    marginTop: spacing.sm,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg
  },
  bottom: {
    height: radius.lg,
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg
  }
}));
