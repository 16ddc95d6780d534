import { foldText, sortByKeys, type PlayerNames, type Tournament } from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { AccentProvider } from "../../theme";
import { AppText, Chip, Column, Input, Row } from "../ui";

const MAX_CHIP_COUNT = 48;

export interface PlayerSelection {
  sideId: string;
  playerId: string;
}

interface PlayerPickerProps {
  sides: readonly Tournament[];
  names: PlayerNames;
  deletedPlayerIds: readonly string[];
  onSelect(selection: PlayerSelection): void;
}

/** The entrants and referee-only players of `side` whose name contains `query`, by first name. */
function searchPlayerIds({ entrants, courtPlan }: Tournament, names: PlayerNames, query: string): string[] {
  const playerIds = new Set([
    ...entrants.map(({ playerId }) => playerId),
    ...(courtPlan.refereeOnlyIds ?? [])
  ]);
  const getSearchKey = (id: string): string => foldText(`${names.getFullName(id)}|${names.getShortName(id)}`);
  const matchingIds = [...playerIds].filter((id) => getSearchKey(id).includes(foldText(query)));
  return sortByKeys(matchingIds, (id) => [getSearchKey(id)]);
}

export function PlayerPicker({ sides, names, deletedPlayerIds, onSelect }: PlayerPickerProps): ReactElement {
  const [query, setQuery] = useState("");
  const results = sides
    .map((side) => ({
      side,
      playerIds: searchPlayerIds(side, names, query).filter(
        (playerId) => !deletedPlayerIds.includes(playerId)
      )
    }))
    .filter(({ playerIds }) => playerIds.length > 0);
  return (
    <>
      <Input
        label="Search by name"
        placeholder="Search by name"
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      {results.length === 0 && (
        <AppText color="muted">No player here has this name. Check the spelling.</AppText>
      )}
      {results.map(({ side, playerIds }) => (
        <AccentProvider key={side.id} accentIndex={side.split?.sideIndex}>
          <Column gap="sm">
            {sides.length > 1 && (
              <AppText variant="cardTitle" color="accentText" headingLevel={2}>
                {side.name}
              </AppText>
            )}
            <Row wrap>
              {playerIds.slice(0, MAX_CHIP_COUNT).map((playerId) => (
                <Chip
                  key={playerId}
                  role="button"
                  label={names.getShortName(playerId)}
                  onPress={() => onSelect({ sideId: side.id, playerId })}
                />
              ))}
            </Row>
            {playerIds.length > MAX_CHIP_COUNT && (
              <AppText color="muted">{`${playerIds.length - MAX_CHIP_COUNT} more: type a name to find them.`}</AppText>
            )}
          </Column>
        </AccentProvider>
      ))}
    </>
  );
}
