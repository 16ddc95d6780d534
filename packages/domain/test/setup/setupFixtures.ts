import { createSetupDraft, generateTournaments, resolveSetup } from "../../src";
import { CREATED_AT } from "../support/players";

let sequenceNumber = 0;

export function createDraft(group, changes = {}, defaultPointsToWin = 11) {
  const environment = {
    defaultPointsToWin,
    createId: () => `t${++sequenceNumber}`,
    createRandomSeed: () => ++sequenceNumber
  };
  return { ...createSetupDraft(group, changes.kind ?? "full", environment), ...changes };
}

export const resolveSides = (group, draft) => resolveSetup(group, draft, CREATED_AT).sides;
export const applyDraft = (group, draft) => generateTournaments(group, draft, CREATED_AT, 11);
