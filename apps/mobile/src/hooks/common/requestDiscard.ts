import { confirmDiscard } from "./useUnsavedChangesGuard";

/** Calls `discard`, after a confirmation when `hasUnsavedChanges`. */
export async function requestDiscard(hasUnsavedChanges: boolean, discard: () => void): Promise<void> {
  if (!hasUnsavedChanges || (await confirmDiscard())) discard();
}
