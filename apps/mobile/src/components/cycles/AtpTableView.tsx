import { formatFullName, formatList, type AtpTable, type Cycle, type RankingBasis } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { useLayout } from "../../layout/useLayout";
import { paths } from "../../navigation/paths";
import { PlayerTable } from "../stats/PlayerTable";
import { Notice } from "../ui";
import { listAtpColumns } from "./atpColumns";
import { ScaleOfferNotice } from "./ScaleOfferNotice";

interface AtpTableViewProps {
  cycle: Cycle;
  table: AtpTable;
  basis: RankingBasis;
  /** Shown above the table. */
  controls?: ReactNode;
  /** In one column of a `SplitView`, the table takes the columns of the next narrower layout. */
  isInPane?: boolean;
}

export function AtpTableView({ cycle, table, basis, controls, isInPane }: AtpTableViewProps): ReactElement {
  const layout = useLayout();
  const tableLayout = isInPane ? { ...layout, isTablet: layout.isWide, isWide: false } : layout;
  const { sessions, rows, unrankedPlayers } = table;
  return (
    <PlayerTable
      columns={listAtpColumns(sessions, basis, tableLayout)}
      rows={rows}
      onPress={({ player }) =>
        router.push(paths.toPlayerStats(cycle.groupId, player.id, { cycleId: cycle.id }))
      }
      controls={
        <>
          <ScaleOfferNotice cycle={cycle} />
          {controls}
        </>
      }
      footer={
        unrankedPlayers.length > 0 && (
          <Notice title="No result in this cycle" message={formatList(unrankedPlayers.map(formatFullName))} />
        )
      }
    />
  );
}
