import { listRankingRows } from "@classcourt/domain";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";

import { usePlayerStatsLink } from "../../hooks/board/usePlayerStatsLink";
import type { TournamentContext } from "../../hooks/common/useTournament";
import { CONTENT_PADDING } from "../ui";
import { PositionRow } from "./PositionRow";

/** Covers a whole class, so that only larger rankings recycle their rows. */
const DRAW_DISTANCE = 1500;

interface RankingListProps extends Omit<TournamentContext, "group"> {
  header?: ReactElement;
}

export function RankingList({ tournament, names, header }: RankingListProps): ReactElement {
  const getStatsLink = usePlayerStatsLink(tournament.groupId, tournament.id);
  return (
    <FlashList
      key={tournament.id}
      data={listRankingRows(tournament)}
      keyExtractor={({ playerId }) => playerId}
      renderItem={({ item }) => (
        <PositionRow row={item} names={names} hasDivider onPress={getStatsLink(item.playerId)} />
      )}
      ListHeaderComponent={header}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={CONTENT_PADDING}
    />
  );
}
