import { getCalendarDate } from "../common";
import type { Group } from "../group/schema";
import { listRosterPlayers } from "./names";
import { getRosterPlayer, mapRosterPlayers } from "./players";
import type { Player } from "./schema";

function applyAbsence(player: Player, isAbsent: boolean, timestamp: string): Player {
  if (isAbsent) return { ...player, absent: true, absentAt: timestamp };
  if (!player.absent) return player;
  const { absentAt, ...presentPlayer } = player;
  return { ...presentPlayer, absent: false };
}

/** Confirms the absence of `absentPlayerIds` at `timestamp`, and marks every other player present. */
export function setAttendance(group: Group, absentPlayerIds: Iterable<string>, timestamp: string): Group {
  const absentIdSet = new Set(absentPlayerIds);
  return mapRosterPlayers(group, (player) => applyAbsence(player, absentIdSet.has(player.id), timestamp));
}

/** Changes one player's flag. An absence that is already recorded keeps its timestamp. */
export function setPlayerAbsence(
  group: Group,
  playerId: string,
  isAbsent: boolean,
  timestamp: string
): Group {
  if (getRosterPlayer(group, playerId).absent === isAbsent) return group;
  return mapRosterPlayers(group, (player) =>
    player.id === playerId ? applyAbsence(player, isAbsent, timestamp) : player
  );
}

/** The players whose absence was last confirmed before the local day of `timestamp`, in roster order. */
export function listEarlierAbsences(group: Group, timestamp: string): Player[] {
  const calendarDate = getCalendarDate(timestamp);
  return listRosterPlayers(group.players).filter(
    ({ absent, absentAt }) => absent && (absentAt === undefined || getCalendarDate(absentAt) < calendarDate)
  );
}
