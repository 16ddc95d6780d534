import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createStyleHook } from "../../theme";

interface SplitViewProps {
  list: ReactNode;
  detail: ReactNode;
  /** The fraction of the width that `list` takes. */
  listFraction?: number;
}

/** A tablet's two full-height columns. Each brings its own `ScrollPane` or list. */
export function SplitView({ list, detail, listFraction = 0.46 }: SplitViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={{ width: `${listFraction * 100}%` }}>{list}</View>
      <View style={styles.detail}>{detail}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flex: 1, flexDirection: "row" },
  detail: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.divider }
}));
