import { getTimerState, type TimerState, type Tournament } from "@classcourt/domain";

import { useClockValue } from "../common/useClockValue";

interface MatchTimerReading {
  status: TimerState["status"];
  /** "4:05". It reads "0:00" only once the timer has expired. */
  remainingText: string;
}

function formatRemainingTime(remainingMs: number): string {
  const secondCount = Math.ceil(remainingMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`;
}

export function useMatchTimer(tournament: Tournament): MatchTimerReading {
  const status = useClockValue((nowMs) => getTimerState(tournament, nowMs).status);
  const remainingText = useClockValue((nowMs) =>
    formatRemainingTime(getTimerState(tournament, nowMs).remainingMs)
  );
  return { status, remainingText };
}
