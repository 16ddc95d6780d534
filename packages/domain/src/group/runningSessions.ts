import { memoizeByIdentity, sortByKeys } from "../common";
import type { Tournament } from "../tournament/types";
import type { Group } from "./schema";
import { listLinkedTournaments, loadTournament } from "./tournaments";

/** A running tournament, or a linked pair with at least one side running. */
export interface RunningSession {
  /** The id of the first side that is running. */
  id: string;
  group: Group;
  tournaments: Tournament[];
}

const listGroupSessions = memoizeByIdentity((group: Group): RunningSession[] => {
  const sessions: RunningSession[] = [];
  for (const entry of group.tournamentEntries) {
    if (entry.status === "done" || sessions.some(({ id }) => id === entry.linkedTournamentId)) continue;
    sessions.push({ id: entry.id, group, tournaments: listLinkedTournaments(group, loadTournament(entry)) });
  }
  return sessions;
});

/** Newest first. */
export function listRunningSessions(groups: readonly Group[]): RunningSession[] {
  return sortByKeys(groups.flatMap(listGroupSessions), ({ tournaments }) => [
    -Date.parse(tournaments[0].createdAt)
  ]);
}
