import { getFinalRanking, getPoolName, getPoolStandings, type Tournament } from "@classcourt/domain";

interface StandingsRow {
  playerId: string;
  rank: number;
  poolPoints?: number;
}

export interface StandingsBlock {
  tournament: Tournament;
  title: string;
  rows: StandingsRow[];
}

/** The pool tables, until the final phase has decided a position; then the decided positions. */
function listSideBlocks(tournament: Tournament): StandingsBlock[] {
  const prefix = tournament.linkedTournamentId ? `${tournament.name} · ` : "";
  const { entries } = getFinalRanking(tournament);
  if (entries.length > 0) {
    const title = prefix + (tournament.status === "done" ? "Final ranking" : "Positions so far");
    return [
      { tournament, title, rows: entries.map(({ playerId, position }) => ({ playerId, rank: position })) }
    ];
  }
  return tournament.pools.map(({ id, index }) => ({
    tournament,
    title: prefix + getPoolName(tournament, index),
    rows: getPoolStandings(tournament, id)
  }));
}

/**
 * Packs the standings of `sides` into columns of `lineCount` lines, where a title takes one line. A block
 * is split only when it is longer than a column.
 */
export function listStandingsColumns(sides: readonly Tournament[], lineCount: number): StandingsBlock[][] {
  const maxRowCount = Math.max(1, lineCount - 1);
  const columns: StandingsBlock[][] = [];
  let freeLineCount = 0;
  for (const block of sides.flatMap(listSideBlocks)) {
    for (let start = 0; start < block.rows.length; start += maxRowCount) {
      const rows = block.rows.slice(start, start + maxRowCount);
      if (rows.length >= freeLineCount) {
        columns.push([]);
        freeLineCount = lineCount;
      }
      columns[columns.length - 1].push({ ...block, rows });
      freeLineCount -= rows.length + 1;
    }
  }
  return columns;
}
