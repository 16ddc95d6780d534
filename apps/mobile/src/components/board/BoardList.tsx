import { useState, type ReactElement } from "react";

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
  return (
    <RowList
      {...listProps}
      playerCount={playerCount}
      initialOffset={initialOffset}
      onOffsetChange={(offset) => viewOffsets.set(offsetKey, offset)}
    />
  );
}
