import type { GroupStatsRow } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useLayout } from "../../layout/useLayout";
import { AppText } from "../ui";
import { PlayerTable } from "./PlayerTable";
import { listVisibleColumns, type StatsColumn, type StatsSort } from "./statsColumns";

interface GroupStatsTableProps {
  rows: readonly GroupStatsRow[];
  sort: StatsSort;
  paneWidth: number;
  selectedPlayerId?: string;
  onSort(column: StatsColumn): void;
  onOpenPlayer(playerId: string): void;
}

export function GroupStatsTable({
  rows,
  sort,
  paneWidth,
  selectedPlayerId,
  onSort,
  onOpenPlayer
}: GroupStatsTableProps): ReactElement {
  const columns = listVisibleColumns(sort.column, paneWidth, useLayout());
  return (
    <PlayerTable
      columns={columns}
      rows={rows}
      sort={{ label: sort.column.label, isDescending: sort.isDescending, onSort }}
      selectedPlayerId={selectedPlayerId}
      onPress={({ player }) => onOpenPlayer(player.id)}
      footer={
        <AppText variant="caption" color="muted">
          {columns
            .flatMap(({ label, fullLabel, getValue }) =>
              getValue ? `${label}: ${fullLabel.toLowerCase()}` : []
            )
            .join(" · ")}
        </AppText>
      }
    />
  );
}
