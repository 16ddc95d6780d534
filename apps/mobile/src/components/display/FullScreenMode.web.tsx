import { useIsFocused } from "expo-router";
import { useEffect } from "react";

/** A browser refuses full screen without a recent tap, as after a reload; the display then fills the window. */
function ignoreRefusal(): void {}

export function FullScreenMode(): null {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !document.fullscreenEnabled) return undefined;
    document.documentElement.requestFullscreen().catch(ignoreRefusal);
    return () => void document.exitFullscreen().catch(ignoreRefusal);
  }, [isFocused]);
  return null;
}
