import type { View } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

import { LONG_PRESS_MS } from "./dropZones";

export const HANDLE_TOUCH_STYLE = { touchAction: "none" };

/** A mouse drags at once. The browser cancels this pan when a touch starts to scroll. */
export function createRowPans(): PanGesture[] {
  return [Gesture.Pan()];
}

/** A ref callback. The browser reads `touch-action` when a touch starts, so a later lock needs a listener. */
export function preventScrollAfterLongPress(row: View | null): void {
  const element = row as unknown as HTMLElement | null;
  let startTimeMs = 0;
  element?.addEventListener("touchstart", (event) => (startTimeMs = event.timeStamp), { passive: true });
  element?.addEventListener(
    "touchmove",
    (event) => {
      if (event.cancelable && event.timeStamp - startTimeMs >= LONG_PRESS_MS) event.preventDefault();
    },
    { passive: false }
  );
}
