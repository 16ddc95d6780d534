import {
  formatFullName,
  formatPosition,
  formatSigned,
  formatWinRate,
  NO_VALUE,
  type GroupStatsRow
} from "@classcourt/domain";

import type { Layout } from "../../layout/useLayout";
import type { TableColumn } from "../ui";
import { getMinTableWidth } from "./PlayerTable";

export interface StatsColumn extends TableColumn<GroupStatsRow> {
  fullLabel: string;
  /** The sort key. The name column has none, because the rows arrive in name order. */
  getValue?(row: GroupStatsRow): number | undefined;
  /** The direction of the first sort by this column. */
  isDescending: boolean;
}

export interface StatsSort {
  column: StatsColumn;
  isDescending: boolean;
}

type ValueGetter = NonNullable<StatsColumn["getValue"]>;

function createColumn(
  label: string,
  fullLabel: string,
  getValue: ValueGetter,
  formatValue: (value: number) => string = String
): StatsColumn {
  function getText(row: GroupStatsRow): string {
    const value = getValue(row);
    return value === undefined ? NO_VALUE : formatValue(value);
  }
  return { label, fullLabel, width: label.length > 3 ? 52 : 44, isDescending: true, getValue, getText };
}

/** Makes a match figure undefined for a player without a match. */
function requireMatch(getValue: ValueGetter): ValueGetter {
  return (row) => (row.matchCount > 0 ? getValue(row) : undefined);
}

const COLUMNS = {
  name: {
    label: "Player",
    fullLabel: "Name",
    isDescending: false,
    getText: ({ player }) => formatFullName(player)
  },
  level: createColumn("Lvl", "Level", ({ player }) => player.level),
  matches: createColumn("M", "Matches", ({ matchCount }) => matchCount),
  wins: createColumn(
    "W",
    "Wins",
    requireMatch(({ winCount }) => winCount)
  ),
  losses: createColumn(
    "L",
    "Losses",
    requireMatch(({ lossCount }) => lossCount)
  ),
  forfeits: createColumn(
    "FF",
    "Forfeits",
    requireMatch(({ forfeitLossCount }) => forfeitLossCount)
  ),
  winRate: {
    ...createColumn("Win %", "Win rate", ({ winRate }) => winRate, formatWinRate),
    isEmphasized: true
  },
  pointsFor: createColumn(
    "PF",
    "Points for",
    requireMatch(({ pointsFor }) => pointsFor)
  ),
  pointsAgainst: createColumn(
    "PA",
    "Points against",
    requireMatch(({ pointsAgainst }) => pointsAgainst)
  ),
  difference: createColumn(
    "+/−",
    "Point difference",
    requireMatch((row) => row.pointsFor - row.pointsAgainst),
    formatSigned
  ),
  best: {
    ...createColumn("Best", "Best finish", ({ bestPosition }) => bestPosition, formatPosition),
    isDescending: false
  },
  refereed: createColumn("Ref", "Matches refereed", ({ refereeDutyCount }) => refereeDutyCount)
} satisfies Record<string, StatsColumn>;

/** In display order. */
export const STATS_COLUMNS: readonly StatsColumn[] = Object.values(COLUMNS);

const KEYS_BY_PRIORITY = [
  "winRate",
  "wins",
  "losses",
  "difference",
  "best",
  "matches",
  "level",
  "forfeits",
  "pointsFor",
  "pointsAgainst",
  "refereed"
] as const;

export const DEFAULT_SORT: StatsSort = { column: COLUMNS.name, isDescending: false };

/** The name, the sorted column, and as many others as fit in `paneWidth`. */
export function listVisibleColumns(
  sortedColumn: StatsColumn,
  paneWidth: number,
  layout: Layout
): StatsColumn[] {
  const requiredColumn = sortedColumn.getValue ? sortedColumn : COLUMNS.winRate;
  const columns = [
    ...new Set<StatsColumn>([COLUMNS.name, requiredColumn, ...KEYS_BY_PRIORITY.map((key) => COLUMNS[key])])
  ];
  while (columns.at(-1) !== requiredColumn && getMinTableWidth(columns, layout) > paneWidth) columns.pop();
  return STATS_COLUMNS.filter((column) => columns.includes(column));
}

/** Equal values stay in name order, and rows without a value come last in both directions. */
export function sortRows(
  rows: readonly GroupStatsRow[],
  { column: { getValue }, isDescending }: StatsSort
): readonly GroupStatsRow[] {
  if (!getValue) return isDescending ? [...rows].reverse() : rows;
  const direction = isDescending ? -1 : 1;
  const getKey = (row: GroupStatsRow): number => getValue(row) ?? direction * Number.MAX_SAFE_INTEGER;
  return [...rows].sort((first, second) => direction * (getKey(first) - getKey(second)));
}
