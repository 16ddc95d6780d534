export interface TournamentErrorValues {
  inputInvalid: { field: string };
  matchNotFound: { matchId: string };
  matchNotReady: { matchId: string };
  matchNotPlayed: { matchId: string };
  absenceForfeitLocked: { matchId: string; playerId: string };
  poolNotFound: { poolId: string };
  poolNotSmallest: { poolId: string };
  poolsInvalid: { poolSizes: number[]; playerCount: number };
  entrantNotFound: { playerId: string };
  entrantDuplicated: { playerId: string };
  entrantDeleted: { playerId: string };
  knockoutStarted: { matchId: string };
  noPlayedMatch: { tournamentId: string };
  tournamentFinished: { tournamentId: string };
  tournamentCorrupt: { tournamentId: string };
  undoConflict: { matchId: string };
}
