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

import { useApp } from "../../providers/AppProvider";
import { AppText, Button, Column, Notice, Row, SegmentedControl } from "../ui";
import { AttendanceChip } from "./AttendanceChip";
import { NameGrid } from "./NameGrid";

interface AttendanceGridProps {
  group: Group;
  attendance: Attendance;
  onChange(attendance: Attendance): void;
  /** Offers "Referee only" beside "Absent". */
  hasRefereeOption?: boolean;
}

export function AttendanceGrid({
  group,
  attendance,
  onChange,
  hasRefereeOption
}: AttendanceGridProps): ReactElement {
  const { clock } = useApp().services;
  const [markedStatus, setMarkedStatus] = useState<AttendanceStatus>("absent");
  const players = listRosterPlayers(group.players);
  const names = getPlayerNames(group.players);
  const countStatus = (status: AttendanceStatus): number =>
    players.filter(({ id }) => getAttendanceStatus(attendance, id) === status).length;
  const absentCount = countStatus("absent");
  const stillAbsentIds = listEarlierAbsences(group, clock.getNow().toISOString())
    .map(({ id }) => id)
    .filter((id) => attendance.absentPlayerIds.includes(id));

  function changeStatus(playerIds: readonly string[], status: AttendanceStatus): void {
    onChange(setAttendanceStatus(attendance, playerIds, status));
  }

  return (
    <Column>
      <Row justify="between" wrap gap="none">
        <AppText variant="section" headingLevel={2}>
          {players.length - absentCount} of {players.length} present
        </AppText>
        <Button
          variant="ghost"
          label="Everyone present"
          onPress={() => changeStatus(attendance.absentPlayerIds, "present")}
        />
      </Row>
      {stillAbsentIds.length > 0 && (
        <Notice
          tone="warning"
          title="Still absent?"
          message={`Marked absent on an earlier day: ${formatList(stillAbsentIds.map(names.getShortName))}`}
          action={{ label: "Back today", onPress: () => changeStatus(stillAbsentIds, "present") }}
        />
      )}
      {hasRefereeOption && (
        <SegmentedControl<AttendanceStatus>
          label="Tap a name to mark it as"
          options={[
            { value: "absent", label: `Absent · ${absentCount}` },
            { value: "refereeOnly", label: `Referee only · ${countStatus("refereeOnly")}` }
          ]}
          value={markedStatus}
          onChange={setMarkedStatus}
        />
      )}
      <NameGrid
        players={players}
        names={names}
        renderChip={({ id }, name) => {
          const status = getAttendanceStatus(attendance, id);
          const nextStatus = status === markedStatus ? "present" : markedStatus;
          return (
            <AttendanceChip
              key={id}
              name={name}
              status={status}
              onPress={() => changeStatus([id], nextStatus)}
            />
          );
        }}
      />
    </Column>
  );
}
