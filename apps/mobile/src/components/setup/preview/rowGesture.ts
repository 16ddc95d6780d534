import type { View } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

const LONG_PRESS_MS = 250;

/** A swipe on a row scrolls the list, so a drag starts with a long press. */
export function createRowPan(): PanGesture {
  return Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS);
}

/** On a device, an active pan already cancels the scroll. */
export function preventScrollAfterLongPress(_row: View | null): void {}
