import {
  getPlayerNames,
  getTournament,
  type Group,
  type PlayerNames,
  type Tournament
} from "@classcourt/domain";

import { useAppState } from "../../providers/AppProvider";

export interface TournamentContext {
  group: Group;
  tournament: Tournament;
  names: PlayerNames;
}

export interface TournamentSheetProps extends TournamentContext {
  onClose(): void;
}

/** Undefined when no group has `tournamentId`. */
export function useTournament(tournamentId: string): TournamentContext | undefined {
  const group = useAppState((state) =>
    state.groups.find(({ tournamentEntries }) => tournamentEntries.some(({ id }) => id === tournamentId))
  );
  return (
    group && { group, tournament: getTournament(group, tournamentId), names: getPlayerNames(group.players) }
  );
}
