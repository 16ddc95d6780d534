export interface CycleErrorValues {
  cycleNotFound: { cycleId: string };
}
