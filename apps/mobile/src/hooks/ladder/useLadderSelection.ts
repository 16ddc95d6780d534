import {
  findAvailabilityError,
  findChallengeError,
  listLadderRows,
  listOpponentIds,
  throwIfError,
  type ChallengePair,
  type Group,
  type LadderRow
} from "@classcourt/domain";
import { useState } from "react";

import { useApp } from "../../providers/AppProvider";
import { saveStartingOrder } from "../../state/ladderCommands";
import { useAction } from "../common/useAction";

export interface LadderSelection {
  /** The challenger or, while reordering, the player to move. */
  selectedRow: LadderRow | undefined;
  opponentIds: readonly string[];
  /** Why the last tap was refused. */
  error: unknown;
  selectRow(row: LadderRow): void;
  clearSelection(): void;
}

/** Two taps on the ladder: a challenger and an opponent or, while `isReordering`, a player and a new rank. */
export function useLadderSelection(
  group: Group,
  isReordering: boolean,
  onPairSelected: (pair: ChallengePair) => void
): LadderSelection {
  const app = useApp();
  const { runAction, error, clearError } = useAction("inline");
  const [selectedId, setSelectedId] = useState<string>();
  const selectedRow = listLadderRows(group).find(({ player }) => player.id === selectedId);

  function selectChallenger({ player, openChallenge }: LadderRow): void {
    if (openChallenge) return onPairSelected(openChallenge);
    throwIfError(findAvailabilityError(group, player.id));
    setSelectedId(player.id);
  }

  function selectOpponent(challengerId: string, defenderId: string): void {
    const pair = { id: app.services.ids.createId(), challengerId, defenderId };
    throwIfError(findChallengeError(group, pair));
    setSelectedId(undefined);
    onPairSelected(pair);
  }

  async function movePlayer(playerId: string, rank: number): Promise<void> {
    await saveStartingOrder(app, group.id, { kind: "move", playerId, rank });
    setSelectedId(undefined);
  }

  function selectRow(row: LadderRow): void {
    void runAction(() => {
      if (!selectedRow) return isReordering ? setSelectedId(row.player.id) : selectChallenger(row);
      const playerId = selectedRow.player.id;
      if (row.player.id === playerId) return setSelectedId(undefined);
      return isReordering ? movePlayer(playerId, row.rank) : selectOpponent(playerId, row.player.id);
    });
  }

  function clearSelection(): void {
    setSelectedId(undefined);
    clearError();
  }

  const opponentIds = selectedRow && !isReordering ? listOpponentIds(group, selectedRow.player.id) : [];
  return { selectedRow, opponentIds, error, selectRow, clearSelection };
}
