import type { View, ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

import { LONG_PRESS_MS } from "./dropZones";
import { HANDLE_WIDTH } from "./PlayerLabel";

/** Below the touch slop of a scroll view, so that the handle's pan activates first. */
const HANDLE_MIN_DISTANCE = 4;

export const HANDLE_TOUCH_STYLE: ViewStyle = {};

/** A swipe on a row scrolls the list, so a drag starts on the handle or with a long press. */
export function createRowPans(): PanGesture[] {
  return [
    Gesture.Pan().hitSlop({ left: 0, width: HANDLE_WIDTH }).minDistance(HANDLE_MIN_DISTANCE),
    Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS)
  ];
}

/** On a device, an active pan already cancels the scroll. */
export function preventScrollAfterLongPress(_row: View | null): void {}
