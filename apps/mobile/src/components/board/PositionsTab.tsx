import { listRankingRows, type Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";

import { usePlayerStatsLink } from "../../hooks/board/usePlayerStatsLink";
import { PositionRow } from "../ranking/PositionRow";
import { useBoard } from "./BoardContext";
import { BoardList } from "./BoardList";
import { ListHeading } from "./ListHeading";

export function PositionsTab({ tournament }: { tournament: Tournament }): ReactElement {
  const { names } = useBoard();
  const rows = listRankingRows(tournament);
  const getStatsLink = usePlayerStatsLink(tournament.groupId, tournament.id);
  return (
    <BoardList viewKey="positions">
      <ListHeading title={`${rows.length} of ${tournament.entrants.length} positions decided`} />
      {rows.map((row) => (
        <PositionRow
          key={row.playerId}
          row={row}
          names={names}
          hasDivider
          onPress={getStatsLink(row.playerId)}
        />
      ))}
    </BoardList>
  );
}
