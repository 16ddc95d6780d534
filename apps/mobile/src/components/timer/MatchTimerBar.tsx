import { listTimedSides, type Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useMatchTimer } from "../../hooks/timer/useMatchTimer";
import { radius, spacing } from "../../theme";
import { AppText, Row, useToneStyles } from "../ui";
import { TimerControls } from "./TimerControls";
import { TIMER_STATUSES } from "./timerStatuses";

function TimerBar({ tournament }: { tournament: Tournament }): ReactElement {
  const { status, remainingText } = useMatchTimer(tournament);
  const { label, tone, color } = TIMER_STATUSES[status];
  return (
    <Row style={[styles.bar, useToneStyles()[tone]]}>
      <AppText role="timer" variant="timer" allowFontScaling={false} color={color} style={styles.time}>
        {remainingText}
      </AppText>
      <AppText variant="caption" color={color} numberOfLines={2} flex style={styles.status}>
        {label}
      </AppText>
      <TimerControls tournament={tournament} status={status} />
    </Row>
  );
}

/** Renders nothing in points mode, and once the tournament is finished. */
export function MatchTimerBar({ tournament }: { tournament: Tournament }): ReactElement | null {
  return listTimedSides([tournament]).length > 0 ? <TimerBar tournament={tournament} /> : null;
}

const styles = StyleSheet.create({
  bar: { paddingLeft: spacing.md, padding: spacing.xs, borderWidth: 1, borderRadius: radius.lg },
  time: { flexShrink: 0 },
  status: { minWidth: 0 }
});
