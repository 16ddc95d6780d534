import {
  getPlayerActivity,
  hasCourts,
  listUpcomingMatches,
  type Match,
  type PlayerNames,
  type Tournament
} from "@classcourt/domain";
import type { ReactElement } from "react";

import { describeActivity, formatMatchOrigin } from "../../messages/courtMessages";
import { getSideNames } from "../../messages/scoreMessages";
import { AppText, Badge, Card, ListCard, ListRow, Section } from "../ui";

interface PlayerScheduleProps {
  tournament: Tournament;
  playerId: string;
  names: PlayerNames;
  onOpenMatch(match: Match): void;
}

/** What a player is doing now, and the matches that they have left. */
export function PlayerSchedule({
  tournament,
  playerId,
  names,
  onOpenMatch
}: PlayerScheduleProps): ReactElement {
  const matches = listUpcomingMatches(tournament, playerId);
  return (
    <>
      <Card isHighlighted>
        <AppText variant="title" color="accentText" align="center">
          {describeActivity(getPlayerActivity(tournament, playerId), hasCourts(tournament))}
        </AppText>
      </Card>
      {matches.length > 0 && (
        <Section title="To play">
          <ListCard>
            {matches.map((match) => (
              <ListRow
                key={match.id}
                title={`Against ${getSideNames(match, names)[match.playerAId === playerId ? "B" : "A"]}`}
                description={formatMatchOrigin(tournament, match)}
                trailing={match.court ? <Badge tone="accent" label={`Court ${match.court}`} /> : undefined}
                onPress={match.status === "ready" ? () => onOpenMatch(match) : undefined}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
