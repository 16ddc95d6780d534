import {
  formatCount,
  formatDate,
  formatDayAndMonth,
  type Cycle,
  type PairScale,
  type Session
} from "@classcourt/domain";

export const PAIR_SCALE_LABELS: Record<PairScale, string> = {
  class: "One scale for the class",
  separate: "Each tournament by itself"
};

/** "7 Sep – 26 Oct 2026", or "From 7 Sep 2026". */
export function formatCyclePeriod({ startDate, endDate }: Cycle): string {
  if (!endDate) return `From ${formatDate(startDate)}`;
  const isSameYear = parseInt(startDate) === parseInt(endDate);
  return `${(isSameYear ? formatDayAndMonth : formatDate)(startDate)} – ${formatDate(endDate)}`;
}

export function formatSessionSize({ tournaments }: Session): string {
  return formatCount(tournaments.flatMap(({ entrants }) => entrants).length, "player");
}

/** At most one decimal: 61.43 → "61.4", 60 → "60". */
export function formatMean(mean: number): string {
  return String(Math.round(mean * 10) / 10);
}
