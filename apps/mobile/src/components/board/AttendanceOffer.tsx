import {
  formatCount,
  getCalendarDate,
  isAttendanceDue,
  listUnappliedAbsences,
  type Tournament
} from "@classcourt/domain";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAction } from "../../hooks/common/useAction";
import { useClockValue } from "../../hooks/common/useClockValue";
import { useGroup } from "../../hooks/common/useGroups";
import { useApp } from "../../providers/AppProvider";
import { skipAttendance } from "../../state/tournamentCommands";
import { radius, spacing, touchSize } from "../../theme";
import { AppText, Icon, IconButton, Row, Touchable, useToneStyles } from "../ui";

interface AttendanceOfferProps {
  tournament: Tournament;
  onAccept(): void;
}

/** Renders nothing unless `tournament` was last run on an earlier day, or still schedules an absent player. */
export function AttendanceOffer({ tournament, onAccept }: AttendanceOfferProps): ReactElement | null {
  const app = useApp();
  const { runAction } = useAction();
  const toneStyles = useToneStyles();
  // The board can stay mounted from one lesson to the next.
  const today = useClockValue((nowMs) => getCalendarDate(new Date(nowMs).toISOString()));
  const group = useGroup(tournament.groupId);
  const isNewDay = isAttendanceDue(tournament, today);
  const absentCount = group ? listUnappliedAbsences(group, tournament).length : 0;
  if (!isNewDay && absentCount === 0) return null;
  const label = isNewDay
    ? "New day: take attendance"
    : `${formatCount(absentCount, "absent player")} still in play`;
  return (
    <Row gap="none" style={[styles.offer, toneStyles.warning]}>
      <Touchable label={label} onPress={onAccept} style={styles.button}>
        <Icon name="people" color="warning" />
        <AppText variant="cardTitle">{label}</AppText>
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
