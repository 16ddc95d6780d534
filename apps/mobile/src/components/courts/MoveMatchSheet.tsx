import {
  findMatch,
  findReplacementMatch,
  isReadyMatch,
  listTargetCourts,
  type PlayerNames,
  type ReadyMatch,
  type Tournament
} from "@classcourt/domain";
import type { ReactElement } from "react";

import { useCourtCommand } from "../../hooks/courts/useCourtCommand";
import { formatMatchOrigin, formatPairing } from "../../messages/courtMessages";
import { moveMatch, requeueMatch } from "../../state/courtCommands";
import { AccentProvider } from "../../theme";
import { ErrorNotice, ListCard, ListRow, Notice, Sheet } from "../ui";

interface MoveMatchSheetProps {
  tournament: Tournament;
  matchId: string;
  names: PlayerNames;
  onClose(): void;
}

/** The teacher's overrides for a match that is on court or in the queue. */
export function MoveMatchSheet({
  tournament,
  matchId,
  names,
  onClose
}: MoveMatchSheetProps): ReactElement | null {
  const { runCommand, error } = useCourtCommand(names, onClose);
  const match = findMatch(tournament, matchId);
  if (!isReadyMatch(match)) return null;

  const ownCourt = match.court;
  const targets = listTargetCourts(tournament, match);
  const replacement = ownCourt === undefined ? undefined : findReplacementMatch(tournament, ownCourt);
  const describeOccupant = (occupant: ReadyMatch): string =>
    `${ownCourt ? "Swaps with" : "In place of"} ${formatPairing(occupant, names)}`;

  return (
    <AccentProvider accentIndex={tournament.split?.sideIndex}>
      <Sheet
        title={formatPairing(match, names)}
        subtitle={`${formatMatchOrigin(tournament, match)} · ${ownCourt ? `on court ${ownCourt}` : "in the queue"}`}
        onClose={onClose}
        footer={error !== undefined && <ErrorNotice error={error} />}
      >
        {ownCourt !== undefined && (
          <ListCard>
            <ListRow
              icon="return-down-back"
              title="Send back to the queue"
              description={
                replacement
                  ? `${formatPairing(replacement, names)} take court ${ownCourt}`
                  : "No other match can start on this court"
              }
              isDisabled={!replacement}
              onPress={() =>
                runCommand("Sent back to the queue", (app) => requeueMatch(app, tournament, matchId))
              }
            />
          </ListCard>
        )}
        {targets.length > 0 && (
          <ListCard>
            {targets.map(({ court, match: occupant }) => (
              <ListRow
                key={court}
                icon={occupant ? "swap-vertical" : "enter-outline"}
                title={`${ownCourt ? "Move to" : "Play on"} court ${court}`}
                description={occupant ? describeOccupant(occupant) : "Free"}
                onPress={() => runCommand("Match moved", (app) => moveMatch(app, tournament, matchId, court))}
              />
            ))}
          </ListCard>
        )}
        {ownCourt === undefined && targets.length === 0 && (
          <Notice message="Both players are on court. Enter one of their scores first." />
        )}
      </Sheet>
    </AccentProvider>
  );
}
