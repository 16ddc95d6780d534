import {
  findTournamentGrade,
  formatDate,
  formatOrdinal,
  type Group,
  type Participation
} from "@classcourt/domain";
import type { ReactElement } from "react";

import { AccentProvider } from "../../theme";
import { Card, ListRow } from "../ui";
import { GradeSummary } from "./GradeSummary";

interface TournamentStandingCardProps {
  group: Group;
  playerId: string;
  participation: Participation;
}

export function TournamentStandingCard({
  group,
  playerId,
  participation
}: TournamentStandingCardProps): ReactElement {
  const { tournament, position, playerCount } = participation;
  const graded = findTournamentGrade(group, tournament, playerId);
  const title = `${tournament.name} · ${formatDate(tournament.createdAt)}`;
  const isClassWide = graded?.playerCount !== playerCount;
  return (
    <AccentProvider accentIndex={tournament.split?.sideIndex}>
      <Card padding="none">
        {graded ? (
          <GradeSummary {...graded} title={title} positionLabel={isClassWide ? "In the class" : "Finish"} />
        ) : (
          <ListRow
            icon="time-outline"
            title={title}
            description="Still in play. The finish and the grade appear when it ends."
          />
        )}
        {position !== undefined && isClassWide && (
          <ListRow
            icon="git-merge-outline"
            title={`${formatOrdinal(position)} of ${playerCount} in this tournament`}
            description="The class was split by level, and is graded on one scale."
          />
        )}
      </Card>
    </AccentProvider>
  );
}
