import type { SplitCriterion } from "./schema";

export interface DrawErrorValues {
  tooFewPlayers: { playerCount: number; minimumCount: number };
  tooFewPlayersToSplit: { playerCount: number; minimumCount: number };
  splitSideTooSmall: { criterion: SplitCriterion; sideIndex: number; playerCount: number };
}
