import {
  listNextMatches,
  listWaitingMatches,
  type PlayerNames,
  type QueueEntry,
  type ReadyMatch,
  type Tournament
} from "@classcourt/domain";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { bindInitials, formatPairing } from "../../messages/courtMessages";
import { spacing, touchSize } from "../../theme";
import { AppText, Button, Column, IconButton, ListCard, Row, Section, Touchable } from "../ui";
import type { MatchHandlers } from "./MatchHandlers";

const PAGE_ROW_COUNT = 20;

function describeWait(entry: QueueEntry | undefined): string {
  if (!entry) return "later";
  if (entry.poolCourt) return `next on court ${entry.poolCourt}`;
  return entry.isBlocked ? "after their current match" : "get ready";
}

interface QueueRowProps extends MatchHandlers {
  match: ReadyMatch;
  names: PlayerNames;
  position: number;
  waitText: string;
}

function QueueRow({
  match,
  names,
  position,
  waitText,
  onOpenMatch,
  onMoveMatch
}: QueueRowProps): ReactElement {
  const pairing = formatPairing(match, names);
  const caption = `${match.label} · ${waitText}`;
  return (
    <Row gap="none">
      <Touchable
        label={`Next ${position}: ${pairing}, ${caption}`}
        onPress={() => onOpenMatch(match.tournamentId, match.id)}
        style={styles.match}
      >
        <AppText variant="section" color="accentText" align="center" style={styles.position}>
          {position}
        </AppText>
        <Column gap="none" flex>
          <AppText variant="cardTitle">{bindInitials(pairing)}</AppText>
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        </Column>
      </Touchable>
      <IconButton
        icon="enter-outline"
        color="muted"
        label={`Put ${pairing} on a court`}
        onPress={() => onMoveMatch(match.tournamentId, match.id)}
      />
    </Row>
  );
}

interface QueueSectionProps extends MatchHandlers {
  tournament: Tournament;
  names: PlayerNames;
}

/** The next rotation of one side and, on request, the matches that wait behind it. */
export function QueueSection({ tournament, names, ...handlers }: QueueSectionProps): ReactElement {
  const [laterRowCount, setLaterRowCount] = useState(0);
  const entries = listNextMatches(tournament);
  const queue = [...new Set([...entries.map(({ match }) => match), ...listWaitingMatches(tournament)])];
  const visibleMatches = queue.slice(0, entries.length + laterRowCount);
  return (
    <Section
      title={tournament.linkedTournamentId ? `Next in ${tournament.name}` : "Next"}
      description={queue.length === 0 ? "No match is waiting for a court." : undefined}
    >
      {queue.length > 0 && (
        <ListCard>
          {visibleMatches.map((match, index) => (
            <QueueRow
              key={match.id}
              {...handlers}
              match={match}
              names={names}
              position={index + 1}
              waitText={describeWait(entries.at(index))}
            />
          ))}
        </ListCard>
      )}
      {queue.length > visibleMatches.length && (
        <Button
          variant="ghost"
          icon="chevron-down"
          label={`${queue.length - visibleMatches.length} more waiting`}
          onPress={() => setLaterRowCount(laterRowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  match: {
    flex: 1,
    minHeight: touchSize.primary,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.sm
  },
  position: { minWidth: touchSize.standard, flexShrink: 0 }
});
