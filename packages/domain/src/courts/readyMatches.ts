import type { Match } from "../tournament/types";

export type ReadyMatch = Match & { playerAId: string; playerBId: string };

/** A match on a court. */
export interface Booking {
  match: ReadyMatch;
  court: number;
  refereeId?: string;
}

export function isReadyMatch(match: Match | undefined): match is ReadyMatch {
  return match?.status === "ready";
}

export function listMatchPlayerIds({ playerAId, playerBId }: ReadyMatch): string[] {
  return [playerAId, playerBId];
}

export function getBusyPlayerIds(bookings: readonly Booking[]): Set<string> {
  return new Set(bookings.flatMap(({ match }) => listMatchPlayerIds(match)));
}

export function hasAnyPlayer(match: ReadyMatch, playerIds: ReadonlySet<string>): boolean {
  return playerIds.has(match.playerAId) || playerIds.has(match.playerBId);
}

export function countMatchesByPlayer(matches: readonly ReadyMatch[]): Map<string, number> {
  const matchCounts = new Map<string, number>();
  for (const { playerAId, playerBId } of matches) {
    matchCounts.set(playerAId, (matchCounts.get(playerAId) ?? 0) + 1);
    matchCounts.set(playerBId, (matchCounts.get(playerBId) ?? 0) + 1);
  }
  return matchCounts;
}
