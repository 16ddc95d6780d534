import {
  getPoolName,
  getPoolStandings,
  listPoolMatches,
  type Pool,
  type Tournament
} from "@classcourt/domain";
import type { ReactElement } from "react";

import { useLayout } from "../../layout/useLayout";
import { Card } from "../ui";
import { useBoard } from "./BoardContext";
import { BoardList } from "./BoardList";
import { renderGridRows } from "./gridRows";
import { MatchLine } from "./MatchLine";
import { StandingsTable } from "./StandingsTable";

const MIN_POOL_WIDTH = 270;

interface PoolCardProps {
  tournament: Tournament;
  pool: Pool;
  width: number;
}

function PoolCard({ tournament, pool, width }: PoolCardProps): ReactElement {
  return (
    <Card padding="none" style={{ width, alignSelf: "flex-start" }}>
      <StandingsTable
        title={getPoolName(tournament, pool.index)}
        standings={getPoolStandings(tournament, pool.id)}
        width={width}
      />
      {listPoolMatches(tournament, pool.id).map((match) => (
        <MatchLine key={match.id} match={match} />
      ))}
    </Card>
  );
}

export function OverviewTab({ tournament }: { tournament: Tournament }): ReactElement {
  const { contentWidth } = useBoard();
  // The second term leaves no empty column when there are few pools.
  const minCellWidth = Math.max(
    MIN_POOL_WIDTH * useLayout().fontScale,
    contentWidth / (tournament.pools.length + 1)
  );
  return (
    <BoardList viewKey="overview" initialRowCount={1}>
      {renderGridRows(tournament.pools, { width: contentWidth, minCellWidth }, (pool, width) => (
        <PoolCard key={pool.id} tournament={tournament} pool={pool} width={width} />
      ))}
    </BoardList>
  );
}
