import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing, type SpacingToken } from "../../theme";

interface StackProps extends ViewProps {
  gap?: SpacingToken | "none";
  align?: "start" | "center" | "end" | "stretch";
  justify?: "center" | "end" | "between";
  flex?: boolean;
}

export function Column({ gap = "md", align, justify, flex, style, ...viewProps }: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        gap !== "none" && gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        flex && styles.flex,
        style
      ]}
    />
  );
}

export function Row({
  gap = "sm",
  align = "center",
  wrap,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }): ReactElement {
  return <Column {...stackProps} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
  flex: { flex: 1 }
});

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([token, gap]) => [token, { gap }]))
);

const alignStyles = StyleSheet.create({
  start: { alignItems: "flex-start" },
  center: { alignItems: "center" },
  end: { alignItems: "flex-end" },
  stretch: { alignItems: "stretch" }
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: "center" },
  end: { justifyContent: "flex-end" },
  between: { justifyContent: "space-between" }
});
