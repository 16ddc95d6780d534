import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

/** Hides the system's own interface while its screen is focused. */
export function FullScreenMode(): ReactElement | null {
  return useIsFocused() ? <StatusBar hidden /> : null;
}
