import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyleHook, radius, spacing, touchSize } from "../../theme";
import { AppText } from "./AppText";
import { Column } from "./Stacks";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isLabelHidden
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs">
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              label={option.accessibilityLabel ?? option.label}
              isSelected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <AppText variant="cardTitle" color={isSelected ? "onAccent" : "text"} align="center">
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: "row",
    padding: 2,
    borderWidth: 1,
    borderColor: colors.buttonBorder,
    borderRadius: radius.md + 3,
    backgroundColor: colors.card
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: touchSize.standard,
    minHeight: touchSize.standard,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md
  },
  selected: { backgroundColor: colors.accent }
}));
