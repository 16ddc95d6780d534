import { listBracketViews, type Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useBoard } from "../board/BoardContext";
import { BoardList } from "../board/BoardList";
import { ListHeading } from "../board/ListHeading";
import { useMatchGrid } from "../board/useMatchGrid";
import { listPlacementGroups } from "./placementGroups";
import { PreviewNotice } from "./PreviewNotice";

export function PlacementTab({ tournament }: { tournament: Tournament }): ReactElement {
  const renderMatches = useMatchGrid(useBoard().contentWidth);
  return (
    <BoardList viewKey="placement">
      {tournament.status === "pools" && <PreviewNotice />}
      {listPlacementGroups(listBracketViews(tournament)).flatMap(({ title, matches }) => [
        <ListHeading key={title} title={title} />,
        ...renderMatches(matches)
      ])}
    </BoardList>
  );
}
