import { formatCount, getPlayerNames, listWinLeaders, type Group } from "@classcourt/domain";
import type { ReactElement } from "react";

import { LeaderRow } from "../stats/LeaderRow";
import { AppText, Card, PODIUM_SIZE } from "../ui";

/** Renders nothing before the first result. */
export function LeadersCard({
  group,
  tournamentId
}: {
  group: Group;
  tournamentId: string;
}): ReactElement | null {
  const leaders = listWinLeaders(group, tournamentId).slice(0, PODIUM_SIZE);
  if (leaders.length === 0) return null;
  return (
    <Card>
      <AppText variant="label" color="muted" headingLevel={3}>
        Most wins
      </AppText>
      {leaders.map(({ player, rank, winCount }) => (
        <LeaderRow
          key={player.id}
          rank={rank}
          name={getPlayerNames(group.players).getShortName(player.id)}
          value={formatCount(winCount, "win")}
          fraction={winCount / leaders[0].winCount}
        />
      ))}
    </Card>
  );
}
