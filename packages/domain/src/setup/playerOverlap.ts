import type { Group } from "../group/schema";
import { loadTournament } from "../group/tournaments";
import { listRosterPlayers } from "../roster/names";
import { isEntrant, type Tournament } from "../tournament";
import type { SetupSide } from "./resolveSetup";

export interface PlayerOverlap {
  tournamentNames: string[];
  playerIds: string[];
}

function isActiveEntrant(tournament: Tournament, playerId: string): boolean {
  return isEntrant(tournament, playerId) && !tournament.withdrawnPlayerIds.includes(playerId);
}

/** The players of `sides` who still play in other running tournaments of `group`, if there are any. */
export function findPlayerOverlap(group: Group, sides: readonly SetupSide[]): PlayerOverlap | undefined {
  const setupIdSet = new Set(sides.flatMap(({ players }) => players.map(({ id }) => id)));
  const setupPlayerIds = listRosterPlayers(group.players)
    .map(({ id }) => id)
    .filter((id) => setupIdSet.has(id));
  const tournaments = group.tournamentEntries
    .filter(({ id, status }) => status !== "done" && !sides.some(({ tournamentId }) => tournamentId === id))
    .map(loadTournament)
    .filter((tournament) => setupPlayerIds.some((id) => isActiveEntrant(tournament, id)));
  if (tournaments.length === 0) return undefined;
  return {
    tournamentNames: tournaments.map(({ name }) => name),
    playerIds: setupPlayerIds.filter((id) =>
      tournaments.some((tournament) => isActiveEntrant(tournament, id))
    )
  };
}
