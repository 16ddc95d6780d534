import { getPoolName, getPoolStandings, listMatches, type Pool, type Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useLayout } from "../../layout/useLayout";
import { Card } from "../ui";
import { useBoard } from "./BoardContext";
import { BoardList } from "./BoardList";
import { renderGridRows } from "./gridRows";
import { MatchLine } from "./MatchLine";
import { StandingsTable } from "./StandingsTable";

const MIN_POOL_WIDTH = 330;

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
      {listMatches(tournament)
        .filter(({ poolId }) => poolId === pool.id)
        .map((match) => (
          <MatchLine key={match.id} match={match} />
        ))}
    </Card>
  );
}

export function OverviewTab({ tournament }: { tournament: Tournament }): ReactElement {
  const { contentWidth } = useBoard();
  const minCellWidth = MIN_POOL_WIDTH * useLayout().fontScale;
  return (
    <BoardList viewKey="overview">
      {renderGridRows(tournament.pools, { width: contentWidth, minCellWidth }, (pool, width) => (
        <PoolCard key={pool.id} tournament={tournament} pool={pool} width={width} />
      ))}
    </BoardList>
  );
}
