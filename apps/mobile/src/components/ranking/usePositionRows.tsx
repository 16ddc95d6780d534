import { listRankingRows, type PlayerNames, type Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";

import { usePlayerStatsLink } from "../../hooks/board/usePlayerStatsLink";
import { PositionRow } from "./PositionRow";

/** One `RowList` row per decided position. */
export function usePositionRows(tournament: Tournament, names: PlayerNames): ReactElement[] {
  const getStatsLink = usePlayerStatsLink(tournament.groupId, tournament.id);
  return listRankingRows(tournament).map((row, index, rows) => (
    <PositionRow
      key={row.playerId}
      row={row}
      names={names}
      edges={{ isFirst: index === 0, isLast: index === rows.length - 1 }}
      onPress={getStatsLink(row.playerId)}
    />
  ));
}
