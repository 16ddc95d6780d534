import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { Children, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, type NativeScrollEvent, type NativeSyntheticEvent, type ScrollView } from "react-native";

import { CONTENT_PADDING, ScrollPane } from "../ui";
import { useBoard } from "./BoardContext";

const SCROLL_EVENT_INTERVAL_MS = 16;

interface BoardListProps {
  /** Identifies the scroll offset in its tournament. Change the React key with it. */
  viewKey: string;
  /** One element per row. */
  children: ReactNode;
}

/** The scrolling rows of a tab. It reopens at the offset where it was left. */
export function BoardList({ viewKey, children }: BoardListProps): ReactElement {
  const { tournamentId, isVirtualized, viewOffsets } = useBoard();
  const offsetKey = `${tournamentId}/${viewKey}`;
  const [initialOffset] = useState(() => ({ x: 0, y: viewOffsets.get(offsetKey) ?? 0 }));
  const scrollRef = useRef<ScrollView>(null);
  const listRef = useRef<FlashListRef<ReactElement>>(null);

  // react-native-web ignores `contentOffset`.
  useLayoutEffect(() => scrollRef.current?.scrollTo({ ...initialOffset, animated: false }), [initialOffset]);

  function storeOffset({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    viewOffsets.set(offsetKey, nativeEvent.contentOffset.y);
  }

  return isVirtualized ? (
    <FlashList
      ref={listRef}
      data={Children.toArray(children) as ReactElement[]}
      keyExtractor={({ key }) => String(key)}
      renderItem={({ item }) => item}
      contentContainerStyle={CONTENT_PADDING}
      onLoad={() => listRef.current?.scrollToOffset({ offset: initialOffset.y, animated: false })}
      onScroll={storeOffset}
    />
  ) : (
    <ScrollPane
      ref={scrollRef}
      contentOffset={initialOffset}
      contentContainerStyle={styles.content}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={storeOffset}
    >
      {children}
    </ScrollPane>
  );
}

const styles = StyleSheet.create({ content: { gap: 0 } });
