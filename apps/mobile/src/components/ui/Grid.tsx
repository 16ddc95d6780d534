import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type SpacingToken } from "../../theme";

interface GridProps {
  columnCount: number;
  gap?: SpacingToken;
  children: ReactNode;
}

/** Equal-width cells. A child with `flexGrow: 1` fills the height of its row. */
export function Grid({ columnCount, gap = "md", children }: GridProps): ReactElement {
  const padding = spacing[gap] / 2;
  // Yoga adds widths as 32-bit floats, so a row of exactly 100% can wrap its last cell.
  const cellStyle = { width: `${Math.floor(99_999 / columnCount) / 1000}%`, padding } as const;
  return (
    <View style={[styles.grid, { margin: -padding }]}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: "row", flexWrap: "wrap" } });
