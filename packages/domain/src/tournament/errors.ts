export interface TournamentErrorValues {
  matchNotFound: { matchId: string };
}
