import type { ReactElement } from "react";

import { createStyleHook, radius, spacing, touchSize } from "../../theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  icon?: IconName;
  accessibilityLabel?: string;
}

/** A pill with the role "radio" unless `role` is given. */
export function Chip({
  label,
  accessibilityLabel,
  icon,
  role = "radio",
  isSelected,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "accentText" : "text";
  const iconName = icon ?? (isSelected ? "checkmark" : undefined);
  return (
    <Touchable
      {...touchableProps}
      label={accessibilityLabel ?? label}
      role={role}
      isSelected={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {iconName && <Icon name={iconName} size={16} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    minHeight: touchSize.standard,
    minWidth: touchSize.standard,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.buttonBorder,
    borderRadius: radius.pill,
    backgroundColor: colors.card
  },
  selected: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint }
}));
