import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { createStyleHook, MAX_FONT_SCALE, typography, type TextVariant } from "../../theme";

const TEXT_COLORS = [
  "text",
  "muted",
  "accentText",
  "onAccent",
  "onDanger",
  "success",
  "warning",
  "danger"
] as const;

export type TextColor = (typeof TEXT_COLORS)[number];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: "center" | "right";
  /** Takes the remaining width of a `Row`. */
  flex?: boolean;
  headingLevel?: 1 | 2 | 3;
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  flex,
  headingLevel,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(headingLevel && { role: "heading", "aria-level": headingLevel })}
      {...textProps}
      style={[
        styles.base,
        variantStyles[variant],
        colorStyles[color],
        align && styles[align],
        flex && styles.flex,
        style
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  base: { flexShrink: 1, fontVariant: ["tabular-nums"] },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
  flex: { flex: 1 }
});

const useColorStyles = createStyleHook(
  (colors) =>
    Object.fromEntries(TEXT_COLORS.map((name) => [name, { color: colors[name] }])) as Record<
      TextColor,
      { color: string }
    >
);
