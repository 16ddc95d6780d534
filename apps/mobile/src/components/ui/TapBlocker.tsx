import { useEffect, type ReactElement } from "react";
import { StyleSheet, View, type NativeTouchEvent } from "react-native";
import { create } from "zustand";

const DOUBLE_TAP_TIMEOUT_MS = 500;
/** A tap this soon after a control appears cannot have been aimed at it. */
const REACTION_TIME_MS = 300;
const DOUBLE_TAP_RADIUS = 48;

type TapPoint = Pick<NativeTouchEvent, "pageX" | "pageY">;

/** `point` is that of the latest tap, for as long as another could make it a double tap. */
const useLastTap = create<{ point?: TapPoint; isBlocked?: boolean }>(() => ({}));
let timer: ReturnType<typeof setTimeout> | undefined;

/**
 * With `isBlocked`, taps around the point are absorbed for `timeoutMs`. A tap without coordinates (a keyboard
 * or screen reader activation) only ends the previous blocking.
 */
export function recordTap(
  { pageX, pageY }: Partial<TapPoint> = {},
  isBlocked = false,
  timeoutMs = DOUBLE_TAP_TIMEOUT_MS
): void {
  clearTimeout(timer);
  const point = pageX && pageY ? { pageX, pageY } : undefined;
  useLastTap.setState({ point, isBlocked });
  if (point) timer = setTimeout(() => recordTap(), timeoutMs);
}

function blockLastTap(): void {
  const { point, isBlocked } = useLastTap.getState();
  if (point && !isBlocked) recordTap(point, true, REACTION_TIME_MS);
}

/** For a screen or a sheet: when a tap mounts or unmounts it, a second tap does not reach what has appeared. */
export function useDoubleTapGuard(): void {
  useEffect(() => {
    blockLastTap();
    return blockLastTap;
  }, []);
}

/** Must be the last child of a view that fills the window. */
export function TapBlocker(): ReactElement | null {
  const point = useLastTap((tap) => (tap.isBlocked ? tap.point : undefined));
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
