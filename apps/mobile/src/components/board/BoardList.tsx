import { useState, type ReactElement } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import { useBoard } from "./BoardContext";
import { RowList, type RowListProps } from "./RowList";

interface BoardListProps extends Pick<RowListProps, "initialRowCount" | "children"> {
  /** Identifies the scroll offset in its tournament. Change the React key with it. */
  viewKey: string;
}

/** The scrolling rows of a tab. It reopens at the offset where it was left. */
export function BoardList({ viewKey, ...listProps }: BoardListProps): ReactElement {
  const { tournamentId, playerCount, viewOffsets } = useBoard();
  const offsetKey = `${tournamentId}/${viewKey}`;
  const [initialOffset] = useState(() => viewOffsets.get(offsetKey));

  function storeOffset({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // react-native-web sends a last event on a timer, which reads zeros from a list that is already unmounted.
    if (nativeEvent.layoutMeasurement.height === 0) return;
    // The offset is negative during an iOS overscroll.
    viewOffsets.set(offsetKey, Math.max(0, nativeEvent.contentOffset.y));
  }

  return (
    <RowList {...listProps} playerCount={playerCount} initialOffset={initialOffset} onScroll={storeOffset} />
  );
}
