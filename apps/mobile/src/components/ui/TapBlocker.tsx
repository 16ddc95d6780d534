import type { ReactElement } from "react";
import { StyleSheet, View, type NativeTouchEvent } from "react-native";
import { create } from "zustand";

const DOUBLE_TAP_TIMEOUT_MS = 500;
const DOUBLE_TAP_RADIUS = 48;

type TapPoint = Pick<NativeTouchEvent, "pageX" | "pageY">;

const useBlockedPoint = create<TapPoint | undefined>(() => undefined);
let timer: ReturnType<typeof setTimeout> | undefined;

/**
 * Absorbs taps around `point` for the duration of a double tap. A `point` that is undefined, or has no
 * coordinates (a keyboard or screen reader activation), ends the blocking.
 */
export function setBlockedTapPoint({ pageX, pageY }: Partial<TapPoint> = {}): void {
  clearTimeout(timer);
  const point = pageX && pageY ? { pageX, pageY } : undefined;
  useBlockedPoint.setState(point, true);
  if (point) timer = setTimeout(() => setBlockedTapPoint(), DOUBLE_TAP_TIMEOUT_MS);
}

/** Must be the last child of a view that fills the window. */
export function TapBlocker(): ReactElement | null {
  const point = useBlockedPoint();
  if (!point) return null;
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[
        styles.blocker,
        { left: point.pageX - DOUBLE_TAP_RADIUS, top: point.pageY - DOUBLE_TAP_RADIUS }
      ]}
    />
  );
}

const styles = StyleSheet.create({
  blocker: { position: "absolute", width: 2 * DOUBLE_TAP_RADIUS, height: 2 * DOUBLE_TAP_RADIUS }
});
