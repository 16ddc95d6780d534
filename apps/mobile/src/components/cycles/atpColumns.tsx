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
import { getMinTableWidth } from "../stats/PlayerTable";
import { AppText, describeTrend, PositionMark, TrendMark, type TableColumn, type TextColor } from "../ui";
import { formatMean } from "./cycleText";

type AtpColumn = TableColumn<AtpRow>;

const SESSION_WIDTHS = { min: 46, max: 64 };
/** The width that names gain before the session columns grow. */
const NAME_EXTRA_WIDTH = 140;
/** With less room than this beside the summary columns, the table takes its compact form. */
const MIN_FREE_COLUMN_COUNT = 2;

const RANK_COLUMN: AtpColumn = {
  label: "Rank",
  width: 36,
  getText: ({ rank }) => rank,
  renderCell: ({ rank }) => <PositionMark position={rank} />
};

const PLAYER_COLUMN: AtpColumn = {
  label: "Player",
  isEmphasized: true,
  getText: ({ player }) => formatFullName(player)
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

const ATTENDANCE_COLUMN: AtpColumn = {
  label: "Sessions",
  width: 60,
  getText: formatAttendance,
  getColor: getAttendanceColor
};

const BEST_COLUMN: AtpColumn = {
  label: "Best",
  fullLabel: "Best finish",
  getText: ({ bestPosition }) => formatOrdinal(bestPosition)
};

function formatAttendance({ attendedCount, missedSessionIndexes }: AtpRow): string {
  return `${attendedCount}/${attendedCount + missedSessionIndexes.length}`;
}

function getAttendanceColor({ missedSessionIndexes }: AtpRow): TextColor {
  return missedSessionIndexes.length > 0 ? "warning" : "muted";
}

/** A narrow pane has no width for more columns, so attendance and the other points figure go under the name. */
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

function createSessionColumn({ date }: Session, index: number): AtpColumn {
  return {
    label: `S${index + 1}\n${formatDayAndMonth(date)}`,
    fullLabel: `Session ${index + 1}:`,
    getText: ({ records, missedSessionIndexes }) =>
      records[index]?.points ?? (missedSessionIndexes.includes(index) ? "abs." : NO_VALUE),
    getColor: ({ records }) => {
      if (!records[index]) return "warning";
      return records[index].position === 1 ? "accentText" : "muted";
    }
  };
}

function createPointsColumn(kind: RankingBasis, basis: RankingBasis): AtpColumn {
  return {
    label: kind === "total" ? "Points" : "Mean",
    width: 48,
    isEmphasized: kind === basis,
    getText: ({ totalPoints, meanPoints }) => (kind === "total" ? totalPoints : formatMean(meanPoints))
  };
}

function listCompactColumns(basis: RankingBasis, hasTrend: boolean, layout: Layout): AtpColumn[] {
  const isTrendStacked = hasTrend && layout.hasLargeText;
  return [
    isTrendStacked ? RANK_AND_TREND_COLUMN : RANK_COLUMN,
    createCompactPlayerColumn(basis),
    ...(hasTrend && !isTrendStacked ? [TREND_COLUMN] : []),
    createPointsColumn(basis, basis)
  ];
}

/** The columns that fit `paneWidth`, which include one for each of the latest `sessionCount` sessions. */
export function selectAtpColumns(
  sessions: readonly Session[],
  basis: RankingBasis,
  paneWidth: number,
  layout: Layout
): { columns: AtpColumn[]; sessionCount: number } {
  const hasTrend = sessions.length > 1;
  const summaryColumns = [
    RANK_COLUMN,
    PLAYER_COLUMN,
    ...(hasTrend ? [TREND_COLUMN] : []),
    createPointsColumn("total", basis),
    createPointsColumn("mean", basis),
    ATTENDANCE_COLUMN
  ];
  const freeWidth = (paneWidth - getMinTableWidth(summaryColumns, layout)) / layout.fontScale;
  const freeColumnCount = Math.floor(freeWidth / SESSION_WIDTHS.min);
  if (freeColumnCount < MIN_FREE_COLUMN_COUNT)
    return { columns: listCompactColumns(basis, hasTrend, layout), sessionCount: 0 };
  const width = Math.max(
    SESSION_WIDTHS.min,
    Math.min(SESSION_WIDTHS.max, Math.floor((freeWidth - NAME_EXTRA_WIDTH) / (sessions.length + 1)))
  );
  const detailColumns = [BEST_COLUMN, ...sessions.map(createSessionColumn)]
    .slice(-freeColumnCount)
    .map((column) => ({ ...column, width }));
  return {
    columns: [...summaryColumns, ...detailColumns],
    sessionCount: Math.min(sessions.length, freeColumnCount)
  };
}
