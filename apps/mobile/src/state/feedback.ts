import { create } from "zustand";

export interface Toast {
  message: string;
  /** A second line, such as the next match on the freed court. */
  detail?: string;
  tone?: "danger";
  action?: { label: string; onPress(): void };
}

interface Confirmation {
  title: string;
  /** For a destructive action, what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface FeedbackState {
  toast?: Toast;
  confirmation?: Confirmation & { resolve(isConfirmed: boolean): void };
}

/** Transient messages. They outlive the screen that raised them and are never stored. */
export const useFeedback = create<FeedbackState>(() => ({}));

export function showToast(toast: Toast): void {
  useFeedback.setState({ toast });
}

export function dismissToast(): void {
  useFeedback.setState({ toast: undefined });
}

/** Dismisses the toast first, so that a double tap runs its action once. */
export function runToastAction(): void {
  const action = useFeedback.getState().toast?.action;
  dismissToast();
  action?.onPress();
}

/** Opens a confirmation sheet. Resolves to false when it is cancelled or replaced by another. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useFeedback.getState().confirmation?.resolve(false);
  return new Promise((resolvePromise) => {
    function resolve(isConfirmed: boolean): void {
      useFeedback.setState({ confirmation: undefined });
      resolvePromise(isConfirmed);
    }
    useFeedback.setState({ confirmation: { ...confirmation, resolve } });
  });
}
