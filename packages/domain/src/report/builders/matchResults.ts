import type { Group } from "../../group";
import { getPlayerNames } from "../../roster";
import { listMatches, type Match, type Tournament } from "../../tournament";
import { createTable, type ColumnDefinition } from "../table";
import type { Cell, Report } from "../types";
import { FORFEIT_LEGEND, getScoreCell, getTournamentHeader } from "./tournamentParts";

function getName(group: Group, playerId: string | undefined): Cell {
  return playerId && getPlayerNames(group.players).getFullName(playerId);
}

/** Each score has its own cell: a spreadsheet would read "11-7" as a date. */
export function createMatchColumns(group: Group): ColumnDefinition<Match>[] {
  const scoreBox = { format: "pdf", style: "scoreBox", width: 64 } as const;
  return [
    { label: "Player A", style: "rightAlignedName", getCell: ({ playerAId }) => getName(group, playerAId) },
    { ...scoreBox, label: "Score A", getCell: (match) => getScoreCell(match, "A") },
    { ...scoreBox, label: "Score B", getCell: (match) => getScoreCell(match, "B") },
    { label: "Score A", format: "csv", getCell: ({ scoreA }) => scoreA },
    { label: "Score B", format: "csv", getCell: ({ scoreB }) => scoreB },
    { label: "Player B", style: "name", getCell: ({ playerBId }) => getName(group, playerBId) }
  ];
}

export function buildMatchResultsReport(group: Group, tournament: Tournament): Report {
  const matches = listMatches(tournament).filter(({ status }) => status === "done");
  return {
    ...getTournamentHeader(group, tournament),
    title: "Match results",
    note: FORFEIT_LEGEND,
    sections: [
      createTable(matches, [
        { label: "Phase", format: "csv", getCell: ({ phase }) => phase },
        { label: "Match", style: "note", width: 150, getCell: ({ label }) => label },
        { label: "Round", format: "csv", getCell: ({ round }) => round },
        ...createMatchColumns(group),
        {
          label: "Winner",
          format: "csv",
          getCell: ({ forfeit, winnerId }) => (forfeit === "both" ? undefined : getName(group, winnerId))
        },
        { label: "Forfeit", format: "csv", getCell: ({ forfeit }) => forfeit ?? undefined }
      ])
    ]
  };
}
