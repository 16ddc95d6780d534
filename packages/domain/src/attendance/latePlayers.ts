import { sortByKeys, sumBy } from "../common";
import { removeRefereeOnlyPlayer } from "../courts/removeRefereeOnlyPlayer";
import type { Group } from "../group/schema";
import { getTournament, listSides, putTournament } from "../group/tournaments";
import { setPlayerAbsence } from "../roster/attendance";
import { listRosterPlayers } from "../roster/names";
import { getRosterPlayer } from "../roster/players";
import type { Player } from "../roster/schema";
import { addLatePlayer } from "../tournament/changes/lateArrival";
import { isEntrant } from "../tournament/entrants";
import type { Tournament } from "../tournament/types";

const SIDE_GENDERS = ["F", "M"];

/** The players of `group` who are in neither `tournamentId` nor its linked side. */
export function listNonEntrants(group: Group, tournamentId: string): Player[] {
  const sides = listSides(group, tournamentId);
  return listRosterPlayers(group.players).filter(({ id }) => !sides.some((side) => isEntrant(side, id)));
}

function getSideDistance({ split, entrants }: Tournament, { gender, level }: Player): number {
  if (split?.criterion === "gender") return Number(gender !== SIDE_GENDERS[split.sideIndex]);
  return Math.abs(level - sumBy(entrants, (entrant) => entrant.level) / entrants.length);
}

/** The side of the player's gender, or of the nearest mean level. On a tie, the smaller side. */
export function suggestLateArrivalSide(sides: readonly Tournament[], player: Player): Tournament {
  return sortByKeys(sides, (side) => [getSideDistance(side, player), side.entrants.length])[0];
}

export interface LateArrival {
  tournamentId: string;
  playerId: string;
  /** Defaults to the first smallest pool. */
  poolId?: string;
}

/** `addLatePlayer` on a group: the player also becomes present, and stops being referee only. */
export function admitLatePlayer(
  group: Group,
  { tournamentId, playerId, poolId }: LateArrival,
  timestamp: string
): Group {
  const sides = listSides(group, tournamentId);
  // A player of either side is refused as a duplicate entrant of that side.
  const tournament = sides.find((side) => isEntrant(side, playerId)) ?? getTournament(group, tournamentId);
  const joinedTournament = addLatePlayer(tournament, getRosterPlayer(group, playerId), poolId).tournament;
  return sides
    .map((side) => removeRefereeOnlyPlayer(side === tournament ? joinedTournament : side, playerId))
    .reduce(putTournament, setPlayerAbsence(group, playerId, false, timestamp));
}
