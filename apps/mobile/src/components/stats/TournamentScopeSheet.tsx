import { formatDate, isEntrant, listTournaments, type Group } from "@classcourt/domain";
import type { ReactElement } from "react";

import { EmptyState, ListRow, OptionIcon, PagedListCard, Sheet } from "../ui";

interface TournamentScopeSheetProps {
  group: Group;
  playerId?: string;
  selectedId?: string;
  onSelect(tournamentId: string): void;
  onClose(): void;
}

export function TournamentScopeSheet({
  group,
  playerId,
  selectedId,
  onSelect,
  onClose
}: TournamentScopeSheetProps): ReactElement {
  const tournaments = listTournaments(group)
    .filter((tournament) => playerId === undefined || isEntrant(tournament, playerId))
    .reverse();
  return (
    <Sheet title="Choose a tournament" onClose={onClose}>
      {tournaments.length === 0 ? (
        <EmptyState icon="trophy-outline" title="No tournament yet" message="Start one from Home." />
      ) : (
        <PagedListCard
          items={tournaments}
          itemsName="tournaments"
          renderItem={({ id, name, createdAt, status }) => (
            <ListRow
              key={id}
              trailing={<OptionIcon role="radio" isSelected={id === selectedId} />}
              title={name}
              description={formatDate(createdAt) + (status === "done" ? "" : " · in play")}
              isHighlighted={id === selectedId}
              onPress={() => onSelect(id)}
            />
          )}
        />
      )}
    </Sheet>
  );
}
