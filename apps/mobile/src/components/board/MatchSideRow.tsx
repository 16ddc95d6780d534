import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, typography } from "../../theme";
import { AppText, Icon } from "../ui";
import type { SideText } from "./matchText";

interface MatchSideRowProps extends SideText {
  isDone: boolean;
}

export function MatchSideRow({
  name,
  isDecided,
  isWinner,
  score,
  forfeitLabel,
  isDone
}: MatchSideRowProps): ReactElement {
  const isMuted = !isDecided || (isDone && !isWinner);
  const color = isMuted ? "muted" : "text";
  return (
    <View style={styles.row}>
      <AppText variant={isMuted ? "body" : "cardTitle"} color={color} flex>
        {name}
      </AppText>
      {score !== undefined && (
        <AppText variant="section" color={isWinner ? "accentText" : color} style={styles.outcome}>
          {score}
        </AppText>
      )}
      {forfeitLabel !== undefined && (
        <AppText variant="caption" color="warning" style={styles.outcome}>
          {forfeitLabel}
        </AppText>
      )}
      {isWinner && score === undefined && <Icon name="checkmark" size={18} color="accentText" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: typography.section.lineHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs
  },
  outcome: { flexShrink: 0 }
});
