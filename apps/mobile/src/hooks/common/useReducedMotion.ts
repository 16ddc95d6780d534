import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

/** True when the system asks for less motion. */
export const useReducedMotion: () => boolean = create<boolean>((setState) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => setState(isEnabled));
  AccessibilityInfo.addEventListener("reduceMotionChanged", (isEnabled) => setState(isEnabled));
  return false;
});
