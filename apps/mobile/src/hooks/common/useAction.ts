import { router } from "expo-router";
import { startTransition, useRef, useState } from "react";

import { getErrorMessage } from "../../messages/getErrorMessage";
import { paths } from "../../navigation/paths";
import { useApp } from "../../providers/AppProvider";
import { showToast, type Toast } from "../../state/feedback";
import { StorageFull } from "../../storage/Store";

/** The next step that `error` offers, if it has one. */
export function getRecoveryAction(error: unknown): Toast["action"] {
  return error instanceof StorageFull
    ? { label: "Free up space", onPress: () => router.navigate(paths.backups) }
    : undefined;
}

/** For commands that may overlap, such as toggles: `command().catch(showErrorToast)`. */
export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: "danger", action: getRecoveryAction(error) });
}

export interface Action {
  /** Resolves to true when `task` succeeded. A call made while another is pending is ignored. Never rejects. */
  runAction(task: () => unknown): Promise<boolean>;
  isPending: boolean;
  /** What the last task threw, for an `ErrorNotice`. */
  error: unknown;
  clearError(): void;
}

/** Runs a button's command once at a time. A failure is a toast, unless the caller shows `error` inline. */
export function useAction(errorDisplay: "toast" | "inline" = "toast"): Action {
  const { haptics } = useApp().services;
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>();

  function reportError(thrown: unknown): false {
    haptics.signalRefusal();
    setError(thrown);
    if (errorDisplay === "toast") showErrorToast(thrown);
    return false;
  }

  async function runAction(task: () => unknown): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    // A task that ends before the next frame then never renders its pending state.
    startTransition(() => setIsPending(true));
    setError(undefined);
    const isSuccess = await new Promise((resolve) => resolve(task())).then(() => true, reportError);
    isRunningRef.current = false;
    setIsPending(false);
    return isSuccess;
  }

  return { runAction, isPending, error, clearError: () => setError(undefined) };
}
