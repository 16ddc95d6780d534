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
  controls: ReactNode;
}

export function AtpTableView({ cycle, table, basis, controls }: AtpTableViewProps): ReactElement {
  const layout = useLayout();
  const { sessions, rows, unrankedPlayers } = table;
  return (
    <PlayerTable
      columns={listAtpColumns(sessions, basis, layout)}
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
