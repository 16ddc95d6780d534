import { sortByKeys } from "../common";
import type { Group } from "../group/schema";
import { listLinkedTournaments, loadTournament } from "../group/tournaments";
import type { RankingEntry, Tournament } from "../tournament/types";
import type { Cycle } from "./schema";

/** For a pair split by level. "class": the lower side's positions continue after the upper side's. */
export type PairScale = "class" | "separate";

/** One lesson: a tournament, or both sides of a pair in `sideIndex` order. */
export interface Session {
  /** The id of the first tournament. */
  id: string;
  name: string;
  /** ISO timestamp. */
  date: string;
  tournaments: Tournament[];
}

/** The position that earns ATP points and a grade. `playerCount` is the N of the grade formula. */
export interface SessionPosition extends RankingEntry {
  tournamentId: string;
  playerCount: number;
}

export function isSplitByLevel(tournaments: readonly Tournament[]): boolean {
  return tournaments.length === 2 && tournaments[0].split?.criterion === "level";
}

/** The positions that one tournament of a session covers. */
interface PositionRange {
  firstPosition: number;
  lastPosition: number;
  playerCount: number;
}

/** One range per tournament. `tournaments` is the result of `listLinkedTournaments`. */
export function listPositionRanges(
  tournaments: readonly Tournament[],
  pairScale: PairScale
): PositionRange[] {
  const isClassWide = pairScale === "class" && isSplitByLevel(tournaments);
  const [upperCount, lowerCount] = tournaments.map(({ entrants }) => entrants.length);
  return tournaments.map(({ entrants, finalRanking }, sideIndex) => {
    const offset = isClassWide ? sideIndex * upperCount : 0;
    return {
      firstPosition: offset + 1,
      lastPosition: offset + (finalRanking?.at(-1)?.position ?? entrants.length),
      playerCount: isClassWide ? upperCount + lowerCount : entrants.length
    };
  });
}

/** `tournaments` is the result of `listLinkedTournaments`. A side that is still running has no positions. */
export function listSessionPositions(
  tournaments: readonly Tournament[],
  pairScale: PairScale = "class"
): SessionPosition[] {
  return listPositionRanges(tournaments, pairScale).flatMap(({ firstPosition, playerCount }, sideIndex) => {
    const { id: tournamentId, finalRanking = [] } = tournaments[sideIndex];
    return finalRanking.map(({ playerId, position }) => ({
      playerId,
      tournamentId,
      position: firstPosition - 1 + position,
      playerCount
    }));
  });
}

export function getPairScale(cycle: Cycle | undefined, tournamentId: string): PairScale {
  return cycle?.separateScaleIds?.includes(tournamentId) ? "separate" : "class";
}

/** Oldest first. Decodes only the tournaments that `isSelected` accepts, and their linked sides. */
function listSessions(group: Group, isSelected: (tournamentId: string) => boolean): Session[] {
  const sessionsById = new Map<string, Session>();
  for (const entry of group.tournamentEntries.filter(({ id }) => isSelected(id))) {
    const tournaments = listLinkedTournaments(group, loadTournament(entry));
    const { id, createdAt } = tournaments[0];
    const name = tournaments.map((tournament) => tournament.name).join(" + ");
    sessionsById.set(id, { id, name, date: createdAt, tournaments });
  }
  return sortByKeys([...sessionsById.values()], ({ date }) => [Date.parse(date)]);
}

/** Oldest first, whatever the order in which they were added. */
export function listCycleSessions(group: Group, cycle: Cycle): Session[] {
  return listSessions(group, (id) => cycle.tournamentIds.includes(id));
}

/** The length of `listCycleSessions`, from the tournament headers alone. */
export function countCycleSessions({ tournamentEntries }: Group, { tournamentIds }: Cycle): number {
  const entries = tournamentEntries.filter(({ id }) => tournamentIds.includes(id));
  return new Set(entries.map(({ id, linkedTournamentId = id }) => [id, linkedTournamentId].sort()[0])).size;
}

/** False while every tournament of `session` is running, in which case nobody has missed it. */
export function hasRanking({ tournaments }: Session): boolean {
  return tournaments.some(({ status }) => status === "done");
}

/** The sessions that `addCycleSession` accepts, oldest first. */
export function listAddableSessions(group: Group, cycle: Cycle): Session[] {
  return listSessions(group, (id) => !cycle.tournamentIds.includes(id)).filter(hasRanking);
}
