import {
  formatCount,
  formatDate,
  formatRecord,
  sumMatches,
  type PlayerNames,
  type PlayerStats
} from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { Button, PagedListCard, Section } from "../ui";
import { MatchRow } from "./MatchRow";
import { ParticipationRow } from "./ParticipationRow";

const INITIAL_TOURNAMENT_COUNT = 10;
const INITIAL_CHALLENGE_COUNT = 5;

/** Every tournament with its finish and its matches, then every challenge; latest first. */
export function HistorySection({ stats, names }: { stats: PlayerStats; names: PlayerNames }): ReactElement {
  const participations = [...stats.participations].reverse();
  const tournamentIds = participations.map(({ tournament }) => tournament.id);
  const challengeMatches = stats.matches.filter(({ tournamentId }) => tournamentId === undefined).reverse();
  const [expandedIds, setExpandedIds] = useState(tournamentIds.slice(0, 1));
  const isAllExpanded = tournamentIds.every((id) => expandedIds.includes(id));

  function toggleTournament(tournamentId: string): void {
    setExpandedIds((ids) =>
      ids.includes(tournamentId) ? ids.filter((id) => id !== tournamentId) : [...ids, tournamentId]
    );
  }

  return (
    <>
      {participations.length > 0 && (
        <Section
          title="Match history"
          description={formatCount(participations.length, "tournament")}
          action={
            participations.length > 1 && (
              <Button
                variant="ghost"
                label={isAllExpanded ? "Close all" : "Open all"}
                onPress={() => setExpandedIds(isAllExpanded ? [] : tournamentIds)}
              />
            )
          }
        >
          <PagedListCard
            items={participations}
            itemsName="tournaments"
            initialCount={INITIAL_TOURNAMENT_COUNT}
            renderItem={(participation) => (
              <ParticipationRow
                key={participation.tournament.id}
                participation={participation}
                names={names}
                isExpanded={expandedIds.includes(participation.tournament.id)}
                onToggle={toggleTournament}
              />
            )}
          />
        </Section>
      )}
      {challengeMatches.length > 0 && (
        <Section title="Challenges" description={formatRecord(sumMatches(challengeMatches))}>
          <PagedListCard
            items={challengeMatches}
            itemsName="challenges"
            initialCount={INITIAL_CHALLENGE_COUNT}
            renderItem={(match) => (
              <MatchRow key={match.id} match={match} names={names} caption={formatDate(match.date)} />
            )}
          />
        </Section>
      )}
    </>
  );
}
