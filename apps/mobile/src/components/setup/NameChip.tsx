import type { ReactElement } from "react";

import { createStyleHook, radius, solidBorder, spacing, touchSize } from "../../theme";
import { AppText, Icon, Touchable, type IconName, type TouchableProps } from "../ui";

const ICON_COLORS = { standard: "accentText", excluded: "muted", flagged: "warning" } as const;

interface NameChipProps extends Pick<TouchableProps, "label" | "role" | "isSelected" | "onPress"> {
  name: string;
  icon: IconName;
  variant?: keyof typeof ICON_COLORS;
}

export function NameChip({
  name,
  icon,
  variant = "standard",
  ...touchableProps
}: NameChipProps): ReactElement {
  const styles = useStyles();
  const isExcluded = variant === "excluded";
  return (
    <Touchable {...touchableProps} style={[styles.chip, styles[variant]]}>
      <Icon name={icon} color={ICON_COLORS[variant]} size={16} />
      <AppText
        variant="label"
        color={isExcluded ? "muted" : "text"}
        style={isExcluded && styles.excludedName}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    flexGrow: 1,
    minHeight: touchSize.standard,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    paddingLeft: spacing.sm,
    ...solidBorder,
    borderRadius: radius.md
  },
  standard: { borderColor: colors.buttonBorder, backgroundColor: colors.card },
  excluded: { borderColor: colors.buttonBorder, borderStyle: "dashed" },
  flagged: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  excludedName: { textDecorationLine: "line-through" }
}));
