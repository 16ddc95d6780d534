import { sortByKeys } from "../../common";
import type { Group } from "../../group";
import {
  getPoolName,
  getPoolStandings,
  listPoolMatches,
  POOL_POINTS,
  type Match,
  type Pool,
  type PoolStanding,
  type Tournament
} from "../../tournament";
import { createTable, type ColumnDefinition } from "../table";
import type { Cell, Report, TableSection } from "../types";
import { createMatchColumns } from "./matchResults";
import { createPlayerColumns } from "./playerColumns";
import { FORFEIT_LEGEND, getScoreCell, getTournamentHeader } from "./tournamentParts";

/** Late arrivals can make a pool too large for one column per opponent. */
const MAX_OPPONENT_COLUMN_COUNT = 10;
const OPPONENT_COLUMNS_WIDTH = 320;
const MAX_OPPONENT_COLUMN_WIDTH = 72;

function getOpponentCell(matches: readonly Match[], playerId: string, opponentId: string): Cell {
  if (playerId === opponentId) return "×";
  const match = matches.find(({ playerAId, playerBId }) =>
    [playerAId, playerBId].every((id) => id === playerId || id === opponentId)
  );
  if (match?.status !== "done") return undefined;
  const scores = [getScoreCell(match, "A"), getScoreCell(match, "B")];
  return (match.playerAId === playerId ? scores : scores.reverse()).join("–");
}

function createOpponentColumns(
  { playerIds }: Pool,
  matches: readonly Match[]
): ColumnDefinition<PoolStanding>[] {
  if (playerIds.length > MAX_OPPONENT_COLUMN_COUNT) return [];
  return playerIds.map((opponentId, index) => ({
    label: `v ${index + 1}`,
    style: "grid",
    width: Math.min(MAX_OPPONENT_COLUMN_WIDTH, Math.floor(OPPONENT_COLUMNS_WIDTH / playerIds.length)),
    getCell: ({ playerId }) => getOpponentCell(matches, playerId, opponentId)
  }));
}

/** Empty until the pool is complete, so that they can be filled in on paper. */
function createTotalColumns(isComplete: boolean): ColumnDefinition<PoolStanding>[] {
  const getters: Record<string, (standing: PoolStanding) => Cell> = {
    Points: ({ poolPoints }) => poolPoints,
    "Diff.": ({ pointsFor, pointsAgainst }) => pointsFor - pointsAgainst,
    Rank: ({ rank }) => rank
  };
  return Object.entries(getters).map(([label, getTotal]) => ({
    label,
    style: "grid",
    width: 50,
    getCell: (standing) => (isComplete ? getTotal(standing) : undefined)
  }));
}

function createPoolTables(group: Group, tournament: Tournament, pool: Pool): TableSection[] {
  const title = getPoolName(tournament, pool.index);
  const matches = listPoolMatches(tournament, pool.id);
  const standings = sortByKeys(getPoolStandings(tournament, pool.id), ({ playerId }) => [
    pool.playerIds.indexOf(playerId)
  ]);
  const isComplete = tournament.status === "done" || matches.every(({ status }) => status === "done");
  const numberColumn: ColumnDefinition<unknown> = {
    label: "No.",
    style: "keyNumber",
    width: 40,
    getCell: (_, index) => index + 1
  };
  return [
    createTable(
      standings,
      [
        numberColumn,
        ...createPlayerColumns(group),
        ...createOpponentColumns(pool, matches),
        ...createTotalColumns(isComplete)
      ],
      { title, startsPage: true }
    ),
    createTable(matches, [numberColumn, ...createMatchColumns(group)], { title: `${title} matches` })
  ];
}

/** One page per pool. `tournament` must have a pool. */
export function buildPoolSheetsReport(group: Group, tournament: Tournament): Report {
  const { win, loss, forfeit } = POOL_POINTS;
  return {
    ...getTournamentHeader(group, tournament),
    title: "Pool sheets",
    note:
      `Win ${win} points, loss ${loss}, forfeit ${forfeit}. ` +
      `Ties: head-to-head, point difference, points scored, seeding. ${FORFEIT_LEGEND}`,
    sections: tournament.pools.flatMap((pool) => createPoolTables(group, tournament, pool))
  };
}
