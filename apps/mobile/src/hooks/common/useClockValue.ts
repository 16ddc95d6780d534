import { useSyncExternalStore } from "react";

import { useApp } from "../../providers/AppProvider";

export const CLOCK_POLL_INTERVAL_MS = 200;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** `select` of the current epoch time. The component renders again only when that value changes. */
export function useClockValue<Value extends string | number | undefined>(
  select: (nowMs: number) => Value
): Value {
  const { clock } = useApp().services;
  return useSyncExternalStore(subscribeToClock, () => select(clock.getNow().getTime()));
}
