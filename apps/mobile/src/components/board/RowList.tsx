import { FlashList, type FlashListRef } from "@shopify/flash-list";
import {
  Children,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode
} from "react";
import { StyleSheet, type ScrollView, type ScrollViewProps } from "react-native";

import { CONTENT_PADDING, ScrollPane } from "../ui";

const SCROLL_EVENT_INTERVAL_MS = 16;
/** Up to a large class, FlashList's measuring passes cost more than the rows that they skip. */
const MAX_UNVIRTUALIZED_PLAYER_COUNT = 40;

interface ListProps extends Pick<ScrollViewProps, "onScroll"> {
  rows: ReactElement[];
  initialOffset: number;
}

function VirtualizedList({ rows, initialOffset, onScroll }: ListProps): ReactElement {
  const listRef = useRef<FlashListRef<ReactElement>>(null);
  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={rows}
      keyExtractor={({ key }) => String(key)}
      renderItem={({ item }) => item}
      contentContainerStyle={CONTENT_PADDING}
      onLoad={() => listRef.current?.scrollToOffset({ offset: initialOffset, animated: false })}
      onScroll={onScroll}
    />
  );
}

function DeferredList({
  rows,
  initialOffset,
  initialRowCount,
  onScroll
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
      onScroll={onScroll}
    >
      {isComplete ? rows : rows.slice(0, initialRowCount)}
    </ScrollPane>
  );
}

export interface RowListProps extends Pick<ScrollViewProps, "onScroll"> {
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
  onScroll,
  children
}: RowListProps): ReactElement {
  const listProps = { rows: Children.toArray(children) as ReactElement[], initialOffset, onScroll };
  return playerCount > MAX_UNVIRTUALIZED_PLAYER_COUNT ? (
    <VirtualizedList {...listProps} />
  ) : (
    <DeferredList {...listProps} initialRowCount={initialRowCount} />
  );
}

const styles = StyleSheet.create({ content: { gap: 0 } });
