import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useIsFocused } from "expo-router";
import { useEffect, useId } from "react";
import { AppState } from "react-native";

/** A browser may deny the wake lock; the screen then sleeps as usual. */
function ignoreDenial(): void {}

/** Keeps the display on while `isEnabled`. */
export function useWakeLock(isEnabled: boolean): void {
  const tag = useId();

  useEffect(() => {
    if (!isEnabled) return undefined;
    activateKeepAwakeAsync(tag).catch(ignoreDenial);
    // A browser releases the lock whenever the page is hidden.
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") activateKeepAwakeAsync(tag).catch(ignoreDenial);
    });
    return () => {
      subscription.remove();
      deactivateKeepAwake(tag).catch(ignoreDenial);
    };
  }, [isEnabled, tag]);
}

/** Keeps the display on while the calling screen is focused. */
export function useScreenAwake(): void {
  useWakeLock(useIsFocused());
}
