import { formatOrdinal } from "../common";
import type { MatchTotals } from "./matchTotals";

/** Stands for a figure that does not exist, which is never shown as 0. */
export const NO_VALUE = "–";

export function formatWinRate(winRate: number | undefined): string {
  return winRate === undefined ? NO_VALUE : `${Math.round(winRate * 100)}%`;
}

export function formatPosition(position: number | undefined): string {
  return position === undefined ? NO_VALUE : formatOrdinal(position);
}

export function formatRecord({ winCount, lossCount }: MatchTotals): string {
  return `${winCount} won, ${lossCount} lost`;
}
