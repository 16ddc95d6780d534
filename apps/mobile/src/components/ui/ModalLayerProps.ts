import type { ReactNode } from "react";

/** A full-window layer that takes the focus and closes on Android's back button or Escape. */
export interface ModalLayerProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}
