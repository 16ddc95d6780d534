import type { AttendanceStatus } from "@classcourt/domain";
import type { ReactElement } from "react";

import { createStyleHook, radius, spacing, touchSize } from "../../theme";
import { AppText, Icon, Touchable } from "../ui";

const STATUS_ICONS = {
  present: { name: "checkmark-circle", color: "accentText" },
  absent: { name: "close-circle-outline", color: "muted" },
  refereeOnly: { name: "flag", color: "warning" }
} as const;

interface AttendanceChipProps {
  name: string;
  status: AttendanceStatus;
  onPress(): void;
}

export function AttendanceChip({ name, status, onPress }: AttendanceChipProps): ReactElement {
  const styles = useStyles();
  const isAbsent = status === "absent";
  return (
    <Touchable
      role="checkbox"
      label={status === "refereeOnly" ? `${name}, referee only` : name}
      isSelected={status === "present"}
      onPress={onPress}
      style={[styles.chip, styles[status]]}
    >
      <Icon {...STATUS_ICONS[status]} size={16} />
      <AppText variant="label" color={isAbsent ? "muted" : "text"} style={isAbsent && styles.absentName}>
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
    borderWidth: 1,
    borderRadius: radius.md
  },
  present: { borderColor: colors.buttonBorder, backgroundColor: colors.card },
  absent: { borderColor: colors.buttonBorder, borderStyle: "dashed" },
  refereeOnly: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  absentName: { textDecorationLine: "line-through" }
}));
