import { getPoolStandings, listPoolMatches, type Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "../../layout/useLayout";
import { spacing } from "../../theme";
import { Card, Column, Row, ScrollPane } from "../ui";
import { useBoard } from "./BoardContext";
import { BoardList } from "./BoardList";
import { StandingsTable } from "./StandingsTable";
import { useMatchGrid } from "./useMatchGrid";

const SIDE_BY_SIDE_MIN_WIDTH = 700;
const STANDINGS_FRACTION = 0.46;

interface PoolTabProps {
  tournament: Tournament;
  poolId: string;
}

export function PoolTab({ tournament, poolId }: PoolTabProps): ReactElement {
  const { contentWidth } = useBoard();
  const { isShort } = useLayout();
  const isSideBySide = contentWidth >= SIDE_BY_SIDE_MIN_WIDTH;
  const standingsWidth = isSideBySide ? Math.round(contentWidth * STANDINGS_FRACTION) : contentWidth;
  const renderMatches = useMatchGrid(
    isSideBySide ? contentWidth - standingsWidth - spacing.lg : contentWidth,
    isSideBySide && !isShort
  );
  const matchRows = renderMatches(listPoolMatches(tournament, poolId));
  const standingsCard = (
    <Card padding="none">
      <StandingsTable
        title="Standings"
        standings={getPoolStandings(tournament, poolId)}
        width={standingsWidth}
      />
    </Card>
  );

  return isSideBySide ? (
    <Row gap="none" align="stretch" flex>
      <View style={{ width: standingsWidth + spacing.lg }}>
        <ScrollPane contentContainerStyle={styles.standingsColumn}>{standingsCard}</ScrollPane>
      </View>
      <Column flex>
        <BoardList viewKey={poolId}>{matchRows}</BoardList>
      </Column>
    </Row>
  ) : (
    <BoardList viewKey={poolId}>
      <View style={styles.standingsRow}>{standingsCard}</View>
      {matchRows}
    </BoardList>
  );
}

const styles = StyleSheet.create({
  standingsColumn: { paddingRight: 0 },
  standingsRow: { paddingBottom: spacing.md }
});
