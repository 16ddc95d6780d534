import {
  formatMatchCount,
  getTournamentProgress,
  listRankingRows,
  listTournamentCycles
} from "@classcourt/domain";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { TournamentContext } from "../../hooks/common/useTournament";
import { paths } from "../../navigation/paths";
import { spacing } from "../../theme";
import { CourtHandoverNotice } from "../courts/CourtHandoverNotice";
import { UpdateLevelsSheet } from "../stats/UpdateLevelsSheet";
import { AppText, Button, Column, ListCard, ListRow, Notice, Row } from "../ui";
import { describeFinishRule } from "./describeFinishRule";
import { Podium } from "./Podium";

/** The podium and the secondary actions, or what is left to play. */
export function RankingSummary({ group, tournament, names }: TournamentContext): ReactElement {
  const [isLevelsSheetOpen, setIsLevelsSheetOpen] = useState(false);
  const { id, status, entrants, isFinishedEarly } = tournament;
  const rows = listRankingRows(tournament);
  const cycles = listTournamentCycles(group, id);
  const { doneCount, totalCount } = getTournamentProgress(tournament);
  const unplayedMatches = formatMatchCount(totalCount - doneCount);

  if (status !== "done")
    return (
      <Column style={styles.summary}>
        <Notice
          title={`${rows.length} of ${entrants.length} positions decided`}
          message={`${unplayedMatches} left. Play on, or choose Finish now in the board's options.`}
        />
      </Column>
    );
  return (
    <Column style={styles.summary}>
      <CourtHandoverNotice tournamentId={id} />
      <Podium rows={rows} names={names} />
      {isFinishedEarly && (
        <AppText
          color="muted"
          align="center"
        >{`Finished early, with ${unplayedMatches} not played. ${describeFinishRule(tournament)}`}</AppText>
      )}
      <Row wrap>
        <Button
          label="Match board"
          icon="create-outline"
          flex
          onPress={() => router.dismissTo(paths.toBoard(id))}
        />
        <Button
          label="Update levels"
          accessibilityLabel="Update levels from this ranking"
          icon="trending-up"
          flex
          onPress={() => setIsLevelsSheetOpen(true)}
        />
      </Row>
      {cycles.length > 0 && (
        <ListCard>
          {cycles.map((cycle) => (
            <ListRow
              key={cycle.id}
              icon="checkmark-circle"
              title={`Counts in ${cycle.name}`}
              onPress={() => router.navigate(paths.toCycle(cycle.id))}
            />
          ))}
        </ListCard>
      )}
      {isLevelsSheetOpen && (
        <UpdateLevelsSheet tournamentId={id} onClose={() => setIsLevelsSheetOpen(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: spacing.md } });
