import { formatTime, getRemainingDurationMin, MS_PER_MINUTE, type Tournament } from "@classcourt/domain";
import { useDeferredValue } from "react";

import { useClockValue } from "../common/useClockValue";

/** Beyond this, the tournament runs into another lesson and a time of day would mislead. */
const MAX_PROJECTED_DURATION_MIN = 240;

function describeFinish(tournament: Tournament, nowMs: number): string | undefined {
  const remainingMin = getRemainingDurationMin(tournament, nowMs);
  if (remainingMin === undefined) return undefined;
  if (remainingMin > MAX_PROJECTED_DURATION_MIN)
    return `About ${Math.round(remainingMin / 60)} hours of play left`;
  const finishAt = new Date(nowMs + remainingMin * MS_PER_MINUTE).toISOString();
  return `Ends about ${formatTime(finishAt)} · ${Math.ceil(remainingMin)} min left`;
}

/** "Ends about 10:42 · 35 min left". Undefined without courts, and once `tournament` is finished. */
export function useProjectedFinish(tournament: Tournament): string | undefined {
  // The projection simulates the rest of the tournament, so it waits until a new score is on screen.
  const deferredTournament = useDeferredValue(tournament);
  return useClockValue((nowMs) => describeFinish(deferredTournament, nowMs));
}
