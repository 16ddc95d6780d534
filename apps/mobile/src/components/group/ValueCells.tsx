import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyleHook, radius, spacing, touchSize } from "../../theme";
import { AppText, Touchable } from "../ui";

interface ValueCellsProps<Value> {
  /** Names the attribute and its player, such as "Level of Léa Martin". */
  label: string;
  values: readonly Value[];
  value: Value;
  /** Shows every value. Otherwise one cell shows `value`, and a tap selects the next one. */
  isExpanded: boolean;
  formatValue(value: Value): string;
  onChange(getNextValue: (storedValue: Value) => Value): void;
}

export function ValueCells<Value extends string | number>({
  label,
  values,
  value,
  isExpanded,
  formatValue,
  onChange
}: ValueCellsProps<Value>): ReactElement {
  const styles = useCellStyles();
  if (!isExpanded) {
    return (
      <Touchable
        label={`${label}: ${formatValue(value)}`}
        onPress={() => onChange((storedValue) => values[(values.indexOf(storedValue) + 1) % values.length])}
        style={styles.target}
      >
        <View style={[styles.cell, styles.outlined]}>
          <AppText variant="cardTitle">{value}</AppText>
        </View>
      </Touchable>
    );
  }
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {values.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={formatValue(option)}
          isSelected={option === value}
          onPress={() => onChange(() => option)}
          style={styles.target}
        >
          {option === value ? (
            <View style={[styles.cell, styles.selected]}>
              <AppText variant="cardTitle" color="accentText">
                {option}
              </AppText>
            </View>
          ) : (
            <AppText color="muted">{option}</AppText>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const CELL_SIZE = touchSize.standard - spacing.sm;

export const useCellStyles = createStyleHook((colors) => ({
  group: { flexDirection: "row", marginRight: spacing.lg },
  target: {
    width: touchSize.standard,
    height: touchSize.standard,
    alignItems: "center",
    justifyContent: "center"
  },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radius.md
  },
  outlined: { borderColor: colors.buttonBorder, backgroundColor: colors.background },
  selected: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  warning: { borderColor: colors.warning, backgroundColor: colors.warningTint }
}));
