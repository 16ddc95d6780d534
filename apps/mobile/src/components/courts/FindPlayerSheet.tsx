import {
  findTournament,
  isReadyMatch,
  listLinkedTournaments,
  listUpcomingMatches,
  type Match
} from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import type { TournamentSheetProps } from "../../hooks/common/useTournament";
import { AccentProvider } from "../../theme";
import { Button, Row, Sheet } from "../ui";
import type { MatchHandlers } from "./MatchHandlers";
import { PlayerPicker, type PlayerSelection } from "./PlayerPicker";
import { PlayerSchedule } from "./PlayerSchedule";

type FindPlayerSheetProps = TournamentSheetProps & Pick<MatchHandlers, "onOpenMatch">;

/** Finds a player of either side of a pair. It calls `onClose` before `onOpenMatch`. */
export function FindPlayerSheet({
  group,
  tournament,
  names,
  onOpenMatch,
  onClose
}: FindPlayerSheetProps): ReactElement {
  const [selection, setSelection] = useState<PlayerSelection>();
  const side = findTournament(group, selection?.sideId);
  if (!selection || !side) {
    return (
      <Sheet title="Find a player" onClose={onClose} isWide>
        <PlayerPicker
          sides={listLinkedTournaments(group, tournament)}
          names={names}
          deletedPlayerIds={group.players.filter(({ deleted }) => deleted).map(({ id }) => id)}
          onSelect={setSelection}
        />
      </Sheet>
    );
  }

  const { playerId } = selection;
  const nextMatch = listUpcomingMatches(side, playerId).find(isReadyMatch);

  function openMatch(match: Match): void {
    onClose();
    onOpenMatch(match.tournamentId, match.id);
  }

  return (
    <AccentProvider accentIndex={side.split?.sideIndex}>
      <Sheet
        title={names.getShortName(playerId)}
        subtitle={side.name}
        onClose={onClose}
        footer={
          <Row wrap>
            <Button size="large" label="Back" onPress={() => setSelection(undefined)} flex />
            {nextMatch && (
              <Button
                variant="primary"
                label="Enter the score"
                onPress={() => openMatch(nextMatch)}
                blocksDoubleTap
                flex
              />
            )}
          </Row>
        }
      >
        <PlayerSchedule tournament={side} playerId={playerId} names={names} onOpenMatch={openMatch} />
      </Sheet>
    </AccentProvider>
  );
}
