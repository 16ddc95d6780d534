import { getCalendarDate, isAttendanceDue, type Tournament } from "@classcourt/domain";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAction } from "../../hooks/common/useAction";
import { useClockValue } from "../../hooks/timer/useClockValue";
import { useApp } from "../../providers/AppProvider";
import { skipAttendance } from "../../state/tournamentCommands";
import { radius, spacing, touchSize } from "../../theme";
import { AppText, Icon, IconButton, Row, Touchable, useToneStyles } from "../ui";

const OFFER_LABEL = "New day: take attendance";

interface AttendanceOfferProps {
  tournament: Tournament;
  onAccept(): void;
}

/** Renders nothing unless `tournament` was last run on an earlier day. */
export function AttendanceOffer({ tournament, onAccept }: AttendanceOfferProps): ReactElement | null {
  const app = useApp();
  const { runAction } = useAction();
  const toneStyles = useToneStyles();
  // The board can stay mounted from one lesson to the next.
  const today = useClockValue((nowMs) => getCalendarDate(new Date(nowMs).toISOString()));
  if (!isAttendanceDue(tournament, today)) return null;
  return (
    <Row gap="none" style={[styles.offer, toneStyles.warning]}>
      <Touchable label={OFFER_LABEL} onPress={onAccept} style={styles.button}>
        <Icon name="people" color="warning" />
        <AppText variant="cardTitle">{OFFER_LABEL}</AppText>
      </Touchable>
      <IconButton
        icon="close"
        label="Keep the same attendance"
        onPress={() => runAction(() => skipAttendance(app, tournament))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  offer: { borderWidth: 1, borderRadius: radius.md },
  button: {
    flex: 1,
    minHeight: touchSize.standard,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md
  }
});
