import { router } from "expo-router";
import { useState } from "react";

import { requestConfirmation, showToast } from "../../state/feedback";
import { useAction } from "../common/useAction";

interface DeletionRequest {
  recordName: string;
  /** What will be lost. */
  message: string;
  deleteRecord(): Promise<unknown>;
  /** The screen to show afterwards. */
  nextPath: string;
}

interface Deletion {
  /** While true, a missing record is the expected result and the screen is closing. */
  isConfirmed: boolean;
  requestDeletion(request: DeletionRequest): Promise<void>;
}

/** Confirms and deletes the record that the calling screen shows, then leaves that screen. */
export function useDeletion(): Deletion {
  const { runAction } = useAction();
  const [isConfirmed, setIsConfirmed] = useState(false);

  async function requestDeletion({
    recordName,
    message,
    deleteRecord,
    nextPath
  }: DeletionRequest): Promise<void> {
    const confirmation = {
      title: `Delete ${recordName}?`,
      message,
      confirmLabel: "Delete",
      isDestructive: true
    };
    if (!(await requestConfirmation(confirmation))) return;
    setIsConfirmed(true);
    if (!(await runAction(deleteRecord))) return setIsConfirmed(false);
    router.dismissTo(nextPath);
    showToast({ message: `${recordName} deleted` });
  }

  return { isConfirmed, requestDeletion };
}
