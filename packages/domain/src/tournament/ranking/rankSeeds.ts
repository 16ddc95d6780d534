import type { ResolvedPlan } from "../derive/resolvePlan";
import { getEntrantIndex } from "../entrants";
import type { Seed, Tournament } from "../types";
import { compareSeeding, getMeanPoolPoints, getTotalPoolPoints, rankPool, type PoolRecord } from "./rankPool";

/** The entrants whom the final phase seeds as last of their pool, or would if it were generated now. */
export function listDemotedEntrantIndexes(tournament: Tournament): number[] {
  return (
    tournament.seedOrder?.demotedEntrantIndexes ??
    tournament.withdrawnPlayerIds.map((playerId) => getEntrantIndex(tournament, playerId))
  );
}

export function moveDemotedLast(
  records: readonly PoolRecord[],
  demotedIndexes: readonly number[]
): PoolRecord[] {
  return [
    ...records.filter(({ entrantIndex }) => !demotedIndexes.includes(entrantIndex)),
    ...records.filter(({ entrantIndex }) => demotedIndexes.includes(entrantIndex))
  ];
}

/** Every entrant by rank in the pool, then by results per match, so that pools of unequal size compare. */
export function rankSeeds(
  tournament: Tournament,
  resolvedPlan: ResolvedPlan,
  demotedIndexes: readonly number[],
  getPoints = getTotalPoolPoints
): Seed[] {
  return tournament.pools
    .flatMap((pool) =>
      moveDemotedLast(rankPool(tournament, resolvedPlan, pool, getPoints), demotedIndexes).map(
        (record, index) => ({
          record,
          poolRank: index + 1,
          meanDifference: (record.pointsFor - record.pointsAgainst) / Math.max(1, record.matchCount),
          meanPointsFor: record.pointsFor / Math.max(1, record.matchCount)
        })
      )
    )
    .sort(
      (first, second) =>
        first.poolRank - second.poolRank ||
        getMeanPoolPoints(second.record) - getMeanPoolPoints(first.record) ||
        second.meanDifference - first.meanDifference ||
        second.meanPointsFor - first.meanPointsFor ||
        compareSeeding(tournament.entrants, first.record, second.record)
    )
    .map(({ record, poolRank }) => ({ entrantIndex: record.entrantIndex, poolRank }));
}
