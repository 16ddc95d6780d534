import { foldText, getPlayerNames, listRosterPlayers, sortByKeys, type Group } from "@classcourt/domain";
import type { ReactElement } from "react";

import { Chip, Row, Sheet } from "../ui";

interface PlayerFilterSheetProps {
  group: Group;
  /** Undefined for every player. */
  playerId: string | undefined;
  onSelect(playerId: string | undefined): void;
  onClose(): void;
}

export function PlayerFilterSheet({
  group,
  playerId,
  onSelect,
  onClose
}: PlayerFilterSheetProps): ReactElement {
  const { getShortName } = getPlayerNames(group.players);
  const playerOptions = sortByKeys(
    listRosterPlayers(group.players).map(({ id }) => ({ id, label: getShortName(id) })),
    ({ label }) => [foldText(label)]
  );
  return (
    <Sheet isWide title="Show the challenges of" onClose={onClose}>
      <Row wrap role="radiogroup" aria-label="Player">
        {[{ id: undefined, label: "All players" }, ...playerOptions].map(({ id, label }) => (
          <Chip
            key={id ?? label}
            blocksDoubleTap
            label={label}
            isSelected={id === playerId}
            onPress={() => {
              onSelect(id);
              onClose();
            }}
          />
        ))}
      </Row>
    </Sheet>
  );
}
