import {
  getTournament,
  putTournament,
  removeTournaments,
  titleSchema,
  type Group,
  type Tournament
} from "@classcourt/domain";

import type { App } from "./createApp";

/** A `Tournament` or a `TournamentEntry` serves as its own reference. */
export type TournamentReference = Pick<Tournament, "id" | "groupId">;

/** `App.updateGroup` for one tournament. Resolves to the saved tournament. */
export async function updateTournament(
  app: App,
  { id, groupId }: TournamentReference,
  reduce: (tournament: Tournament, group: Group) => Tournament,
  coalesceKey?: string
): Promise<Tournament> {
  const savedGroup = await app.updateGroup(
    groupId,
    (group) => {
      const tournament = getTournament(group, id);
      const nextTournament = reduce(tournament, group);
      return nextTournament === tournament ? group : putTournament(group, nextTournament);
    },
    coalesceKey
  );
  return getTournament(savedGroup, id);
}

export async function renameTournament(
  app: App,
  reference: TournamentReference,
  name: string
): Promise<void> {
  await updateTournament(app, reference, (tournament) => ({ ...tournament, name: titleSchema.parse(name) }));
}

export async function deleteTournaments(
  app: App,
  groupId: string,
  tournamentIds: readonly string[]
): Promise<void> {
  await app.updateGroup(groupId, (group) => removeTournaments(group, tournamentIds));
}
