import type { App } from "../../state/createApp";
import { showToast, type Toast } from "../../state/feedback";
import { showErrorToast } from "./useAction";

/** Confirms a saved change with haptics and a toast whose action calls `undo`. */
export function showUndoToast(
  app: App,
  toast: Pick<Toast, "message" | "detail">,
  undo: () => Promise<unknown>
): void {
  app.services.haptics.signalSuccess();
  showToast({
    ...toast,
    action: {
      label: "Undo",
      onPress: () => void undo().then(() => showToast({ message: "Change undone" }), showErrorToast)
    }
  });
}
