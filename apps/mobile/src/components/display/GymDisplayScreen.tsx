import { listGymCourts, listLinkedTournaments, type Match } from "@classcourt/domain";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useScreenAwake } from "../../hooks/common/useScreenAwake";
import { useTournament, type TournamentContext } from "../../hooks/common/useTournament";
import { useCourtHandover } from "../../hooks/courts/useCourtHandover";
import { useLayout } from "../../layout/useLayout";
import { paths } from "../../navigation/paths";
import { AccentProvider, createStyleHook, spacing, touchSize } from "../../theme";
import { MatchScoreSheet } from "../score/MatchScoreSheet";
import { IconButton, MissingRecordScreen, Row } from "../ui";
import { DocumentEffects } from "../ui/DocumentEffects";
import { SavingIndicator } from "../ui/SavingIndicator";
import { ScreenToast } from "../ui/ToastView";
import { CourtTile } from "./CourtTile";
import { DISPLAY_GAP, getDisplayLayout } from "./displayLayout";
import { DisplayText } from "./DisplayText";
import { FullScreenMode } from "./FullScreenMode";
import { NextPanel } from "./NextPanel";
import { StandingsPanel } from "./StandingsPanel";
import { StatusTile } from "./StatusTile";

const HEADER_HEIGHT = touchSize.standard;

function GymDisplay(context: TournamentContext): ReactElement {
  const { group, tournament, names } = context;
  const styles = useStyles();
  const screen = useLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const handoverOffer = useCourtHandover(context);
  const [scoredMatch, setScoredMatch] = useState<Match>();
  useScreenAwake();

  const sides = listLinkedTournaments(group, tournament);
  const gymCourts = sides.every(({ status }) => status === "done") ? [] : listGymCourts(sides);
  const area = {
    width: screen.width - left - right - 2 * DISPLAY_GAP,
    height: screen.height - top - bottom - HEADER_HEIGHT - DISPLAY_GAP
  };
  const layout = getDisplayLayout(area, gymCourts.length, screen);
  const panelProps = { sides, names, size: layout.panel, rowHeight: layout.rowHeight };

  function closeDisplay(): void {
    if (router.canGoBack()) router.back();
    else router.replace(paths.toBoard(tournament.id));
  }

  return (
    <View
      role="main"
      style={[
        styles.screen,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }
      ]}
    >
      <FullScreenMode />
      <DocumentEffects title="Gym display" />
      <Row style={styles.header}>
        <DisplayText headingLevel={1} fontSize={HEADER_HEIGHT / 2} numberOfLines={1} flex>
          {`${group.name} · ${sides.map(({ name }) => name).join(" and ")}`}
        </DisplayText>
        <SavingIndicator />
        <IconButton icon="close" label="Close the display" onPress={closeDisplay} />
      </Row>
      <ScrollView
        testID="gym-display"
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.body, layout.hasSidePanels && styles.row]}
      >
        <View style={[styles.grid, { width: layout.gridWidth }]}>
          <StatusTile sides={sides} size={layout.statusTile} />
          {gymCourts.map((gymCourt) => (
            <AccentProvider key={gymCourt.court} accentIndex={gymCourt.tournament.split?.sideIndex}>
              <CourtTile
                {...gymCourt}
                names={names}
                size={layout.courtTile}
                handoverOffer={gymCourt.tournament.status === "done" ? handoverOffer : undefined}
                onOpenMatch={setScoredMatch}
              />
            </AccentProvider>
          ))}
        </View>
        <View style={[styles.panels, !layout.hasStackedPanels && styles.row]}>
          {gymCourts.length > 0 && <NextPanel {...panelProps} />}
          <StandingsPanel {...panelProps} />
        </View>
      </ScrollView>
      <ScreenToast style={{ top: top + spacing.xs }} />
      {scoredMatch && (
        <MatchScoreSheet
          tournamentId={scoredMatch.tournamentId}
          matchId={scoredMatch.id}
          onClose={() => setScoredMatch(undefined)}
        />
      )}
    </View>
  );
}

/** The courts of one tournament or of a pair, in large type. Players see it, so it shows no level. */
export function GymDisplayScreen({ tournamentId }: { tournamentId: string }): ReactElement {
  const context = useTournament(tournamentId);
  return context ? <GymDisplay {...context} /> : <MissingRecordScreen recordName="tournament" />;
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.sheet },
  header: { height: HEADER_HEIGHT, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  body: { gap: DISPLAY_GAP, paddingHorizontal: DISPLAY_GAP, paddingBottom: DISPLAY_GAP },
  row: { flexDirection: "row" },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: DISPLAY_GAP },
  panels: { gap: DISPLAY_GAP }
}));
