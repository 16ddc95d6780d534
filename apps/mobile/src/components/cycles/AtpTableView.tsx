import { formatFullName, formatList, type AtpTable, type Cycle, type RankingBasis } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { useLayout } from "../../layout/useLayout";
import { paths } from "../../navigation/paths";
import { PlayerTable } from "../stats/PlayerTable";
import { AppText, Notice } from "../ui";
import { selectAtpColumns } from "./atpColumns";
import { ScaleOfferNotice } from "./ScaleOfferNotice";

interface AtpTableViewProps {
  cycle: Cycle;
  table: AtpTable;
  basis: RankingBasis;
  /** Shown above the table. */
  controls?: ReactNode;
  paneWidth: number;
}

export function AtpTableView({ cycle, table, basis, controls, paneWidth }: AtpTableViewProps): ReactElement {
  const { sessions, rows, unrankedPlayers } = table;
  const { columns, sessionCount } = selectAtpColumns(sessions, basis, paneWidth, useLayout());
  return (
    <PlayerTable
      columns={columns}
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
        <>
          {sessionCount > 0 && sessionCount < sessions.length && (
            <AppText
              variant="caption"
              color="muted"
            >{`The latest ${sessionCount} of ${sessions.length} sessions are shown. Tap a player to see them all.`}</AppText>
          )}
          {unrankedPlayers.length > 0 && (
            <Notice
              title="No result in this cycle"
              message={formatList(unrankedPlayers.map(formatFullName))}
            />
          )}
        </>
      }
    />
  );
}
