import { useIsFocused, useNavigation } from "expo-router";
import { useEffect } from "react";
import { Platform } from "react-native";

import { useHardwareBack } from "./useHardwareBack";

/**
 * For a screen with steps. While `hasPreviousStep`, Android's back button calls `onBack`, and the iOS back
 * swipe is disabled, because it can only pop the whole screen.
 */
export function useStepBack(hasPreviousStep: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  useHardwareBack(useIsFocused() && hasPreviousStep, onBack);
  useEffect(() => {
    if (!hasPreviousStep || Platform.OS !== "ios") return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [hasPreviousStep, navigation]);
}
