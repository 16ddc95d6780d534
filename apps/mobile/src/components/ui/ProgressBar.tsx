import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyleHook, radius } from "../../theme";

/** Decorative: adjacent text states the figure. `fraction` is in [0, 1]. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.track, overflow: "hidden" },
  fill: { height: "100%", borderRadius: radius.pill, backgroundColor: colors.accentBorder }
}));
