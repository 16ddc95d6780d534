import {
  addPlayers,
  createGroup,
  groupInputSchema,
  type Group,
  type GroupInput,
  type PlayerInput
} from "@classcourt/domain";
import * as v from "valibot";

import type { App } from "./createApp";
import { getTimestamp } from "./getTimestamp";
import { assignPlayerIds } from "./rosterCommands";

/** Creates the group and its players in one write. */
export async function saveNewGroup(
  app: App,
  input: GroupInput,
  players: readonly PlayerInput[] = []
): Promise<Group> {
  const { ids } = app.services;
  const group = addPlayers(
    createGroup(ids.createId(), getTimestamp(app), input),
    assignPlayerIds(app, players)
  );
  await app.addGroup(group);
  return group;
}

export function saveGroupDetails(app: App, groupId: string, input: GroupInput): Promise<Group> {
  return app.updateGroup(groupId, (group) => ({ ...group, ...v.parse(groupInputSchema, input) }));
}
