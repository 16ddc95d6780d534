import { memoizeByIdentity, sumBy } from "../common";
import type { Tournament } from "../tournament/types";
import { sumMatches, type MatchTotals } from "./matchTotals";
import { indexTournamentMatches, type PlayerMatch } from "./playerMatches";

export interface PlayerSummary extends MatchTotals {
  /** The best position in a tournament's own final ranking. Undefined without a finished tournament. */
  bestPosition?: number;
  refereeDutyCount: number;
}

const indexPositions = memoizeByIdentity(
  ({ finalRanking = [] }: Tournament) =>
    new Map(finalRanking.map(({ playerId, position }) => [playerId, position]))
);

export function findPosition(tournament: Tournament, playerId: string): number | undefined {
  return indexPositions(tournament).get(playerId);
}

export function listTournamentMatches(tournament: Tournament, playerId: string): readonly PlayerMatch[] {
  return indexTournamentMatches(tournament).get(playerId) ?? [];
}

export function countRefereeDuties(tournaments: readonly Tournament[], playerId: string): number {
  return sumBy(tournaments, ({ courtPlan }) => courtPlan.dutyCounts?.[playerId] ?? 0);
}

export function summarizePlayer(
  playerId: string,
  tournaments: readonly Tournament[],
  challengeMatches: readonly PlayerMatch[] = []
): PlayerSummary {
  const matchLists = tournaments.map((tournament) => listTournamentMatches(tournament, playerId));
  const positions = tournaments.flatMap((tournament) => findPosition(tournament, playerId) ?? []);
  return {
    ...sumMatches(challengeMatches.concat(...matchLists)),
    bestPosition: positions.length > 0 ? Math.min(...positions) : undefined,
    refereeDutyCount: countRefereeDuties(tournaments, playerId)
  };
}
