import { capitalizeText, formatOrdinal, type PlayerNames, type RankingRow } from "@classcourt/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "../../layout/useLayout";
import { spacing, touchSize } from "../../theme";
import { AppText, OptionalTouchable, PositionMark, useCardRowStyle, type CardRowEdges } from "../ui";

const POSITION_WIDTH = 30;

interface PositionRowProps {
  row: RankingRow;
  names: PlayerNames;
  /** Undefined inside a `ListCard`, which draws the frame. */
  edges?: CardRowEdges;
  onPress?(): void;
}

/** Its accessible name is "Joint 3rd, Léa MARTIN, lost a semi-final". */
export function PositionRow({ row, names, edges, onPress }: PositionRowProps): ReactElement {
  const frameStyle = useCardRowStyle(edges);
  const { fontScale } = useLayout();
  const { playerId, position, isShared, reason } = row;
  const name = names.getFullName(playerId);
  const ordinal = `${isShared ? "Joint " : ""}${formatOrdinal(position)}`;
  const label = `${ordinal}, ${name}, ${reason}`;
  return (
    <OptionalTouchable
      testID="position-row"
      label={label}
      onPress={onPress}
      style={[styles.row, edges && frameStyle]}
    >
      <View style={{ width: POSITION_WIDTH * fontScale }}>
        <PositionMark position={position} />
      </View>
      <View style={styles.text}>
        <AppText variant="cardTitle">{name}</AppText>
        <AppText color="muted">{isShared ? `${ordinal} · ${reason}` : capitalizeText(reason)}</AppText>
      </View>
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchSize.primary,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm
  },
  text: { flex: 1 }
});
