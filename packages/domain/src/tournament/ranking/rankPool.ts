import { createInputCache } from "../../common";
import type { MatchResult, Side } from "../../score";
import type { ResolvedPlan } from "../derive/resolvePlan";
import { getEntrantIndex } from "../entrants";
import { getWinnerSide } from "../outcomes";
import type { Entrant, Pool, StoredResult, Tournament } from "../types";

export const POOL_POINTS = { win: 3, loss: 1, forfeit: 0 } as const;
/** The mean of a win and a loss. */
const POOL_POINTS_WITHOUT_RESULT = 2;

/** "seeding" stands for the last two criteria: level, then draw order. */
export type Tiebreak = "headToHead" | "pointDifference" | "pointsScored" | "seeding";

export interface PoolRecord {
  playerId: string;
  entrantIndex: number;
  poolPoints: number;
  /** Forfeits included. */
  matchCount: number;
  winCount: number;
  lossCount: number;
  pointsFor: number;
  pointsAgainst: number;
  /** The pool points earned against the players who are tied with this one. */
  headToHeadPoints: number;
  /** On a row that is tied on points: the criterion that fixed its rank. */
  tiebreak?: Tiebreak;
}

type GetValue = (record: PoolRecord) => number;

const TIEBREAKS: [Tiebreak, GetValue][] = [
  ["headToHead", (record) => record.headToHeadPoints],
  ["pointDifference", (record) => record.pointsFor - record.pointsAgainst],
  ["pointsScored", (record) => record.pointsFor]
];

const cacheRecords = createInputCache<PoolRecord[]>();

export const getTotalPoolPoints: GetValue = ({ poolPoints }) => poolPoints;

export const getMeanPoolPoints: GetValue = ({ poolPoints, matchCount }) =>
  matchCount === 0 ? POOL_POINTS_WITHOUT_RESULT : poolPoints / matchCount;

/** Higher level first, then draw order. */
export function compareSeeding(entrants: readonly Entrant[], first: PoolRecord, second: PoolRecord): number {
  return (
    entrants[second.entrantIndex].level - entrants[first.entrantIndex].level ||
    first.entrantIndex - second.entrantIndex
  );
}

function getEarnedPoints(outcome: MatchResult, side: Side): number {
  if (getWinnerSide(outcome) === side) return POOL_POINTS.win;
  return "forfeit" in outcome ? POOL_POINTS.forfeit : POOL_POINTS.loss;
}

function addOutcome(record: PoolRecord, outcome: MatchResult, side: Side): void {
  record.poolPoints += getEarnedPoints(outcome, side);
  record.matchCount++;
  if (getWinnerSide(outcome) === side) record.winCount++;
  else record.lossCount++;
  if ("forfeit" in outcome) return;
  record.pointsFor += side === "A" ? outcome.scoreA : outcome.scoreB;
  record.pointsAgainst += side === "A" ? outcome.scoreB : outcome.scoreA;
}

/** The first criterion after which no other record is tied with `record`. */
function findTiebreak(record: PoolRecord, records: PoolRecord[], getPoints: GetValue): Tiebreak | undefined {
  let tiedRecords = records.filter((other) => getPoints(other) === getPoints(record));
  if (tiedRecords.length === 1) return undefined;
  for (const [tiebreak, getValue] of TIEBREAKS) {
    tiedRecords = tiedRecords.filter((other) => getValue(other) === getValue(record));
    if (tiedRecords.length === 1) return tiebreak;
  }
  return "seeding";
}

function foldResults(
  tournament: Tournament,
  pool: Pool,
  results: StoredResult[],
  getPoints: GetValue
): PoolRecord[] {
  const records = pool.playerIds.map((playerId): PoolRecord => ({
    playerId,
    entrantIndex: getEntrantIndex(tournament, playerId),
    poolPoints: 0,
    matchCount: 0,
    winCount: 0,
    lossCount: 0,
    pointsFor: 0,
    pointsAgainst: 0,
    headToHeadPoints: 0,
    tiebreak: undefined
  }));
  const meetings = results.map(({ entrantIndexA, entrantIndexB, outcome }) => ({
    recordA: records.find(({ entrantIndex }) => entrantIndex === entrantIndexA) as PoolRecord,
    recordB: records.find(({ entrantIndex }) => entrantIndex === entrantIndexB) as PoolRecord,
    outcome
  }));
  for (const { recordA, recordB, outcome } of meetings) {
    addOutcome(recordA, outcome, "A");
    addOutcome(recordB, outcome, "B");
  }
  for (const { recordA, recordB, outcome } of meetings) {
    if (getPoints(recordA) !== getPoints(recordB)) continue;
    recordA.headToHeadPoints += getEarnedPoints(outcome, "A");
    recordB.headToHeadPoints += getEarnedPoints(outcome, "B");
  }
  return records;
}

/** The records of `pool`, best first. They are recomputed only when one of its own results changes. */
export function rankPool(
  tournament: Tournament,
  { plan, states }: ResolvedPlan,
  pool: Pool,
  getPoints = getTotalPoolPoints
): PoolRecord[] {
  const results = plan.poolNodes[pool.index]
    .map(({ index }) => states[index].result)
    .filter((result) => result !== undefined);
  return cacheRecords([pool, tournament.entrants, getPoints, ...results], () => {
    const records = foldResults(tournament, pool, results, getPoints);
    for (const record of records) record.tiebreak = findTiebreak(record, records, getPoints);
    return records.sort(
      (first, second) =>
        getPoints(second) - getPoints(first) ||
        TIEBREAKS.reduce((order, [, getValue]) => order || getValue(second) - getValue(first), 0) ||
        compareSeeding(tournament.entrants, first, second)
    );
  });
}
