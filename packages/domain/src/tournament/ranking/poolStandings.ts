import { createInputCache } from "../../common";
import { deriveTournament } from "../derive/deriveTournament";
import { getPool } from "../pools";
import type { Tournament } from "../types";
import { rankPool, type PoolRecord } from "./rankPool";
import { listDemotedEntrantIndexes, moveDemotedLast } from "./rankSeeds";

export interface PoolStanding extends PoolRecord {
  /** Starts at 1. */
  rank: number;
  isWithdrawn: boolean;
  /**
   * True when the player is in the main bracket, or would be if the pools ended now. After a withdrawal or
   * "Keep the bracket", these are not always the first rows.
   */
  isQualified: boolean;
}

const cacheStandings = createInputCache<PoolStanding[]>();

function listQualifiers(tournament: Tournament, records: readonly PoolRecord[]): { entrantIndex: number }[] {
  const { formula, pools, seedOrder } = tournament;
  if (formula.kind === "quick") return [];
  if (seedOrder) return seedOrder.seeds.slice(0, pools.length * formula.qualifiersPerPool);
  return moveDemotedLast(records, listDemotedEntrantIndexes(tournament)).slice(0, formula.qualifiersPerPool);
}

/** The rows of a pool's table, best first. The array keeps its identity while other pools are scored. */
export function getPoolStandings(tournament: Tournament, poolId: string): PoolStanding[] {
  const { formula, seedOrder, withdrawnPlayerIds } = tournament;
  const records = rankPool(tournament, deriveTournament(tournament), getPool(tournament, poolId));
  return cacheStandings([records, formula, seedOrder, withdrawnPlayerIds], () => {
    const qualifiers = listQualifiers(tournament, records);
    return records.map((record, index) => ({
      rank: index + 1,
      isWithdrawn: withdrawnPlayerIds.includes(record.playerId),
      isQualified: qualifiers.some(({ entrantIndex }) => entrantIndex === record.entrantIndex),
      ...record
    }));
  });
}
