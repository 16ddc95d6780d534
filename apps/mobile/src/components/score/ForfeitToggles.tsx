import type { ForfeitReason } from "@classcourt/domain";
import type { ReactElement } from "react";

import { createStyleHook, radius, spacing, touchSize } from "../../theme";
import { AppText, Row, Touchable } from "../ui";
import { KEY_INSET } from "./ScoreKey";

const REASON_LABELS: Record<ForfeitReason, string> = { forfeit: "Forfeit", absent: "Absent" };

interface ForfeitTogglesProps {
  playerName: string;
  reasons: readonly ForfeitReason[];
  selectedReason: ForfeitReason | undefined;
  onToggle(reason: ForfeitReason): void;
}

export function ForfeitToggles({
  playerName,
  reasons,
  selectedReason,
  onToggle
}: ForfeitTogglesProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="none" wrap style={styles.row}>
      {reasons.map((reason) => (
        <Touchable
          key={reason}
          role="checkbox"
          label={`${REASON_LABELS[reason]}: ${playerName}`}
          isSelected={reason === selectedReason}
          onPress={() => onToggle(reason)}
          style={[styles.toggle, reason === selectedReason && styles.selected]}
        >
          <AppText variant="label" color={reason === selectedReason ? "onDanger" : "muted"} align="center">
            {REASON_LABELS[reason]}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { paddingTop: KEY_INSET, borderTopWidth: 1, borderTopColor: colors.divider },
  toggle: {
    flexGrow: 1,
    minHeight: touchSize.standard,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md + KEY_INSET
  },
  selected: { backgroundColor: colors.danger }
}));
