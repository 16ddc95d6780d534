import { getTimerDeadlineMs, loadTournament, type TournamentEntry } from "@classcourt/domain";
import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { CLOCK_POLL_INTERVAL_MS } from "../../hooks/timer/useClockValue";
import { useApp, useAppState } from "../../providers/AppProvider";

/** A suspended app sees a deadline only when it resumes. Later than this, an alarm would stop the wrong match. */
const MAX_ALARM_DELAY_MS = 30_000;

function findDeadlineMs(entry: TournamentEntry): number | undefined {
  try {
    return entry.status === "done" ? undefined : getTimerDeadlineMs(loadTournament(entry));
  } catch {
    // A corrupt tournament is reported where it is opened; it must not take down the shell.
    return undefined;
  }
}

/** Sounds the alarm when any match timer expires. Mounted once, so that it sounds once and on every screen. */
export function TimerAlarm(): null {
  const { alarm, clock } = useApp().services;
  const deadlines = useAppState(
    useShallow(({ groups }) =>
      groups.flatMap(({ tournamentEntries }) =>
        tournamentEntries.flatMap((entry) => findDeadlineMs(entry) ?? [])
      )
    )
  );
  const checkedAtMsRef = useRef<number>(undefined);

  useEffect(() => {
    function checkDeadlines(): void {
      const nowMs = clock.getNow().getTime();
      const sinceMs = Math.max(checkedAtMsRef.current ?? nowMs, nowMs - MAX_ALARM_DELAY_MS);
      checkedAtMsRef.current = nowMs;
      if (deadlines.some((deadlineMs) => deadlineMs > sinceMs && deadlineMs <= nowMs)) {
        alarm.playAlarm();
        AccessibilityInfo.announceForAccessibility("Time is up");
      }
      if (deadlines.every((deadlineMs) => deadlineMs <= nowMs)) clearInterval(interval);
    }
    const interval = setInterval(checkDeadlines, CLOCK_POLL_INTERVAL_MS);
    checkDeadlines();
    return () => clearInterval(interval);
  }, [alarm, clock, deadlines]);

  return null;
}
