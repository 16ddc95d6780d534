import type { Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";

import { usePositionRows } from "../ranking/usePositionRows";
import { useBoard } from "./BoardContext";
import { BoardList } from "./BoardList";
import { ListHeading } from "./ListHeading";

export function PositionsTab({ tournament }: { tournament: Tournament }): ReactElement {
  const rows = usePositionRows(tournament, useBoard().names);
  return (
    <BoardList viewKey="positions">
      <ListHeading title={`${rows.length} of ${tournament.entrants.length} positions decided`} />
      {rows}
    </BoardList>
  );
}
