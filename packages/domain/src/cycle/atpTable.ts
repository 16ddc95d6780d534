import { memoizeByIdentity, sortByKeys, sumBy } from "../common";
import type { Group } from "../group/schema";
import { listRosterPlayers } from "../roster/names";
import type { Player } from "../roster/schema";
import { isEntrant } from "../tournament/entrants";
import { getAtpPoints, getGrade } from "./points";
import type { Cycle } from "./schema";
import {
  getPairScale,
  hasRanking,
  listCycleSessions,
  listSessionPositions,
  type Session,
  type SessionPosition
} from "./sessions";

/** "mean" ranks by points per session attended, so that an absence costs nothing. */
export type RankingBasis = "total" | "mean";

interface AtpRecord extends SessionPosition {
  cycleId: string;
  points: number;
}

interface AtpTotals {
  player: Player;
  /** By session index. Undefined where the player has no final position. */
  records: (AtpRecord | undefined)[];
  totalPoints: number;
  attendedCount: number;
  meanPoints: number;
  bestPosition: number;
}

export interface AtpRow extends AtpTotals {
  /** Shared by players who are equal on points and on `bestPosition`. */
  rank: number;
  grade: number;
  /** Ranks gained in the latest session. Undefined for a player who had no rank before it. */
  rankChange?: number;
  /** A session in which the player's tournament is still running is neither attended nor missed. */
  missedSessionIndexes: number[];
}

export interface AtpTable {
  /** The sessions that have a final ranking, oldest first. */
  sessions: Session[];
  /** Best first, then by name. Its length is the N of the grade formula. Deleted players have no row. */
  rows: AtpRow[];
  /** The players without a result in the cycle, by name. */
  unrankedPlayers: Player[];
}

function indexRecords(cycle: Cycle, { id, tournaments }: Session): Map<string, AtpRecord> {
  return new Map(
    listSessionPositions(tournaments, getPairScale(cycle, id)).map((entry) => [
      entry.playerId,
      { ...entry, cycleId: cycle.id, points: getAtpPoints(entry.position, cycle.atpScale) }
    ])
  );
}

function sumRecords(player: Player, records: AtpTotals["records"]): AtpTotals | undefined {
  const attendedRecords = records.filter((record) => record !== undefined);
  const attendedCount = attendedRecords.length;
  if (attendedCount === 0) return undefined;
  const totalPoints = sumBy(attendedRecords, ({ points }) => points);
  const bestPosition = Math.min(...attendedRecords.map(({ position }) => position));
  return {
    player,
    records,
    totalPoints,
    attendedCount,
    meanPoints: totalPoints / attendedCount,
    bestPosition
  };
}

function rankPlayers(
  players: readonly Player[],
  recordMaps: readonly Map<string, AtpRecord>[],
  basis: RankingBasis
): (AtpTotals & { rank: number })[] {
  const getPoints = (totals: AtpTotals): number =>
    basis === "total" ? totals.totalPoints : totals.meanPoints;
  const listRecords = ({ id }: Player): AtpTotals["records"] => recordMaps.map((records) => records.get(id));
  const sortedTotals = sortByKeys(
    players.flatMap((player) => sumRecords(player, listRecords(player)) ?? []),
    (totals) => [-getPoints(totals), totals.bestPosition]
  );
  let rank = 1;
  return sortedTotals.map((totals, index) => {
    const rankHolder = sortedTotals[rank - 1];
    if (getPoints(totals) !== getPoints(rankHolder) || totals.bestPosition !== rankHolder.bestPosition)
      rank = index + 1;
    return { ...totals, rank };
  });
}

/** True when every ranked player attended every session, so that both bases give the same order. */
export function hasFullAttendance({ sessions, rows }: AtpTable): boolean {
  return rows.every(({ attendedCount }) => attendedCount === sessions.length);
}

function createAtpTable(group: Group, cycle: Cycle, basis: RankingBasis): AtpTable {
  const players = listRosterPlayers(group.players);
  const sessions = listCycleSessions(group, cycle).filter(hasRanking);
  const recordMaps = sessions.map((session) => indexRecords(cycle, session));
  const previousRanks = new Map(
    rankPlayers(players, recordMaps.slice(0, -1), basis).map(({ player, rank }) => [player, rank])
  );
  const rankedTotals = rankPlayers(players, recordMaps, basis);
  const rows = rankedTotals.map((totals): AtpRow => {
    const { player, records, rank } = totals;
    const previousRank = previousRanks.get(player);
    return {
      ...totals,
      grade: getGrade(rank, rankedTotals.length),
      rankChange: previousRank === undefined ? undefined : previousRank - rank,
      missedSessionIndexes: sessions.flatMap(({ tournaments }, index) =>
        records[index] || tournaments.some((tournament) => isEntrant(tournament, player.id)) ? [] : index
      )
    };
  });
  const unrankedPlayers = players.filter(({ id }) => !recordMaps.some((records) => records.has(id)));
  return { sessions, rows, unrankedPlayers };
}

const getTableCache = memoizeByIdentity((_group: Group) => new Map<string, AtpTable>());

/** `cycle` is one of `group.cycles`. The table is shared between calls, so copy `rows` before sorting. */
export function getAtpTable(group: Group, cycle: Cycle, basis: RankingBasis = "total"): AtpTable {
  const cache = getTableCache(group);
  const key = `${basis}/${cycle.id}`;
  const table = cache.get(key) ?? createAtpTable(group, cycle, basis);
  cache.set(key, table);
  return table;
}
