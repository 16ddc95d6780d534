import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { bindInitials } from "../../messages/courtMessages";
import { spacing, typography } from "../../theme";
import { AppText, Icon } from "../ui";
import type { SideText } from "./matchText";

const TEXT_VARIANTS = {
  standard: { name: "cardTitle", mutedName: "body", score: "section" },
  large: { name: "section", mutedName: "input", score: "title" }
} as const;

interface MatchSideRowProps extends SideText {
  isDone: boolean;
  isLarge?: boolean;
}

export function MatchSideRow({
  name,
  isDecided,
  isWinner,
  score,
  forfeitLabel,
  isDone,
  isLarge
}: MatchSideRowProps): ReactElement {
  const variants = TEXT_VARIANTS[isLarge ? "large" : "standard"];
  const isMuted = !isDecided || (isDone && !isWinner);
  const color = isMuted ? "muted" : "text";
  return (
    <View style={[styles.row, isLarge && styles.largeRow]}>
      <AppText variant={isMuted ? variants.mutedName : variants.name} color={color} flex>
        {bindInitials(name)}
      </AppText>
      {score !== undefined && (
        <AppText variant={variants.score} color={isWinner ? "accentText" : color} style={styles.outcome}>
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
  largeRow: { minHeight: typography.title.lineHeight },
  outcome: { flexShrink: 0 }
});
