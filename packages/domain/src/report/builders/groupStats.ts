import type { Group } from "../../group";
import { getGroupStats, resolveScope, type StatsScope } from "../../stats";
import { createTable } from "../table";
import type { Report } from "../types";
import { createPlayerColumns } from "./playerColumns";

const COLUMN_WIDTH = 56;

export function buildGroupStatsReport(group: Group, scope?: StatsScope): Report {
  const rows = getGroupStats(group, scope).map((row) => ({ ...row, playerId: row.player.id }));
  const width = COLUMN_WIDTH;
  return {
    title: "Statistics",
    groupName: group.name,
    subjectName: resolveScope(group, scope).name,
    note: "Wins and losses include forfeits. For, Against: points. Best: best final position.",
    sections: [
      createTable(rows, [
        ...createPlayerColumns(group),
        { label: "Matches", width, getCell: (row) => row.matchCount },
        { label: "Wins", width, getCell: (row) => row.winCount },
        { label: "Losses", width, getCell: (row) => row.lossCount },
        {
          label: "Win %",
          width,
          style: "keyNumber",
          getCell: ({ winRate }) => winRate && Math.round(100 * winRate)
        },
        { label: "Wins by forfeit", format: "csv", getCell: (row) => row.forfeitWinCount },
        { label: "Losses by forfeit", format: "csv", getCell: (row) => row.forfeitLossCount },
        { label: "Points for", shortLabel: "For", width, getCell: (row) => row.pointsFor },
        { label: "Points against", shortLabel: "Against", width, getCell: (row) => row.pointsAgainst },
        { label: "Point difference", format: "csv", getCell: (row) => row.pointsFor - row.pointsAgainst },
        { label: "Best finish", shortLabel: "Best", width, getCell: (row) => row.bestPosition },
        { label: "Matches refereed", shortLabel: "Refereed", width, getCell: (row) => row.refereeDutyCount }
      ])
    ]
  };
}
