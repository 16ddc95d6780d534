import {
  formatDayAndMonth,
  formatFullName,
  formatOrdinal,
  NO_VALUE,
  type AtpRow,
  type RankingBasis,
  type Session
} from "@classcourt/domain";

import type { Layout } from "../../layout/useLayout";
import { AppText, describeTrend, PositionMark, TrendMark, type TableColumn, type TextColor } from "../ui";
import { formatMean } from "./cycleText";

type AtpColumn = TableColumn<AtpRow>;

const RANK_COLUMN: AtpColumn = {
  label: "Rank",
  width: 36,
  getText: ({ rank }) => rank,
  renderCell: ({ rank }) => <PositionMark position={rank} />
};

const TREND_COLUMN: AtpColumn = {
  label: "Trend",
  width: 40,
  getText: ({ rankChange }) => describeTrend(rankChange),
  renderCell: ({ rankChange }) => <TrendMark rankChange={rankChange} />
};

const RANK_AND_TREND_COLUMN: AtpColumn = {
  ...RANK_COLUMN,
  getText: ({ rank, rankChange }) => `${rank}, ${describeTrend(rankChange)}`,
  renderCell: ({ rank, rankChange }) => (
    <>
      <PositionMark position={rank} />
      <TrendMark rankChange={rankChange} />
    </>
  )
};

const BEST_COLUMN: AtpColumn = {
  label: "Best",
  fullLabel: "Best finish",
  width: 56,
  getText: ({ bestPosition }) => formatOrdinal(bestPosition)
};

function formatAttendance({ attendedCount, missedSessionIndexes }: AtpRow): string {
  return `${attendedCount}/${attendedCount + missedSessionIndexes.length}`;
}

function getAttendanceColor({ missedSessionIndexes }: AtpRow): TextColor {
  return missedSessionIndexes.length > 0 ? "warning" : "muted";
}

/** A phone has no width for more columns, so attendance and the other points figure go under the name. */
function createCompactPlayerColumn(basis: RankingBasis): AtpColumn {
  const formatDetail = (row: AtpRow): string =>
    `${formatAttendance(row)}\u00a0sessions · ${basis === "total" ? `mean\u00a0${formatMean(row.meanPoints)}` : `total\u00a0${row.totalPoints}`}`;
  return {
    label: "Player",
    getText: (row) => `${formatFullName(row.player)}, ${formatDetail(row)}`,
    renderCell: (row) => (
      <>
        <AppText variant="label">{formatFullName(row.player)}</AppText>
        <AppText variant="caption" color={getAttendanceColor(row)}>
          {formatDetail(row)}
        </AppText>
      </>
    )
  };
}

function createSessionColumn({ date }: Session, index: number, width: number): AtpColumn {
  return {
    label: `S${index + 1}\n${formatDayAndMonth(date)}`,
    fullLabel: `Session ${index + 1}:`,
    width,
    getText: ({ records, missedSessionIndexes }) =>
      records[index]?.points ?? (missedSessionIndexes.includes(index) ? "abs." : NO_VALUE),
    getColor: ({ records }) => {
      if (!records[index]) return "warning";
      return records[index].position === 1 ? "accentText" : "muted";
    }
  };
}

export function listAtpColumns(
  sessions: readonly Session[],
  basis: RankingBasis,
  { isTablet, isWide, hasLargeText }: Layout
): AtpColumn[] {
  const trendColumns = sessions.length > 1 ? [TREND_COLUMN] : [];
  const pointsColumns: Record<RankingBasis, AtpColumn> = {
    total: {
      label: "Points",
      width: isWide ? 72 : 48,
      isEmphasized: basis === "total",
      getText: ({ totalPoints }) => totalPoints
    },
    mean: {
      label: "Mean",
      width: isWide ? 64 : 48,
      isEmphasized: basis === "mean",
      getText: ({ meanPoints }) => formatMean(meanPoints)
    }
  };
  if (!isTablet && hasLargeText && trendColumns.length > 0)
    return [RANK_AND_TREND_COLUMN, createCompactPlayerColumn(basis), pointsColumns[basis]];
  if (!isTablet)
    return [RANK_COLUMN, createCompactPlayerColumn(basis), ...trendColumns, pointsColumns[basis]];
  return [
    RANK_COLUMN,
    { label: "Player", isEmphasized: true, getText: ({ player }) => formatFullName(player) },
    ...trendColumns,
    pointsColumns.total,
    pointsColumns.mean,
    { label: "Sessions", width: 60, getText: formatAttendance, getColor: getAttendanceColor },
    ...(isWide ? [BEST_COLUMN] : []),
    ...sessions.map((session, index) => createSessionColumn(session, index, isWide ? 56 : 46))
  ];
}
