import type { AttendanceStatus } from "@classcourt/domain";
import { memo, type ReactElement } from "react";

import { NameChip } from "./NameChip";

export const ATTENDANCE_APPEARANCES = {
  present: { icon: "checkmark-circle", variant: "standard" },
  absent: { icon: "close-circle-outline", variant: "excluded" },
  refereeOnly: { icon: "flag", variant: "flagged" }
} as const;

interface AttendanceChipProps {
  playerId: string;
  name: string;
  status: AttendanceStatus;
  onPress(playerId: string): void;
}

export const AttendanceChip = memo(function AttendanceChip({
  playerId,
  name,
  status,
  onPress
}: AttendanceChipProps): ReactElement {
  return (
    <NameChip
      {...ATTENDANCE_APPEARANCES[status]}
      role="checkbox"
      name={name}
      label={status === "refereeOnly" ? `${name}, referee only` : name}
      isSelected={status === "present"}
      onPress={() => onPress(playerId)}
    />
  );
});
