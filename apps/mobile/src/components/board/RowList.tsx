import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import {
  Children,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode
} from "react";
import { Platform, StyleSheet, type NativeScrollEvent, type ScrollView } from "react-native";

import { CONTENT_PADDING, ScrollPane } from "../ui";

const SCROLL_EVENT_INTERVAL_MS = 16;
/** Up to a large class, FlashList's measuring passes cost more than the rows that they skip. */
const MAX_UNVIRTUALIZED_PLAYER_COUNT = 40;

interface ListProps {
  rows: ReactElement[];
  initialOffset: number;
  onOffsetChange?(offset: number): void;
}

function reportOffset(
  { layoutMeasurement, contentOffset }: NativeScrollEvent,
  onOffsetChange: ListProps["onOffsetChange"]
): void {
  // react-native-web sends a last event on a timer, which reads zeros from a list that is already unmounted.
  if (layoutMeasurement.height === 0) return;
  // The offset is negative during an iOS overscroll.
  onOffsetChange?.(Math.max(0, contentOffset.y));
}

function VirtualizedList({ rows, initialOffset, onOffsetChange }: ListProps): ReactElement | null {
  const listRef = useRef<FlashListRef<ReactElement>>(null);
  const offsetRef = useRef(initialOffset);
  const isFocused = useIsFocused();

  function storeOffset(offset: number): void {
    offsetRef.current = offset;
    onOffsetChange?.(offset);
  }

  // A browser hides an unfocused screen with `display: none`, where FlashList measures every row as 0 dp high.
  if (!isFocused && Platform.OS === "web") return null;
  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={rows}
      keyExtractor={({ key }) => String(key)}
      renderItem={({ item }) => item}
      contentContainerStyle={CONTENT_PADDING}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onLoad={() => listRef.current?.scrollToOffset({ offset: offsetRef.current, animated: false })}
      onScroll={({ nativeEvent }) => reportOffset(nativeEvent, storeOffset)}
    />
  );
}

function DeferredList({
  rows,
  initialOffset,
  initialRowCount,
  onOffsetChange
}: ListProps & { initialRowCount: number }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const isComplete = useDeferredValue(true, initialOffset > 0 || rows.length <= initialRowCount);

  // react-native-web ignores `contentOffset`.
  useLayoutEffect(() => {
    if (initialOffset > 0) scrollRef.current?.scrollTo({ y: initialOffset, animated: false });
  }, [initialOffset]);

  return (
    <ScrollPane
      ref={scrollRef}
      aria-busy={!isComplete}
      contentOffset={{ x: 0, y: initialOffset }}
      contentContainerStyle={styles.content}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => reportOffset(nativeEvent, onOffsetChange)}
    >
      {isComplete ? rows : rows.slice(0, initialRowCount)}
    </ScrollPane>
  );
}

export interface RowListProps extends Pick<ListProps, "onOffsetChange"> {
  /** The size of the tournament, which decides whether the rows are virtualized. */
  playerCount: number;
  /** Must not change after mount. */
  initialOffset?: number;
  /** The rows of the first frame. The others follow in a background render. */
  initialRowCount?: number;
  /** One element per row. */
  children: ReactNode;
}

export function RowList({
  playerCount,
  initialOffset = 0,
  initialRowCount = 12,
  onOffsetChange,
  children
}: RowListProps): ReactElement {
  const listProps = { rows: Children.toArray(children) as ReactElement[], initialOffset, onOffsetChange };
  return playerCount > MAX_UNVIRTUALIZED_PLAYER_COUNT ? (
    <VirtualizedList {...listProps} />
  ) : (
    <DeferredList {...listProps} initialRowCount={initialRowCount} />
  );
}

const styles = StyleSheet.create({ content: { gap: 0 } });
