import { formatCount, formatDate, formatDayAndMonth } from "../../common";
import { getAtpTable, type AtpRow, type Cycle, type RankingBasis, type Session } from "../../cycle";
import type { Group } from "../../group";
import { createTable, type ColumnDefinition } from "../table";
import type { Report } from "../types";
import { createPlayerColumns } from "./playerColumns";

/** The width of a page allows no more. A CSV has every session. */
const MAX_PDF_SESSION_COUNT = 8;

const BASIS_LEGENDS = { total: "Points: the total of", mean: "Mean: points per session attended, over" };

/** A player without a result has `playerId` only. */
type AtpItem = Partial<AtpRow> & { playerId: string; points?: number };

/** The points by which `row` is ranked: its total, or its mean to one decimal. */
export function getRankingPoints(row: AtpRow, basis?: RankingBasis): number {
  return basis === "mean" ? Math.round(10 * row.meanPoints) / 10 : row.totalPoints;
}

function createSessionColumns(sessions: readonly Session[]): ColumnDefinition<AtpItem>[] {
  return sessions.map(({ date }, index) => ({
    label: `Session ${index + 1} (${formatDate(date)})`,
    shortLabel: formatDayAndMonth(date),
    format: index < sessions.length - MAX_PDF_SESSION_COUNT ? "csv" : undefined,
    style: "minorNumber",
    width: 43,
    getCell: ({ records }) => records?.[index]?.points
  }));
}

export function buildAtpReport(group: Group, cycle: Cycle, basis: RankingBasis = "total"): Report {
  const { sessions, rows, unrankedPlayers } = getAtpTable(group, cycle, basis);
  const items: AtpItem[] = [
    ...rows.map((row) => ({ ...row, playerId: row.player.id, points: getRankingPoints(row, basis) })),
    ...unrankedPlayers.map(({ id }) => ({ playerId: id }))
  ];
  const sessionLimit =
    sessions.length > MAX_PDF_SESSION_COUNT ? `; the latest ${MAX_PDF_SESSION_COUNT} are shown` : "";
  return {
    title: "ATP ranking",
    groupName: group.name,
    subjectName: cycle.name,
    note:
      `${BASIS_LEGENDS[basis]} ${formatCount(sessions.length, "session")}${sessionLimit}. ` +
      "Ties go to the best single position. Trend: ranks gained in the latest session.",
    sections: [
      createTable(items, [
        { label: "Rank", style: "keyNumber", width: 48, getCell: ({ rank }) => rank },
        ...createPlayerColumns(group),
        ...createSessionColumns(sessions),
        { label: "Sessions attended", format: "csv", getCell: ({ attendedCount = 0 }) => attendedCount },
        { label: "Best position", format: "csv", getCell: ({ bestPosition }) => bestPosition },
        { label: "Trend", style: "signedNumber", width: 52, getCell: ({ rankChange }) => rankChange },
        {
          label: basis === "mean" ? "Mean" : "Points",
          style: "keyNumber",
          width: 64,
          getCell: ({ points }) => points
        }
      ])
    ]
  };
}
