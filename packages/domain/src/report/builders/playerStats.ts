import { formatDate, formatOrdinal } from "../../common";
import { getAtpTable, listCycles, type Cycle } from "../../cycle";
import type { Group } from "../../group";
import { formatFullName, getPlayerNames, type Player } from "../../roster";
import {
  formatPosition,
  formatWinRate,
  getScopedPlayerStats,
  resolveScope,
  type PlayerStats,
  type StatsScope
} from "../../stats";
import { createTable } from "../table";
import type { FiguresSection, Report, TableSection } from "../types";

const DATE_COLUMN = {
  label: "Date",
  style: "note",
  width: 96,
  getCell: ({ date }: { date: string }): string => formatDate(date)
} as const;

function createFigures(player: Player, stats: PlayerStats): FiguresSection {
  const values = {
    Matches: stats.matchCount,
    Wins: stats.winCount,
    Losses: stats.lossCount,
    "Win rate": formatWinRate(stats.winRate),
    "Points for": stats.pointsFor,
    "Points against": stats.pointsAgainst,
    "Best finish": formatPosition(stats.bestPosition),
    Level: player.level
  };
  return {
    kind: "figures",
    figures: Object.entries(values).map(([label, value]) => ({ label, value: String(value) }))
  };
}

function createAtpTables(group: Group, cycle: Cycle, playerId: string): TableSection[] {
  const { sessions, rows } = getAtpTable(group, cycle);
  const row = rows.find(({ player }) => player.id === playerId);
  if (!row) return [];
  const items = sessions.map(({ date }, index) => ({ date, record: row.records[index] }));
  return [
    createTable(
      items,
      [
        DATE_COLUMN,
        {
          label: "Position",
          style: "name",
          width: 140,
          getCell: ({ record }) =>
            record ? `${formatOrdinal(record.position)} of ${record.playerCount}` : "No result"
        },
        { label: "ATP points", style: "bar", getCell: ({ record }) => record?.points }
      ],
      { title: `${cycle.name}: ${formatOrdinal(row.rank)}, ${row.totalPoints} points` }
    )
  ];
}

function createMatchTable(group: Group, { matches }: PlayerStats): TableSection {
  const names = getPlayerNames(group.players);
  const tournamentNames = new Map(group.tournamentEntries.map(({ id, name }) => [id, name]));
  return createTable(
    matches,
    [
      DATE_COLUMN,
      {
        label: "Event",
        style: "note",
        getCell: ({ tournamentId }) => (tournamentId ? tournamentNames.get(tournamentId) : "Challenge")
      },
      { label: "Opponent", style: "name", getCell: ({ opponentId }) => names.getFullName(opponentId) },
      {
        label: "Score",
        width: 84,
        getCell: ({ score }) => (score ? `${score.pointsFor}–${score.pointsAgainst}` : "Forfeit")
      },
      { label: "Result", style: "keyNumber", width: 64, getCell: ({ isWin }) => (isWin ? "Won" : "Lost") }
    ],
    { title: "Matches" }
  );
}

export function buildPlayerStatsReport(group: Group, player: Player, scope?: StatsScope): Report {
  const { name, cycle, tournament } = resolveScope(group, scope);
  const stats = getScopedPlayerStats(group, player.id, scope);
  const cycles = cycle ? [cycle] : tournament ? [] : listCycles(group);
  return {
    title: formatFullName(player),
    groupName: group.name,
    subjectName: `Statistics · ${name}`,
    note: `Forfeits are included: ${stats.forfeitWinCount} won, ${stats.forfeitLossCount} lost.`,
    sections: [
      createFigures(player, stats),
      ...cycles.flatMap((scopedCycle) => createAtpTables(group, scopedCycle, player.id)),
      ...(stats.matchCount > 0 ? [createMatchTable(group, stats)] : [])
    ]
  };
}
