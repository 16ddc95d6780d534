import {
  admitLatePlayer,
  applyLiveScores,
  changeAttendance,
  confirmAttendance,
  finalizeTournament,
  getTournament,
  putTournament,
  removeTournaments,
  reopenTournament,
  titleSchema,
  type Attendance,
  type FinishOptions,
  type LateArrival,
  type Tournament
} from "@classcourt/domain";
import * as v from "valibot";

import type { App } from "./createApp";
import { getTimestamp } from "./getTimestamp";

/** A `Tournament` or a `TournamentEntry` serves as its own reference. */
export type TournamentReference = Pick<Tournament, "id" | "groupId">;

/** `App.updateGroup` for one tournament. Resolves to the saved tournament. */
export async function updateTournament(
  app: App,
  { id, groupId }: TournamentReference,
  reduce: (tournament: Tournament) => Tournament,
  coalesceKey?: string
): Promise<Tournament> {
  const savedGroup = await app.updateGroup(
    groupId,
    (group) => {
      const tournament = getTournament(group, id);
      const nextTournament = reduce(tournament);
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
  await updateTournament(app, reference, (tournament) => ({
    ...tournament,
    name: v.parse(titleSchema, name)
  }));
}

export async function deleteTournaments(
  app: App,
  groupId: string,
  tournamentIds: readonly string[]
): Promise<void> {
  await app.updateGroup(groupId, (group) => removeTournaments(group, tournamentIds));
}

/** "Finish now". `liveScores` replace the stored ones of their matches first. */
export async function finishTournament(
  app: App,
  reference: TournamentReference,
  liveScores: Tournament["liveScores"],
  options: FinishOptions
): Promise<void> {
  await updateTournament(
    app,
    reference,
    (tournament) => finalizeTournament(applyLiveScores(tournament, liveScores), options).tournament
  );
}

export async function resumeTournament(app: App, reference: TournamentReference): Promise<void> {
  await updateTournament(app, reference, (tournament) => reopenTournament(tournament).tournament);
}

export async function saveLateArrival(app: App, groupId: string, arrival: LateArrival): Promise<void> {
  await app.updateGroup(groupId, (group) => admitLatePlayer(group, arrival, getTimestamp(app)));
}

export async function saveAttendance(
  app: App,
  { id, groupId }: TournamentReference,
  attendance: Attendance
): Promise<void> {
  await app.updateGroup(groupId, (group) => changeAttendance(group, id, attendance, getTimestamp(app)).group);
}

/** Declines today's offer to take attendance again. */
export async function skipAttendance(app: App, { id, groupId }: TournamentReference): Promise<void> {
  await app.updateGroup(groupId, (group) => confirmAttendance(group, id, getTimestamp(app)));
}
