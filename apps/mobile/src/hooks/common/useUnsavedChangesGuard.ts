import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { requestDiscard } from "./requestDiscard";
import { useNavigatorBack } from "./useHardwareBack";
import { useUnloadGuard } from "./useUnloadGuard";

/**
 * Asks before the screen is left while `hasUnsavedChanges`. Returns a function that disables the guard: call
 * it after a save, before navigating away.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  useUnloadGuard(hasUnsavedChanges);
  useNavigatorBack(useIsFocused() && hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    requestDiscard(!isDisabledRef.current, () => navigation.dispatch(data.action))
  );

  return () => {
    isDisabledRef.current = true;
  };
}
