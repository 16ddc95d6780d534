import type { Group } from "@classcourt/domain";

import { createClass } from "./createClass";

export function createDemoGroups(): Group[] {
  return [createClass({ playerCount: 28 })];
}
