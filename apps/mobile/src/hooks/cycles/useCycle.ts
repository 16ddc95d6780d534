import { findCycle, type Cycle, type Group } from "@classcourt/domain";

import { useAppState } from "../../providers/AppProvider";

export interface CycleContext {
  group: Group;
  cycle: Cycle;
}

/** Undefined when no group has `cycleId`. */
export function useCycle(cycleId: string): CycleContext | undefined {
  const group = useAppState((state) => state.groups.find((candidate) => findCycle(candidate, cycleId)));
  const cycle = group && findCycle(group, cycleId);
  return cycle && { group, cycle };
}
