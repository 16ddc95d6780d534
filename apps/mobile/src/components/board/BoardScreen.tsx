import { formatMatchCount, getTournamentProgress, listLinkedTournaments } from "@classcourt/domain";
import { router, useIsFocused } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { SIDEBAR_WIDTH, useBoardLayout } from "../../hooks/board/useBoardLayout";
import { useFinishChange } from "../../hooks/board/useFinishChange";
import { useScreenAwake } from "../../hooks/common/useScreenAwake";
import { useTournament, type TournamentContext } from "../../hooks/common/useTournament";
import { useLayout } from "../../layout/useLayout";
import { paths } from "../../navigation/paths";
import { AccentProvider, createStyleHook, spacing } from "../../theme";
import { MatchScoreSheet } from "../score/MatchScoreSheet";
import { MissingRecordScreen, Row, Screen, ScrollPane } from "../ui";
import { BoardActions } from "./BoardActions";
import { BoardPane } from "./BoardPane";
import { BoardToolbar } from "./BoardToolbar";
import { hasNextStep, NextStepFooter } from "./NextStepFooter";
import { BoardSheet } from "./options/BoardSheet";
import type { BoardSheetName } from "./options/BoardSheetName";
import { useBoardSides } from "./useBoardSides";

function Board({ group, tournament, names }: TournamentContext): ReactElement {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const [viewOffsets] = useState(() => new Map<string, number>());
  const [scoredMatch, setScoredMatch] = useState<{ tournamentId: string; matchId: string }>();
  const [sheetName, setSheetName] = useState<BoardSheetName>();
  const tournaments = listLinkedTournaments(group, tournament);
  const { hasSidebar, isSideBySide, setSideBySide, paneWidth } = useBoardLayout(tournaments);
  const [sides, selectTab] = useBoardSides(tournaments, {
    hasCourtsTab: !isSideBySide,
    hasOverviewTab: isTablet
  });
  const visibleSides = sides.filter((side) => isSideBySide || side.tournament === tournament);
  const { doneCount, totalCount } = getTournamentProgress(tournament);

  useScreenAwake();
  useFinishChange(tournaments, ({ id, status }) => {
    if (status === "done") router.push(paths.toRanking(id));
  });

  function openMatch(tournamentId: string, matchId: string): void {
    setScoredMatch({ tournamentId, matchId });
  }

  const toolbar = (
    <BoardToolbar
      tournament={tournament}
      tournaments={tournaments}
      onTakeAttendance={() => setSheetName("attendance")}
    />
  );
  const footer = visibleSides.some(hasNextStep) && (
    <NextStepFooter sides={visibleSides} onSelectTab={selectTab} />
  );
  return (
    <Screen
      title={tournament.name}
      subtitle={`${group.name} · ${doneCount} of ${formatMatchCount(totalCount)}`}
      layout="fill"
      actions={
        <BoardActions
          isRunning={tournament.status !== "done"}
          isSideBySide={isSideBySide}
          onChangeSideBySide={setSideBySide}
          onOpenSheet={setSheetName}
        />
      }
      toolbar={!hasSidebar && toolbar}
      footer={!hasSidebar && footer}
    >
      <Row gap="none" align="stretch" flex>
        {hasSidebar && (
          <View style={styles.sidebar}>
            <ScrollPane contentContainerStyle={styles.sidebarContent}>
              {toolbar}
              {footer}
            </ScrollPane>
          </View>
        )}
        {visibleSides.map((side) => (
          <BoardPane
            key={side.tournament.id}
            {...side}
            names={names}
            width={paneWidth}
            viewOffsets={viewOffsets}
            onSelectTab={selectTab}
            onOpenMatch={openMatch}
          />
        ))}
        {isSideBySide && <View style={styles.divider} />}
      </Row>
      {sheetName && (
        <BoardSheet
          sheetName={sheetName}
          group={group}
          tournament={tournament}
          names={names}
          onOpenSheet={setSheetName}
          onOpenMatch={openMatch}
          onClose={() => setSheetName(undefined)}
        />
      )}
      {scoredMatch && <MatchScoreSheet {...scoredMatch} onClose={() => setScoredMatch(undefined)} />}
    </Screen>
  );
}

/** The route parameter selects the side of a pair, so a reload reopens the same side. */
export function BoardScreen({ tournamentId }: { tournamentId: string }): ReactElement | null {
  const context = useTournament(tournamentId);
  const isFocused = useIsFocused();
  // The board of a deleted tournament stays mounted during its exit transition.
  if (!context) return isFocused ? <MissingRecordScreen recordName="tournament" /> : null;
  return (
    <AccentProvider accentIndex={context.tournament.split?.sideIndex}>
      <Board {...context} />
    </AccentProvider>
  );
}

const useStyles = createStyleHook((colors) => ({
  sidebar: { width: SIDEBAR_WIDTH },
  sidebarContent: { gap: spacing.sm, paddingTop: 0, paddingRight: 0 },
  divider: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: "50%",
    width: 1,
    backgroundColor: colors.buttonBorder
  }
}));
