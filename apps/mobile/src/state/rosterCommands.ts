import {
  addPlayers,
  deletePlayer,
  getRosterPlayer,
  setPlayerAbsence,
  updatePlayer,
  type Group,
  type NewPlayer,
  type Player,
  type PlayerEdit,
  type PlayerInput
} from "@classcourt/domain";

import type { App } from "./createApp";
import { getTimestamp } from "./getTimestamp";

type PlayerReference = Pick<Player, "id" | "groupId">;

export function assignPlayerIds(app: App, players: readonly PlayerInput[]): NewPlayer[] {
  return players.map((player) => ({ ...player, id: app.services.ids.createId() }));
}

export function saveNewPlayers(app: App, groupId: string, players: readonly PlayerInput[]): Promise<Group> {
  return app.updateGroup(groupId, (group) => addPlayers(group, assignPlayerIds(app, players)));
}

/** `getChanges` reads the player as the previous write left them, so that quick taps all count. */
export function editPlayer(
  app: App,
  { id, groupId }: PlayerReference,
  getChanges: (player: Player) => Partial<PlayerEdit>
): Promise<Group> {
  return app.updateGroup(groupId, (group) => {
    const player = getRosterPlayer(group, id);
    const { absent = player.absent, ...changes } = getChanges(player);
    return setPlayerAbsence(updatePlayer(group, id, changes), id, absent, getTimestamp(app));
  });
}

export function savePlayerDeletion(app: App, { id, groupId }: PlayerReference): Promise<Group> {
  return app.updateGroup(groupId, (group) => deletePlayer(group, id));
}
