import { formatRecord, formatWinRate, type MatchTotals } from "@classcourt/domain";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme";
import { AppText, Column, OptionalTouchable, ProgressBar, Row } from "../ui";

interface RecordRowProps {
  title: string;
  totals: MatchTotals;
  onPress?(): void;
}

/** Wins, losses and points against one opponent or one class of opponents. */
export function RecordRow({ title, totals, onPress }: RecordRowProps): ReactElement {
  const { matchCount, winRate, pointsFor, pointsAgainst } = totals;
  const points = pointsFor + pointsAgainst > 0 ? ` · points ${pointsFor}–${pointsAgainst}` : "";
  const description = matchCount > 0 ? formatRecord(totals) + points : "No match";
  const label = `${title}, ${description}`;
  return (
    <OptionalTouchable label={label} onPress={onPress} style={styles.row}>
      <Row>
        <Column gap="none" flex>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        </Column>
        <AppText variant="cardTitle">{formatWinRate(winRate)}</AppText>
      </Row>
      {winRate !== undefined && <ProgressBar fraction={winRate} />}
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md }
});
