import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "./useLayout";

/** The width of a screen's content: that of the window, less the insets of a phone in landscape. */
export function useSafeWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return useLayout().width - left - right;
}
