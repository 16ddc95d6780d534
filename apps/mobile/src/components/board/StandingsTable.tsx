import type { PoolStanding } from "@classcourt/domain";
import { Fragment, memo, useState, type ReactElement } from "react";
import { View } from "react-native";

import { usePlayerStatsLink } from "../../hooks/board/usePlayerStatsLink";
import { useLayout } from "../../layout/useLayout";
import { createStyleHook, spacing } from "../../theme";
import { AppText, IconButton, Row, TableHeader, TableRow } from "../ui";
import { useBoard } from "./BoardContext";
import { listStandingColumns } from "./standingColumns";
import { StandingsHelpSheet } from "./StandingsHelpSheet";

const ALL_COLUMNS_MIN_WIDTH = 290;

interface StandingsTableProps {
  title: string;
  standings: readonly PoolStanding[];
  width: number;
}

function describeQualification(qualifierCount: number, playerCount: number): string {
  if (qualifierCount === playerCount) return "All qualify";
  return qualifierCount === 1 ? "The winner qualifies" : `${qualifierCount} qualify`;
}

/** The rows of a card without padding. The engine keeps the identity of `standings` while other pools are scored. */
export const StandingsTable = memo(function StandingsTable({
  title,
  standings,
  width
}: StandingsTableProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const { groupId, tournamentId, names } = useBoard();
  const getStatsLink = usePlayerStatsLink(groupId, tournamentId);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const columns = listStandingColumns(names, width < ALL_COLUMNS_MIN_WIDTH * fontScale);
  const qualifierCount = standings.filter(({ isQualified }) => isQualified).length;
  // After a withdrawal or "Keep the bracket", no single line separates the qualifiers from the others.
  const hasLine =
    qualifierCount > 0 && standings.slice(0, qualifierCount).every(({ isQualified }) => isQualified);

  return (
    <>
      <Row gap="xs" style={styles.titleRow}>
        <Row wrap justify="between" gap="xs" flex>
          <AppText variant="section" headingLevel={2}>
            {title}
          </AppText>
          {qualifierCount > 0 && (
            <AppText variant="caption" color="accentText">
              {describeQualification(qualifierCount, standings.length)}
            </AppText>
          )}
        </Row>
        <IconButton
          icon="help-circle-outline"
          label="How standings work"
          color="muted"
          onPress={() => setIsHelpOpen(true)}
        />
      </Row>
      <TableHeader columns={columns} />
      {standings.map((standing, index) => (
        <Fragment key={standing.playerId}>
          {hasLine && index === qualifierCount && <View style={styles.qualificationLine} />}
          <TableRow
            columns={columns}
            item={standing}
            testID="standing-row"
            onPress={getStatsLink(standing.playerId)}
          />
        </Fragment>
      ))}
      {isHelpOpen && <StandingsHelpSheet onClose={() => setIsHelpOpen(false)} />}
    </>
  );
});

const useStyles = createStyleHook((colors) => ({
  titleRow: { paddingLeft: spacing.md, marginBottom: -spacing.md, zIndex: 1 },
  qualificationLine: { height: 2, backgroundColor: colors.accentBorder }
}));
