import type { Player } from "../roster/schema";

export type AttendanceStatus = "present" | "absent" | "refereeOnly";

/** The two lists are disjoint. A player in neither is present and plays. */
export interface Attendance {
  absentPlayerIds: readonly string[];
  refereeOnlyIds: readonly string[];
}

export function getAttendanceStatus(attendance: Attendance, playerId: string): AttendanceStatus {
  if (attendance.absentPlayerIds.includes(playerId)) return "absent";
  return attendance.refereeOnlyIds.includes(playerId) ? "refereeOnly" : "present";
}

export function setAttendanceStatus(
  attendance: Attendance,
  playerIds: readonly string[],
  status: AttendanceStatus
): Attendance {
  const updateList = (ids: readonly string[], listStatus: AttendanceStatus): string[] => [
    ...ids.filter((id) => !playerIds.includes(id)),
    ...(status === listStatus ? playerIds : [])
  ];
  return {
    absentPlayerIds: updateList(attendance.absentPlayerIds, "absent"),
    refereeOnlyIds: updateList(attendance.refereeOnlyIds, "refereeOnly")
  };
}

/** Applies the absent flags that differ between `previousPlayers` and `players`, and keeps every other status. */
export function mergeAbsenceChanges(
  attendance: Attendance,
  previousPlayers: readonly Player[],
  players: readonly Player[]
): Attendance {
  const previousAbsentIds = new Set(previousPlayers.filter(({ absent }) => absent).map(({ id }) => id));
  return players
    .filter(
      ({ id, absent }) =>
        absent !== previousAbsentIds.has(id) && absent !== attendance.absentPlayerIds.includes(id)
    )
    .reduce(
      (merged, { id, absent }) => setAttendanceStatus(merged, [id], absent ? "absent" : "present"),
      attendance
    );
}
