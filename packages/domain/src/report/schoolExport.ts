import {
  getAtpPoints,
  getAtpTable,
  getGrade,
  listSessionPositions,
  type Cycle,
  type PairScale,
  type RankingBasis
} from "../cycle";
import { listLinkedTournaments, type Group } from "../group";
import { listRosterPlayers, type Player } from "../roster";
import type { Tournament } from "../tournament";
import { getRankingPoints } from "./builders/atpTable";
import { joinRows, type CsvOptions } from "./renderCsv";
import { createTable } from "./table";
import type { Report } from "./types";

const VALUE_KINDS = {
  position: { header: "Position", title: "Positions" },
  atpPoints: { header: "Points ATP", title: "ATP points" },
  grade: { header: "Note", title: "Grades" }
};

type SchoolValueKind = keyof typeof VALUE_KINDS;
export type ClipboardForm = "namesAndValues" | "valuesOnly";

export interface SchoolExportOptions extends CsvOptions {
  valueKind: SchoolValueKind;
}

export interface SchoolRow {
  player: Player;
  /** Undefined for a player without a result, whose value is exported empty. */
  values?: Record<SchoolValueKind, number>;
  /** In a cycle, for a player who has a result. */
  missedSessionCount?: number;
}

export interface SchoolList extends Pick<Report, "groupName" | "subjectName" | "date"> {
  /** One for every player of the group, by last name. */
  rows: SchoolRow[];
}

/** A linked pair gives one list, whichever side `tournament` is. */
export function getTournamentSchoolList(
  group: Group,
  tournament: Tournament,
  pairScale?: PairScale,
  atpScale?: readonly number[]
): SchoolList {
  const tournaments = listLinkedTournaments(group, tournament);
  const valuesById = new Map(
    listSessionPositions(tournaments, pairScale).map(({ playerId, position, playerCount }) => [
      playerId,
      { position, atpPoints: getAtpPoints(position, atpScale), grade: getGrade(position, playerCount) }
    ])
  );
  return {
    groupName: group.name,
    subjectName: tournaments.map(({ name }) => name).join(" + "),
    date: tournament.createdAt,
    rows: listRosterPlayers(group.players).map((player) => ({ player, values: valuesById.get(player.id) }))
  };
}

export function getCycleSchoolList(group: Group, cycle: Cycle, basis?: RankingBasis): SchoolList {
  const atpRowsById = new Map(getAtpTable(group, cycle, basis).rows.map((row) => [row.player.id, row]));
  const rows = listRosterPlayers(group.players).map((player): SchoolRow => {
    const row = atpRowsById.get(player.id);
    if (!row) return { player };
    return {
      player,
      values: { position: row.rank, atpPoints: getRankingPoints(row, basis), grade: row.grade },
      missedSessionCount: row.missedSessionIndexes.length
    };
  });
  return { groupName: group.name, subjectName: cycle.name, rows };
}

export function listSchoolHeaders(valueKind: SchoolValueKind): [string, string, string] {
  return ["Nom", "Prénom", VALUE_KINDS[valueKind].header];
}

export function buildSchoolReport({ rows, ...reportHeader }: SchoolList, valueKind: SchoolValueKind): Report {
  const [lastNameHeader, firstNameHeader, valueHeader] = listSchoolHeaders(valueKind);
  const table = createTable(rows, [
    { label: lastNameHeader, getCell: ({ player }) => player.lastName },
    { label: firstNameHeader, getCell: ({ player }) => player.firstName },
    { label: valueHeader, getCell: ({ values }) => values?.[valueKind] }
  ]);
  return { ...reportHeader, title: VALUE_KINDS[valueKind].title, sections: [table] };
}

/** Exactly one line per row and no header, because the lines are pasted beside an existing class list. */
export function renderClipboardText(
  { rows }: SchoolList,
  form: ClipboardForm,
  { valueKind, decimalSeparator }: SchoolExportOptions
): string {
  const lines = rows.map(({ player, values }) => {
    const name = `${player.lastName?.toUpperCase() ?? ""} ${player.firstName}`.trim();
    return form === "valuesOnly" ? [values?.[valueKind]] : [name, values?.[valueKind]];
  });
  return joinRows(lines, decimalSeparator, { delimiter: "\t", newline: "\n" });
}
