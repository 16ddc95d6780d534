import type { Tournament } from "./types";

/** The fields that lists show without decoding the tournament. */
export type TournamentHeader = Pick<
  Tournament,
  "id" | "groupId" | "name" | "createdAt" | "status" | "linkedTournamentId"
>;

/** Serializes every field outside `TournamentHeader`. */
export function encodeTournamentBody(tournament: Tournament): string {
  const { id, groupId, name, createdAt, status, linkedTournamentId, ...body } = tournament;
  return JSON.stringify(body);
}

export function decodeTournament(header: TournamentHeader, body: string): Tournament {
  return { ...(JSON.parse(body) as Tournament), ...header };
}
