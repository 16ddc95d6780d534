import type { ReactElement } from "react";
import { View } from "react-native";

import { createStyleHook, radius, spacing, touchSize } from "../../theme";
import { AppText } from "./AppText";
import { Column } from "./Stacks";
import { Touchable } from "./Touchable";

interface ToggleRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that its target is as large as its label. */
export function ToggleRow({ label, description, value, onChange }: ToggleRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={description ? `${label}, ${description}` : label}
      isSelected={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="none" flex>
        <AppText variant="cardTitle">{label}</AppText>
        {description ? <AppText color="muted">{description}</AppText> : null}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { minHeight: touchSize.standard, flexDirection: "row", alignItems: "center", gap: spacing.md },
  track: {
    width: 52,
    height: 32,
    justifyContent: "center",
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.pill,
    backgroundColor: colors.track
  },
  trackOn: { borderColor: colors.accentBorder, backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.controlBorder },
  thumbOn: { alignSelf: "flex-end", backgroundColor: colors.onAccent }
}));
