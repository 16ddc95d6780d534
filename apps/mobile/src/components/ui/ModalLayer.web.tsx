import { use, type ReactElement } from "react";
import { Modal } from "react-native";

import type { ModalLayerProps } from "./ModalLayerProps";
import { IsTopOverlayContext } from "./overlays";

export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactElement {
  return (
    <Modal transparent aria-label={label} aria-hidden={!use(IsTopOverlayContext)} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
