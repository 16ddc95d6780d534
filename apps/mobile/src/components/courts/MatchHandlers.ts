export interface MatchHandlers {
  /** Opens the score entry. */
  onOpenMatch(tournamentId: string, matchId: string): void;
  onMoveMatch(tournamentId: string, matchId: string): void;
}
