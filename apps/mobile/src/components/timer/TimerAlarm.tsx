import { getTimerDeadlineMs, listRunningTournaments } from "@classcourt/domain";
import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { CLOCK_POLL_INTERVAL_MS } from "../../hooks/common/useClockValue";
import { useWakeLock } from "../../hooks/common/useScreenAwake";
import { useApp, useAppState } from "../../providers/AppProvider";

/** A suspended app sees a deadline only when it resumes. Later than this, an alarm would stop the wrong match. */
const MAX_ALARM_DELAY_MS = 30_000;

/** Sounds the alarm when any match timer expires. Mounted once, so that it sounds once and on every screen. */
export function TimerAlarm(): null {
  const { alarm, clock } = useApp().services;
  const deadlines = useAppState(
    useShallow(({ groups }) =>
      groups.flatMap(listRunningTournaments).flatMap((tournament) => getTimerDeadlineMs(tournament) ?? [])
    )
  );
  const checkedAtMsRef = useRef<number>(undefined);
  const [isTimerRunning, setIsTimerRunning] = useState(false);
  // A sleeping device suspends the app, which then cannot sound the alarm.
  useWakeLock(isTimerRunning);

  useEffect(() => {
    function checkDeadlines(): void {
      const nowMs = clock.getNow().getTime();
      const sinceMs = Math.max(checkedAtMsRef.current ?? nowMs, nowMs - MAX_ALARM_DELAY_MS);
      checkedAtMsRef.current = nowMs;
      if (deadlines.some((deadlineMs) => deadlineMs > sinceMs && deadlineMs <= nowMs)) {
        alarm.playAlarm();
        AccessibilityInfo.announceForAccessibility("Time is up");
      }
      const hasPendingDeadline = deadlines.some((deadlineMs) => deadlineMs > nowMs);
      setIsTimerRunning(hasPendingDeadline);
      if (!hasPendingDeadline) clearInterval(interval);
    }
    const interval = setInterval(checkDeadlines, CLOCK_POLL_INTERVAL_MS);
    checkDeadlines();
    return () => clearInterval(interval);
  }, [alarm, clock, deadlines]);

  return null;
}
