export interface LadderErrorValues {
  challengeOutOfRange: { challengerRank: number; defenderRank: number };
}
