import type { Group } from "../group/schema";
import { listRunningTournaments } from "../group/tournaments";
import { listRosterPlayers } from "../roster/names";
import { isActiveEntrant } from "../tournament/entrants";
import type { SetupSide } from "./resolveSetup";

interface PlayerOverlap {
  tournamentNames: string[];
  playerIds: string[];
}

/** The players of `sides` who still play in other running tournaments of `group`, if there are any. */
export function findPlayerOverlap(group: Group, sides: readonly SetupSide[]): PlayerOverlap | undefined {
  const setupIdSet = new Set(sides.flatMap(({ players }) => players.map(({ id }) => id)));
  const setupPlayerIds = listRosterPlayers(group.players)
    .map(({ id }) => id)
    .filter((id) => setupIdSet.has(id));
  const tournaments = listRunningTournaments(group)
    .filter(({ id }) => !sides.some(({ tournamentId }) => tournamentId === id))
    .filter((tournament) => setupPlayerIds.some((id) => isActiveEntrant(tournament, id)));
  if (tournaments.length === 0) return undefined;
  return {
    tournamentNames: tournaments.map(({ name }) => name),
    playerIds: setupPlayerIds.filter((id) =>
      tournaments.some((tournament) => isActiveEntrant(tournament, id))
    )
  };
}
