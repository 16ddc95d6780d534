import { formatCount, getTournamentProgress, listLinkedTournaments } from "@classcourt/domain";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useFinishChange } from "../../hooks/board/useFinishChange";
import { useScreenAwake } from "../../hooks/common/useScreenAwake";
import { useTournament, type TournamentContext } from "../../hooks/common/useTournament";
import { useLayout } from "../../layout/useLayout";
import { paths } from "../../navigation/paths";
import { AccentProvider } from "../../theme";
import { MatchScoreSheet } from "../score/MatchScoreSheet";
import { IconButton, MissingRecordScreen, Row, Screen } from "../ui";
import { BoardPane } from "./BoardPane";
import { BoardToolbar } from "./BoardToolbar";
import { hasNextStep, NextStepFooter } from "./NextStepFooter";
import { useBoardSides } from "./useBoardSides";

function Board({ group, tournament, names }: TournamentContext): ReactElement {
  const { width, isTablet, isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const [viewOffsets] = useState(() => new Map<string, number>());
  const [scoredMatch, setScoredMatch] = useState<{ tournamentId: string; matchId: string }>();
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
        <>
          {canShowBoth && (
            <IconButton
              icon={isSideBySide ? "tablet-landscape-outline" : "book-outline"}
              label={isSideBySide ? "Show one board" : "Show both boards"}
              onPress={() => setPrefersSideBySide(!isSideBySide)}
            />
          )}
        </>
      }
      toolbar={<BoardToolbar tournament={tournament} tournaments={tournaments} />}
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
      {scoredMatch && <MatchScoreSheet {...scoredMatch} onClose={() => setScoredMatch(undefined)} />}
    </Screen>
  );
}

/** The route parameter selects the side of a pair, so a restart reopens the same side. */
export function BoardScreen({ tournamentId }: { tournamentId: string }): ReactElement {
  const context = useTournament(tournamentId);
  if (!context) return <MissingRecordScreen recordName="tournament" />;
  return (
    <AccentProvider accentIndex={context.tournament.split?.sideIndex}>
      <Board {...context} />
    </AccentProvider>
  );
}
