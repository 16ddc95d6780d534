import type { Group } from "../../group";
import { getPlayerNames } from "../../roster";
import { getFinalRanking, listRankingRows, type Tournament } from "../../tournament";
import { createTable } from "../table";
import type { Report } from "../types";
import { createPlayerColumns } from "./playerColumns";
import { getTournamentHeader } from "./tournamentParts";

export function buildRankingReport(group: Group, tournament: Tournament): Report {
  const names = getPlayerNames(group.players);
  const { entries } = getFinalRanking(tournament);
  const reasons = new Map(listRankingRows(tournament).map(({ playerId, reason }) => [playerId, reason]));
  const namesByPosition = [1, 2, 3].map((position) =>
    entries.filter((entry) => entry.position === position).map(({ playerId }) => names.getFullName(playerId))
  );
  return {
    ...getTournamentHeader(group, tournament),
    title: "Final ranking",
    note: tournament.isFinishedEarly ? "The tournament ended before every match was played." : undefined,
    sections: [
      { kind: "podium", namesByPosition },
      createTable(entries, [
        { label: "Position", style: "keyNumber", width: 60, getCell: ({ position }) => position },
        ...createPlayerColumns(group),
        { label: "Result", style: "note", width: 230, getCell: ({ playerId }) => reasons.get(playerId) }
      ])
    ]
  };
}
