import { formatCount, getTournamentProgress, listLinkedTournaments } from "@classcourt/domain";
import { router, useIsFocused } from "expo-router";
import { useState, type ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useFinishChange } from "../../hooks/board/useFinishChange";
import { useScreenAwake } from "../../hooks/common/useScreenAwake";
import { useTournament, type TournamentContext } from "../../hooks/common/useTournament";
import { useLayout } from "../../layout/useLayout";
import { paths } from "../../navigation/paths";
import { AccentProvider } from "../../theme";
import { MatchScoreSheet } from "../score/MatchScoreSheet";
import { MissingRecordScreen, Row, Screen } from "../ui";
import { BoardActions } from "./BoardActions";
import { BoardPane } from "./BoardPane";
import { BoardToolbar } from "./BoardToolbar";
import { hasNextStep, NextStepFooter } from "./NextStepFooter";
import { BoardSheet } from "./options/BoardSheet";
import type { BoardSheetName } from "./options/types";
import { useBoardSides } from "./useBoardSides";

function Board({ group, tournament, names }: TournamentContext): ReactElement {
  const { width, isTablet, isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const [viewOffsets] = useState(() => new Map<string, number>());
  const [scoredMatch, setScoredMatch] = useState<{ tournamentId: string; matchId: string }>();
  const [sheetName, setSheetName] = useState<BoardSheetName>();
  const [prefersSideBySide, setPrefersSideBySide] = useState(false);
  const tournaments = listLinkedTournaments(group, tournament);
  const canShowBoth = isWide && tournaments.length > 1;
  const isSideBySide = canShowBoth && prefersSideBySide;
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

  return (
    <Screen
      title={tournament.name}
      subtitle={`${doneCount} of ${formatCount(totalCount, "match", "matches")} · ${group.name}`}
      layout="fill"
      actions={
        <BoardActions
          isRunning={tournament.status !== "done"}
          isSideBySide={isSideBySide}
          onChangeSideBySide={canShowBoth ? setPrefersSideBySide : undefined}
          onOpenSheet={setSheetName}
        />
      }
      toolbar={
        <BoardToolbar
          tournament={tournament}
          tournaments={tournaments}
          onTakeAttendance={() => setSheetName("attendance")}
        />
      }
      footer={
        visibleSides.some(hasNextStep) && <NextStepFooter sides={visibleSides} onSelectTab={selectTab} />
      }
    >
      <Row gap="none" align="stretch" flex>
        {visibleSides.map((side) => (
          <BoardPane
            key={side.tournament.id}
            {...side}
            names={names}
            width={(width - insets.left - insets.right) / visibleSides.length}
            viewOffsets={viewOffsets}
            onSelectTab={selectTab}
            onOpenMatch={openMatch}
          />
        ))}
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

/** The route parameter selects the side of a pair, so a restart reopens the same side. */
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
