import { Children, useDeferredValue, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type SpacingToken } from "../../theme";

interface GridProps {
  columnCount: number;
  gap?: SpacingToken;
  /** The rows after these mount after the first paint. */
  initialRowCount?: number;
  children: ReactNode;
}

/** Equal-width cells. A child with `flexGrow: 1` fills the height of its row. */
export function Grid({
  columnCount,
  gap = "md",
  initialRowCount = Infinity,
  children
}: GridProps): ReactElement {
  const cellCount = useDeferredValue(Infinity, initialRowCount) * columnCount;
  const padding = spacing[gap] / 2;
  // Yoga adds widths as 32-bit floats, so a row of exactly 100% can wrap its last cell.
  const cellStyle = { width: `${Math.floor(99_999 / columnCount) / 1000}%`, padding } as const;
  return (
    <View style={[styles.grid, { margin: -padding }]}>
      {Children.map(
        children,
        (child, index) => child && index < cellCount && <View style={cellStyle}>{child}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: "row", flexWrap: "wrap" } });
