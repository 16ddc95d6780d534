export interface CycleErrorValues {
  cycleNotFound: { cycleId: string };
  sessionNotFinished: { tournamentId: string };
  sessionAlreadyInCycle: { tournamentId: string; cycleName: string };
  positionOutOfRange: { position: number };
}
