import { getCalendarDate } from "../common";
import { listRefereeOnlyIds, setRefereeOnlyPlayers } from "../courts/refereeOnly";
import type { Group } from "../group/schema";
import { listLinkedTournaments, listSides, putTournament } from "../group/tournaments";
import { listEarlierAbsences, setAttendance } from "../roster/attendance";
import { listRosterPlayers } from "../roster/names";
import type { Player } from "../roster/schema";
import { getAttendanceStatus, type Attendance } from "../setup/attendanceDraft";
import { addLatePlayer, findLateArrivalError } from "../tournament/changes/lateArrival";
import { returnPlayers, withdrawPlayers } from "../tournament/changes/withdrawals";
import { isEntrant } from "../tournament/entrants";
import type { Tournament } from "../tournament/types";
import { listNonEntrants, suggestLateArrivalSide, type LateArrival } from "./latePlayers";

interface AttendanceChange {
  group: Group;
  withdrawnIds: string[];
  returnedIds: string[];
  arrivals: LateArrival[];
  /** The players who are present and in neither side. */
  nonEntrantIds: string[];
}

/** The sides that attendance changes. A return can reopen `tournamentId`, but never its finished linked side. */
function listEditableSides(group: Group, tournamentId: string): Tournament[] {
  return listSides(group, tournamentId).filter(
    ({ id, status, isFinishedEarly }) => status !== "done" || (id === tournamentId && !isFinishedEarly)
  );
}

/** True when `tournament` is running and its latest attendance is from before the local day of `timestamp`. */
export function isAttendanceDue({ status, attendanceAt, createdAt }: Tournament, timestamp: string): boolean {
  return status !== "done" && getCalendarDate(attendanceAt ?? createdAt) < getCalendarDate(timestamp);
}

/** The players marked absent in `group` since the latest attendance, whom a running side still schedules. */
export function listUnappliedAbsences(group: Group, tournament: Tournament): Player[] {
  const sides = listLinkedTournaments(group, tournament).filter(({ status }) => status !== "done");
  return listRosterPlayers(group.players).filter(({ id, absentAt = "" }) =>
    sides.some(
      (side) =>
        absentAt > (side.attendanceAt ?? side.createdAt) &&
        isEntrant(side, id) &&
        !side.withdrawnPlayerIds.includes(id)
    )
  );
}

/**
 * Records that the attendance of `tournamentId` and of its linked side is right at `timestamp`. A finished
 * linked side has not applied it, so it offers attendance again if it is reopened.
 */
export function confirmAttendance(group: Group, tournamentId: string, timestamp: string): Group {
  return listEditableSides(group, tournamentId)
    .map((side): Tournament => ({ ...side, attendanceAt: timestamp }))
    .reduce(putTournament, group);
}

/** The attendance to preselect. An entrant is absent when withdrawn, or marked absent on the day of `timestamp`. */
export function getLessonAttendance(group: Group, tournamentId: string, timestamp: string): Attendance {
  const sides = listEditableSides(group, tournamentId);
  const refereeOnlyIds = listRefereeOnlyIds(group, tournamentId);
  const earlierAbsences = listEarlierAbsences(group, timestamp);

  function isAbsent(player: Player): boolean {
    if (player.absent && !earlierAbsences.includes(player)) return true;
    if (refereeOnlyIds.includes(player.id)) return false;
    const side = sides.find((candidate) => isEntrant(candidate, player.id));
    return side ? side.withdrawnPlayerIds.includes(player.id) : player.absent;
  }

  const absentPlayerIds = listRosterPlayers(group.players)
    .filter(isAbsent)
    .map(({ id }) => id);
  return { absentPlayerIds, refereeOnlyIds: refereeOnlyIds.filter((id) => !absentPlayerIds.includes(id)) };
}

/** Adds each of `players` to their suggested side, if it is running and still takes late arrivals. */
function addArrivals(
  group: Group,
  tournamentId: string,
  players: readonly Player[]
): Pick<AttendanceChange, "group" | "arrivals"> {
  const arrivals: LateArrival[] = [];
  let nextGroup = group;
  for (const player of players) {
    const side = suggestLateArrivalSide(listSides(nextGroup, tournamentId), player);
    if (side.status === "done" || findLateArrivalError(side)) continue;
    nextGroup = putTournament(nextGroup, addLatePlayer(side, player).tournament);
    arrivals.push({ tournamentId: side.id, playerId: player.id });
  }
  return { group: nextGroup, arrivals };
}

/**
 * Applies `attendance` to the absent flags of `group`, to `tournamentId` and to its linked side. Entrants who
 * do not play are withdrawn, the others return, and a non-entrant who becomes present is a late arrival.
 */
export function changeAttendance(
  group: Group,
  tournamentId: string,
  attendance: Attendance,
  timestamp: string
): AttendanceChange {
  const previousAttendance = getLessonAttendance(group, tournamentId, timestamp);
  const isPlaying = (playerId: string): boolean => getAttendanceStatus(attendance, playerId) === "present";
  const arrivingPlayers = listNonEntrants(group, tournamentId).filter(
    ({ id }) => isPlaying(id) && getAttendanceStatus(previousAttendance, id) !== "present"
  );
  // Arrivals come first, because a withdrawal can end the pools.
  const { group: joinedGroup, arrivals } = addArrivals(group, tournamentId, arrivingPlayers);
  const rosterIds = listRosterPlayers(group.players).map(({ id }) => id);

  const sideChanges = listEditableSides(joinedGroup, tournamentId).map((side) => {
    const changedIds = rosterIds.filter(
      (id) => isEntrant(side, id) && isPlaying(id) === side.withdrawnPlayerIds.includes(id)
    );
    const returnedIds = changedIds.filter(isPlaying);
    const withdrawnIds = changedIds.filter((id) => !isPlaying(id));
    const { tournament } = withdrawPlayers(returnPlayers(side, returnedIds).tournament, withdrawnIds);
    return { tournament, returnedIds, withdrawnIds };
  });

  let nextGroup = sideChanges.map(({ tournament }) => tournament).reduce(putTournament, joinedGroup);
  nextGroup = setRefereeOnlyPlayers(nextGroup, tournamentId, attendance.refereeOnlyIds);
  nextGroup = setAttendance(nextGroup, attendance.absentPlayerIds, timestamp);
  return {
    group: confirmAttendance(nextGroup, tournamentId, timestamp),
    withdrawnIds: sideChanges.flatMap(({ withdrawnIds }) => withdrawnIds),
    returnedIds: sideChanges.flatMap(({ returnedIds }) => returnedIds),
    arrivals,
    nonEntrantIds: listNonEntrants(nextGroup, tournamentId)
      .map(({ id }) => id)
      .filter(isPlaying)
  };
}
