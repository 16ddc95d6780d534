import { MAX_CHALLENGE_DISTANCE, sumBy, type LadderRow } from "@classcourt/domain";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { useReducedMotion } from "../../hooks/common/useReducedMotion";
import { useStableCallback } from "../../hooks/common/useStableCallback";
import type { LadderSelection } from "../../hooks/ladder/useLadderSelection";
import { useLayout } from "../../layout/useLayout";
import { spacing } from "../../theme";
import { CONTENT_PADDING } from "../ui";
import { getMinRowHeight, LadderCell, RowHeightsContext } from "./LadderCell";
import { LadderRowCard } from "./LadderRowCard";

/** The header, the group picker and the footer. */
const SURROUNDING_HEIGHT = 230;

interface LadderListProps {
  rows: readonly LadderRow[];
  selection: LadderSelection;
  header: ReactNode;
}

/** A FlatList, because FlashList recycles cells: the swap needs each player to keep their own. */
export function LadderList({ rows, selection, header }: LadderListProps): ReactElement {
  const { selectedRow, opponentIds, selectRow } = selection;
  const { height, fontScale } = useLayout();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<LadderRow>>(null);
  const metricsRef = useRef({ scrollOffset: 0, headerHeight: 0 });
  const [rowHeights] = useState(() => new Map<string, number>());
  const minRowHeight = getMinRowHeight(fontScale);
  const challengerRank = opponentIds.length > 0 ? selectedRow?.rank : undefined;

  const selectRank = useStableCallback((rank: number) => selectRow(rows[rank - 1]));
  const getRowOffset = useStableCallback((rowIndex: number) =>
    sumBy(rows.slice(0, rowIndex), ({ player }) => rowHeights.get(player.id) ?? minRowHeight)
  );

  // Brings the challenger's opponents into view when they are above the viewport.
  useEffect(() => {
    if (challengerRank === undefined) return;
    const { scrollOffset, headerHeight } = metricsRef.current;
    const offset = headerHeight + getRowOffset(Math.max(0, challengerRank - 1 - MAX_CHALLENGE_DISTANCE));
    if (offset < scrollOffset) listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }, [challengerRank, getRowOffset, isMotionReduced]);

  return (
    <RowHeightsContext value={rowHeights}>
      <FlatList
        ref={listRef}
        data={rows}
        extraData={selection}
        keyExtractor={({ player }) => player.id}
        initialNumToRender={Math.max(1, Math.ceil((height - SURROUNDING_HEIGHT) / minRowHeight))}
        windowSize={7}
        // Android would clip a row that slides in from outside the viewport.
        removeClippedSubviews={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => {
          metricsRef.current.scrollOffset = nativeEvent.contentOffset.y;
        }}
        contentContainerStyle={styles.content}
        CellRendererComponent={LadderCell}
        ListHeaderComponent={
          <View
            style={styles.header}
            onLayout={({ nativeEvent }) => {
              metricsRef.current.headerHeight = nativeEvent.layout.height;
            }}
          >
            {header}
          </View>
        }
        renderItem={({ item }) => (
          <LadderRowCard
            {...item}
            isSelected={item === selectedRow}
            isOpponent={opponentIds.includes(item.player.id)}
            onPress={selectRank}
          />
        )}
      />
    </RowHeightsContext>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_PADDING, paddingTop: 0 },
  header: { gap: spacing.sm, paddingBottom: spacing.sm }
});
