import {
  addCycle,
  addCycleSession,
  removeCycle,
  removeCycleSession,
  setCycleScale,
  setPairScale,
  setPlayerLevels,
  updateCycle,
  type Cycle,
  type CycleInput,
  type Group,
  type Level,
  type PairScale
} from "@classcourt/domain";

import type { App } from "./createApp";

/** A session, named by either of its tournaments. `pairScale` applies to a pair split by level only. */
interface SessionChoice {
  tournamentId: string;
  pairScale: PairScale;
}

function addSessions(group: Group, cycleId: string, choices: readonly SessionChoice[]): Group {
  return choices.reduce(
    (nextGroup, { tournamentId, pairScale }) => addCycleSession(nextGroup, cycleId, tournamentId, pairScale),
    group
  );
}

/** Creates a cycle on the Settings scale, with its first sessions, in one write. Resolves to its id. */
export async function createCycle(
  app: App,
  groupId: string,
  input: CycleInput,
  choices: readonly SessionChoice[] = []
): Promise<string> {
  const cycleId = app.services.ids.createId();
  await app.updateGroup(groupId, (group) =>
    addSessions(addCycle(group, cycleId, input, app.state.getState().settings.atpScale), cycleId, choices)
  );
  return cycleId;
}

export async function editCycle(app: App, { id, groupId }: Cycle, input: CycleInput): Promise<void> {
  await app.updateGroup(groupId, (group) => updateCycle(group, id, input));
}

export async function deleteCycle(app: App, { id, groupId }: Cycle): Promise<void> {
  await app.updateGroup(groupId, (group) => removeCycle(group, id));
}

export async function addSessionsToCycle(
  app: App,
  { id, groupId }: Cycle,
  choices: readonly SessionChoice[]
): Promise<void> {
  await app.updateGroup(groupId, (group) => addSessions(group, id, choices));
}

export async function removeSessionFromCycle(
  app: App,
  { id, groupId }: Cycle,
  tournamentId: string
): Promise<void> {
  await app.updateGroup(groupId, (group) => removeCycleSession(group, id, tournamentId));
}

export async function changePairScale(
  app: App,
  { id, groupId }: Cycle,
  { tournamentId, pairScale }: SessionChoice
): Promise<void> {
  await app.updateGroup(groupId, (group) => setPairScale(group, id, tournamentId, pairScale));
}

export async function changeCycleScale(
  app: App,
  { id, groupId }: Cycle,
  atpScale: readonly number[]
): Promise<void> {
  await app.updateGroup(groupId, (group) => setCycleScale(group, id, atpScale));
}

export async function updateLevels(
  app: App,
  groupId: string,
  levelsByPlayerId: Readonly<Record<string, Level>>
): Promise<void> {
  await app.updateGroup(groupId, (group) => setPlayerLevels(group, levelsByPlayerId));
}
