import type { ReactElement } from "react";
import { View, type StyleProp, type ViewProps, type ViewStyle } from "react-native";

import { createStyleHook, radius, spacing } from "../../theme";
import { Touchable, type TouchableProps } from "./Touchable";

interface CardAppearance {
  /** Accent border and tint. */
  isHighlighted?: boolean;
  /** "none" for a card of `ListRow`s or table rows. */
  padding?: "standard" | "compact" | "none";
}

function useCardStyle(
  isHighlighted: boolean | undefined,
  padding: CardAppearance["padding"] = "standard"
): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.base, styles[padding], isHighlighted && styles.highlighted];
}

export function Card({
  isHighlighted,
  padding,
  style,
  ...viewProps
}: CardAppearance & ViewProps): ReactElement {
  return <View {...viewProps} style={[useCardStyle(isHighlighted, padding), style]} />;
}

export function PressableCard({
  isHighlighted,
  padding,
  style,
  ...touchableProps
}: CardAppearance & TouchableProps): ReactElement {
  return <Touchable {...touchableProps} style={[useCardStyle(isHighlighted, padding), style]} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook((colors) => ({
  base: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radius.lg
  },
  standard: { padding: spacing.lg, gap: spacing.md },
  compact: { padding: spacing.md, gap: spacing.sm },
  none: { overflow: "hidden" },
  highlighted: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  divider: { height: 1, backgroundColor: colors.divider }
}));
