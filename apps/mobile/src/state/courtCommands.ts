import {
  applyCourtSettings,
  deferMatch,
  getTournament,
  handOverCourts,
  listCourtCalls,
  listLinkedTournaments,
  moveMatchToCourt,
  putTournament,
  type Booking,
  type CourtSettings,
  type Group,
  type Tournament
} from "@classcourt/domain";

import type { App } from "./createApp";
import type { TournamentReference } from "./tournamentCommands";

/** Resolves to the matches that `reduce` put on a court, on either side of a pair. */
async function updateCourts(
  app: App,
  { id, groupId }: TournamentReference,
  reduce: (group: Group, tournament: Tournament) => Group
): Promise<Booking[]> {
  let previousSides: Tournament[] = [];
  const savedGroup = await app.updateGroup(groupId, (group) => {
    const tournament = getTournament(group, id);
    previousSides = listLinkedTournaments(group, tournament);
    return reduce(group, tournament);
  });
  return previousSides.flatMap((side) => listCourtCalls(side, getTournament(savedGroup, side.id)));
}

export function moveMatch(
  app: App,
  reference: TournamentReference,
  matchId: string,
  court: number
): Promise<Booking[]> {
  return updateCourts(app, reference, (group, tournament) =>
    putTournament(group, moveMatchToCourt(tournament, matchId, court))
  );
}

export function requeueMatch(app: App, reference: TournamentReference, matchId: string): Promise<Booking[]> {
  return updateCourts(app, reference, (group, tournament) =>
    putTournament(group, deferMatch(tournament, matchId))
  );
}

export function saveCourtSettings(
  app: App,
  reference: TournamentReference,
  settings: CourtSettings
): Promise<Booking[]> {
  return updateCourts(app, reference, (group) => applyCourtSettings(group, reference.id, settings));
}

export function acceptCourtHandover(app: App, reference: TournamentReference): Promise<Booking[]> {
  return updateCourts(app, reference, (group) => handOverCourts(group, reference.id));
}
