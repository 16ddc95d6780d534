import * as v from "valibot";

import { DomainError } from "../common";
import type { Group } from "../group/schema";
import { getTournament, listSides } from "../group/tournaments";
import { atpScaleSchema, cycleInputSchema, DEFAULT_ATP_SCALE, type Cycle, type CycleInput } from "./schema";
import type { PairScale } from "./sessions";

export function findCycle(group: Group, cycleId: string | undefined): Cycle | undefined {
  return group.cycles.find(({ id }) => id === cycleId);
}

function getCycle(group: Group, cycleId: string): Cycle {
  const cycle = findCycle(group, cycleId);
  if (cycle) return cycle;
  throw new DomainError("cycleNotFound", { cycleId }, `group ${group.id} has no cycleId ${cycleId}`);
}

/** The cycles that include the tournament, in order of creation. */
export function listTournamentCycles(group: Group, tournamentId: string): Cycle[] {
  return group.cycles.filter(({ tournamentIds }) => tournamentIds.includes(tournamentId));
}

function patchCycle(group: Group, cycleId: string, changes: Partial<Cycle>): Group {
  const cycle = getCycle(group, cycleId);
  return {
    ...group,
    cycles: group.cycles.map((other) => (other === cycle ? { ...cycle, ...changes } : other))
  };
}

function listLinkedIds(group: Group, tournamentId: string): string[] {
  return listSides(group, tournamentId).map(({ id }) => id);
}

/** The cycle keeps its own copy of `atpScale`. */
export function addCycle(
  group: Group,
  cycleId: string,
  input: CycleInput,
  atpScale: readonly number[] = DEFAULT_ATP_SCALE
): Group {
  const cycle = {
    id: cycleId,
    groupId: group.id,
    ...v.parse(cycleInputSchema, input),
    tournamentIds: [],
    atpScale: v.parse(atpScaleSchema, atpScale)
  };
  return { ...group, cycles: [...group.cycles, cycle] };
}

/** An `input` without `endDate` clears it. */
export function updateCycle(group: Group, cycleId: string, input: CycleInput): Group {
  return patchCycle(group, cycleId, { endDate: undefined, ...v.parse(cycleInputSchema, input) });
}

/** The cycle's tournaments stay in the group. */
export function removeCycle(group: Group, cycleId: string): Group {
  const cycle = getCycle(group, cycleId);
  return { ...group, cycles: group.cycles.filter((other) => other !== cycle) };
}

export function setCycleScale(group: Group, cycleId: string, atpScale: readonly number[]): Group {
  return patchCycle(group, cycleId, { atpScale: v.parse(atpScaleSchema, atpScale) });
}

/** `tournamentId` is either side of the pair. */
export function setPairScale(
  group: Group,
  cycleId: string,
  tournamentId: string,
  pairScale: PairScale
): Group {
  const cycle = getCycle(group, cycleId);
  const linkedIds = listLinkedIds(group, tournamentId);
  const separateScaleIds = cycle.tournamentIds.filter((id) =>
    linkedIds.includes(id) ? pairScale === "separate" : cycle.separateScaleIds?.includes(id)
  );
  return patchCycle(group, cycleId, { separateScaleIds });
}

/** Adds a finished tournament and its linked side. A side that is still running earns points once it finishes. */
export function addCycleSession(
  group: Group,
  cycleId: string,
  tournamentId: string,
  pairScale: PairScale = "class"
): Group {
  const { name: cycleName, tournamentIds } = getCycle(group, cycleId);
  const linkedIds = listLinkedIds(group, tournamentId);
  if (linkedIds.every((id) => getTournament(group, id).status !== "done"))
    throw new DomainError("sessionNotFinished", { tournamentId }, `tournament ${tournamentId} is not done`);
  if (linkedIds.some((id) => tournamentIds.includes(id))) {
    throw new DomainError(
      "sessionAlreadyInCycle",
      { tournamentId, cycleName },
      `cycle ${cycleId} already includes tournamentId ${tournamentId}`
    );
  }
  const nextGroup = patchCycle(group, cycleId, { tournamentIds: [...tournamentIds, ...linkedIds] });
  return setPairScale(nextGroup, cycleId, tournamentId, pairScale);
}

/** Removes a tournament and its linked side from the cycle. They stay in the group. */
export function removeCycleSession(group: Group, cycleId: string, tournamentId: string): Group {
  const { tournamentIds, separateScaleIds } = getCycle(group, cycleId);
  const linkedIds = listLinkedIds(group, tournamentId);
  const isKept = (id: string): boolean => !linkedIds.includes(id);
  return patchCycle(group, cycleId, {
    tournamentIds: tournamentIds.filter(isKept),
    separateScaleIds: separateScaleIds?.filter(isKept)
  });
}
