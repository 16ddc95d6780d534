import { findTournament, hasCourts, listGymCourts, listLinkedTournaments } from "@classcourt/domain";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTournament } from "../../hooks/common/useTournament";
import { useLayout } from "../../layout/useLayout";
import { paths } from "../../navigation/paths";
import { AccentProvider } from "../../theme";
import { Button, Column, EmptyState, Grid, Row } from "../ui";
import { CourtCard } from "./CourtCard";
import { CourtHandoverNotice } from "./CourtHandoverNotice";
import { CourtSettingsSheet } from "./CourtSettingsSheet";
import type { MatchHandlers } from "./MatchHandlers";
import { MoveMatchSheet } from "./MoveMatchSheet";
import { QueueSection } from "./QueueSection";

const MIN_COLUMN_WIDTH = 328;

interface CourtsPanelProps extends Pick<MatchHandlers, "onOpenMatch"> {
  tournamentId: string;
  width: number;
}

/** The content of the Courts tab. For a pair it covers the whole gym. The parent scrolls it. */
export function CourtsPanel({ tournamentId, width, onOpenMatch }: CourtsPanelProps): ReactElement | null {
  const context = useTournament(tournamentId);
  const { fontScale } = useLayout();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const [movedMatch, setMovedMatch] = useState<{ sideId: string; matchId: string }>();
  if (!context) return null;

  const { group, tournament, names } = context;
  const sides = listLinkedTournaments(group, tournament);
  const gymCourts = listGymCourts(sides);
  const queueSides = sides.filter((side) => side.status !== "done" && hasCourts(side));
  const movedSide = findTournament(group, movedMatch?.sideId);
  const columnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
  const hasSideQueue = columnCount > 2;
  const courtColumnCount = hasSideQueue ? columnCount - 1 : columnCount;
  const handlers: MatchHandlers = {
    onOpenMatch,
    onMoveMatch: (sideId, matchId) => setMovedMatch({ sideId, matchId })
  };

  return (
    <Column gap="lg">
      <CourtHandoverNotice tournamentId={tournamentId} />
      {gymCourts.length === 0 ? (
        <EmptyState
          icon="grid-outline"
          title="No courts yet"
          message="Say how many courts you have, and each match is called to a free one."
        >
          <Button variant="primary" label="Set up courts" onPress={() => setIsSettingsOpen(true)} />
        </EmptyState>
      ) : (
        <Column gap="xl" style={hasSideQueue && styles.row}>
          <Column style={hasSideQueue && { flex: courtColumnCount }}>
            <Grid columnCount={courtColumnCount} gap={columnCount > 1 ? "md" : "sm"}>
              {gymCourts.map((gymCourt) => (
                <AccentProvider key={gymCourt.court} accentIndex={gymCourt.tournament.split?.sideIndex}>
                  <CourtCard {...gymCourt} {...handlers} names={names} />
                </AccentProvider>
              ))}
              <Row wrap style={styles.actions}>
                <Button
                  icon="tv-outline"
                  label="Gym display"
                  flex
                  onPress={() => router.navigate(paths.toGymDisplay(tournamentId))}
                />
                <Button
                  icon="options-outline"
                  label="Court settings"
                  flex
                  onPress={() => setIsSettingsOpen(true)}
                />
              </Row>
            </Grid>
          </Column>
          <Column flex={hasSideQueue}>
            <Grid columnCount={columnCount === 2 && queueSides.length === 2 ? 2 : 1}>
              {queueSides.map((side) => (
                <AccentProvider key={side.id} accentIndex={side.split?.sideIndex}>
                  <QueueSection {...handlers} tournament={side} names={names} />
                </AccentProvider>
              ))}
            </Grid>
          </Column>
        </Column>
      )}
      {isSettingsOpen && <CourtSettingsSheet {...context} onClose={() => setIsSettingsOpen(false)} />}
      {movedMatch && movedSide && (
        <MoveMatchSheet
          tournament={movedSide}
          matchId={movedMatch.matchId}
          names={names}
          onClose={() => setMovedMatch(undefined)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  actions: { flexGrow: 1, alignContent: "center" }
});
