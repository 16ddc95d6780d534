export interface RosterErrorValues {
  tooManyPlayers: { playerCount: number };
  playerNotFound: { playerId: string };
}
