import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { requestConfirmation } from "../../state/feedback";
import { useNavigatorBack } from "./useHardwareBack";

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: "Discard your changes?",
    message: "What you entered here has not been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true
  });
}

/**
 * Asks before the screen is left while `hasUnsavedChanges`. Returns a function that lifts the guard: call
 * it after a save, before navigating away.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isLiftedRef = useRef(false);

  useNavigatorBack(useIsFocused() && hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLiftedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isLiftedRef.current = true;
  };
}
