import type { Tournament } from "@classcourt/domain";

function appendQuery(path: string, parameters: Record<string, string | undefined>): string {
  const pairs = Object.entries(parameters).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`]
  );
  return pairs.length > 0 ? `${path}?${pairs.join("&")}` : path;
}

/** The URL of every route under app/. */
export const paths = {
  home: "/",
  settings: "/settings",
  backups: "/backups",
  newGroup: "/groups/new",
  toGroup: (groupId: string): string => `/groups/${groupId}`,
  toPlayerEditor: (groupId: string, playerId: string): string => `/groups/${groupId}/players/${playerId}`,
  toGroupStats: (groupId: string): string => `/groups/${groupId}/stats`,
  toPlayerStats: (
    groupId: string,
    playerId: string,
    scope: { cycleId?: string; tournamentId?: string } = {}
  ): string => appendQuery(`/groups/${groupId}/stats/${playerId}`, scope),
  toQuickSetup: (groupId?: string): string => appendQuery("/setup/quick", { groupId }),
  toFullSetup: (groupId?: string): string => appendQuery("/setup/full", { groupId }),
  toBoard: (tournamentId: string): string => `/tournaments/${tournamentId}`,
  toRanking: (tournamentId: string): string => `/tournaments/${tournamentId}/ranking`,
  /** The ranking of a finished tournament, or the board of a running one. */
  toTournament: ({ id, status }: Pick<Tournament, "id" | "status">): string =>
    status === "done" ? paths.toRanking(id) : paths.toBoard(id),
  toGymDisplay: (tournamentId: string): string => `/tournaments/${tournamentId}/display`,
  toChallenges: (groupId?: string): string => appendQuery("/challenges", { groupId }),
  toCycles: (groupId?: string): string => appendQuery("/cycles", { groupId }),
  toCycle: (cycleId: string): string => `/cycles/${cycleId}`,
  toPasteList: (groupId?: string): string => appendQuery("/paste-list", { groupId }),
  toImportExport: (groupId?: string): string => appendQuery("/import-export", { groupId })
};
