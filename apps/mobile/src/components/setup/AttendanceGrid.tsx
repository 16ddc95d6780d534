import {
  formatList,
  getAttendanceStatus,
  getPlayerNames,
  listEarlierAbsences,
  listRosterPlayers,
  setAttendanceStatus,
  type Attendance,
  type AttendanceStatus,
  type Group
} from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { useStableCallback } from "../../hooks/common/useStableCallback";
import { useApp } from "../../providers/AppProvider";
import { getTimestamp } from "../../state/getTimestamp";
import { AppText, Button, Chip, Column, Notice, Row, Section } from "../ui";
import { ATTENDANCE_APPEARANCES, AttendanceChip } from "./AttendanceChip";
import { NameGrid } from "./NameGrid";
import { usePaneWidths } from "./SetupPanes";

const MARKING_OPTIONS = [
  { status: "absent", label: "Absent" },
  { status: "refereeOnly", label: "Referee only" }
] as const;

interface AttendanceGridProps {
  group: Group;
  attendance: Attendance;
  onChange(attendance: Attendance): void;
  /** Offers "Referee only" beside "Absent". */
  hasRefereeOption?: boolean;
  /** For a container that is narrower than the setup's main pane. */
  maxWidth?: number;
}

export function AttendanceGrid({
  group,
  attendance,
  onChange,
  hasRefereeOption,
  maxWidth = Infinity
}: AttendanceGridProps): ReactElement {
  const app = useApp();
  const { mainWidth } = usePaneWidths();
  const [markedStatus, setMarkedStatus] = useState<AttendanceStatus>("absent");
  const players = listRosterPlayers(group.players);
  const names = getPlayerNames(group.players);
  const countStatus = (status: AttendanceStatus): number =>
    players.filter(({ id }) => getAttendanceStatus(attendance, id) === status).length;
  const absentCount = countStatus("absent");
  const stillAbsentIds = listEarlierAbsences(group, getTimestamp(app))
    .map(({ id }) => id)
    .filter((id) => attendance.absentPlayerIds.includes(id));

  function changeStatus(playerIds: readonly string[], status: AttendanceStatus): void {
    onChange(setAttendanceStatus(attendance, playerIds, status));
  }

  const togglePlayer = useStableCallback((playerId: string) =>
    changeStatus(
      [playerId],
      getAttendanceStatus(attendance, playerId) === markedStatus ? "present" : markedStatus
    )
  );

  return (
    <Section
      title={`${players.length - absentCount} of ${players.length} present`}
      action={
        <Button
          variant="ghost"
          label="Everyone present"
          isDisabled={absentCount === 0}
          onPress={() => changeStatus(attendance.absentPlayerIds, "present")}
        />
      }
    >
      {stillAbsentIds.length > 0 && (
        <Notice
          tone="warning"
          title="Still absent?"
          message={`Marked absent on an earlier day: ${formatList(stillAbsentIds.map(names.getShortName))}`}
        />
      )}
      {hasRefereeOption && (
        <Column gap="xs">
          <AppText color="muted">Tap a name to mark it as</AppText>
          <Row role="radiogroup" aria-label="Mark as" wrap>
            {MARKING_OPTIONS.map(({ status, label }) => (
              <Chip
                key={status}
                icon={ATTENDANCE_APPEARANCES[status].icon}
                label={`${label} · ${countStatus(status)}`}
                isSelected={status === markedStatus}
                onPress={() => setMarkedStatus(status)}
              />
            ))}
          </Row>
        </Column>
      )}
      <NameGrid
        players={players}
        names={names}
        width={Math.min(maxWidth, mainWidth)}
        renderChip={({ id }, name) => (
          <AttendanceChip
            key={id}
            playerId={id}
            name={name}
            status={getAttendanceStatus(attendance, id)}
            onPress={togglePlayer}
          />
        )}
      />
    </Section>
  );
}
