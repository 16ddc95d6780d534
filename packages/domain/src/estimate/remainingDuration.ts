import { getTimerState, MS_PER_MINUTE } from "../courts/matchTimer";
import type { Tournament } from "../tournament/types";
import { countRotations } from "./countRotations";
import { getPlayDurationMin } from "./matchDuration";

/**
 * The minutes until `tournament` is expected to finish. The current rotation counts in full, less what the
 * timer has run. Undefined without courts, and once it is finished.
 */
export function getRemainingDurationMin(tournament: Tournament, nowMs: number): number | undefined {
  const rotationCount = countRotations(tournament);
  if (rotationCount === 0) return undefined;
  const { status, elapsedMs } = getTimerState(tournament, nowMs);
  // An expired timer stays on show while the next rotation is called.
  const elapsedMin = status === "expired" ? 0 : elapsedMs / MS_PER_MINUTE;
  return getPlayDurationMin(rotationCount, tournament, tournament.changeoverMin) - elapsedMin;
}
