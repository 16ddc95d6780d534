import type { Score } from "./schema";

/** "7–11": side A first. */
export function formatScore({ scoreA, scoreB }: Score): string {
  return `${scoreA}–${scoreB}`;
}

/** "11–7": the winner first. */
export function formatWinningScore({ scoreA, scoreB }: Score): string {
  return formatScore({ scoreA: Math.max(scoreA, scoreB), scoreB: Math.min(scoreA, scoreB) });
}
