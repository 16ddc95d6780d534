import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { createStyleHook, radius, spacing, touchSize, useTheme } from "../../theme";
import { AppText, type TextColor } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  primary: "onAccent",
  secondary: "text",
  ghost: "accentText",
  danger: "danger",
  destructive: "onDanger"
} satisfies Record<string, TextColor>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** "primary" once per screen; "danger" starts a destructive action and "destructive" confirms it. */
  variant?: keyof typeof LABEL_COLORS;
  /** Defaults to "large" for the two filled variants. */
  size?: "large" | "standard";
  icon?: IconName;
  /** Replaces `label` for screen readers, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  isPending?: boolean;
  isDisabled?: boolean;
  /** See `TouchableProps.blocksDoubleTap`. */
  blocksDoubleTap?: boolean;
  /** Shares the width of a `Row`. */
  flex?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "secondary",
  size,
  icon,
  accessibilityLabel,
  isPending,
  isDisabled,
  blocksDoubleTap,
  flex
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // A dimmed accent fill still reads as the next action.
  const appearance = isDisabled && variant === "primary" ? "secondary" : variant;
  const color = LABEL_COLORS[appearance];
  const isLarge = size ? size === "large" : variant === "primary" || variant === "destructive";
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      isDisabled={isDisabled}
      blocksDoubleTap={blocksDoubleTap}
      style={[styles.base, styles[appearance], isLarge && styles.large, flex && styles.flex]}
    >
      {isPending ? (
        <ActivityIndicator aria-label="Working" color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant={isLarge ? "button" : "cardTitle"} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  base: {
    minHeight: touchSize.standard,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.md
  },
  large: { minHeight: touchSize.primary, borderRadius: radius.lg },
  flex: { flexGrow: 1, flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.buttonBorder },
  ghost: { paddingHorizontal: spacing.sm },
  danger: { borderWidth: 1, borderColor: colors.danger },
  destructive: { backgroundColor: colors.danger }
}));
