import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyleHook, radius, spacing } from "../../theme";
import { AppText } from "./AppText";

export const PODIUM_SIZE = 3;

/** A rank: filled for the first, outlined for the rest of the podium, plain after it. */
export function PositionMark({ position }: { position: number }): ReactElement {
  const styles = useStyles();
  if (position > PODIUM_SIZE) {
    return (
      <AppText variant="label" color="muted" align="center" style={styles.plain}>
        {position}
      </AppText>
    );
  }
  return (
    <View style={[styles.plain, styles.podium, position === 1 && styles.first]}>
      <AppText variant="cardTitle" color={position === 1 ? "onAccent" : "accentText"} align="center">
        {position}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  plain: { minWidth: 28, flexShrink: 0 },
  podium: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: radius.md,
    backgroundColor: colors.accentTint
  },
  first: { borderColor: colors.accent, backgroundColor: colors.accent }
}));
