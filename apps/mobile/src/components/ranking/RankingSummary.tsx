import { formatCount, getTournamentProgress, listRankingRows } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { TournamentContext } from "../../hooks/common/useTournament";
import { paths } from "../../navigation/paths";
import { spacing } from "../../theme";
import { AppText, Button, Column, Notice, Row } from "../ui";
import { Podium } from "./Podium";

/** The podium and the secondary actions, or what is left to play. */
export function RankingSummary({ tournament, names }: Omit<TournamentContext, "group">): ReactElement {
  const rows = listRankingRows(tournament);
  const { doneCount, totalCount } = getTournamentProgress(tournament);
  const remainingMatches = formatCount(totalCount - doneCount, "match", "matches");

  return (
    <Column style={styles.summary}>
      {tournament.status === "done" ? (
        <>
          <Podium rows={rows} names={names} />
          {tournament.isFinishedEarly && (
            <AppText
              color="muted"
              align="center"
            >{`Finished early, with ${remainingMatches} not played.`}</AppText>
          )}
          <Row wrap>
            <Button
              label="Match board"
              icon="create-outline"
              flex
              onPress={() => router.dismissTo(paths.toBoard(tournament.id))}
            />
          </Row>
        </>
      ) : (
        <Notice
          title={`${rows.length} of ${tournament.entrants.length} positions decided`}
          message={`${remainingMatches} left. Play on, or choose Finish now in the board's options.`}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: spacing.lg } });
