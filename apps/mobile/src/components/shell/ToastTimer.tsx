import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { dismissToast, useFeedback } from "../../state/feedback";

const TOAST_DURATION_MS = 5_000;
const ACTION_TOAST_DURATION_MS = 12_000;

/** Announces each toast, and dismisses it after a delay unless it reports an error. */
export function ToastTimer(): null {
  const toast = useFeedback((state) => state.toast);
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility([toast.message, toast.detail].join(" "));
    if (toast.tone === "danger") return undefined;
    const timer = setTimeout(dismissToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return null;
}
