import { findTournament, listCycles, type Group, type StatsScope } from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { Chip, ScrollRow } from "../ui";
import { TournamentScopeSheet } from "./TournamentScopeSheet";

interface ScopePickerProps {
  group: Group;
  scope: StatsScope;
  /** Limits the choice of tournaments to those that this player entered. */
  playerId?: string;
  onChange(scope: StatsScope): void;
}

/** Renders nothing while "All time" is the only choice. */
export function ScopePicker({ group, scope, playerId, onChange }: ScopePickerProps): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cycles = listCycles(group);
  if (cycles.length + group.tournamentEntries.length === 0) return null;
  const tournament = findTournament(group, scope.tournamentId);
  const selectedIndex = 1 + (tournament ? cycles.length : cycles.findIndex(({ id }) => id === scope.cycleId));
  return (
    <>
      <ScrollRow role="radiogroup" label="Period" selectedIndex={selectedIndex}>
        <Chip label="All time" isSelected={selectedIndex === 0} onPress={() => onChange({})} />
        {cycles.map(({ id, name }, index) => (
          <Chip
            key={id}
            label={name}
            isSelected={selectedIndex === index + 1}
            onPress={() => onChange({ cycleId: id })}
          />
        ))}
        <Chip
          label={tournament?.name ?? "One tournament"}
          icon="chevron-down"
          isSelected={tournament !== undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      </ScrollRow>
      {isSheetOpen && (
        <TournamentScopeSheet
          group={group}
          playerId={playerId}
          selectedId={tournament?.id}
          onSelect={(tournamentId) => {
            onChange({ tournamentId });
            setIsSheetOpen(false);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
