export interface DrawErrorValues {
  tooFewPlayers: { playerCount: number; minimumCount: number };
}
