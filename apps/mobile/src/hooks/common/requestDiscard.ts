import { requestConfirmation } from "../../state/feedback";

const DISCARD_CONFIRMATION = {
  title: "Discard your changes?",
  message: "What you entered here has not been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true
};

/** Calls `discard`, after a confirmation when `hasUnsavedChanges`. */
export async function requestDiscard(hasUnsavedChanges: boolean, discard: () => void): Promise<void> {
  if (!hasUnsavedChanges || (await requestConfirmation(DISCARD_CONFIRMATION))) discard();
}
