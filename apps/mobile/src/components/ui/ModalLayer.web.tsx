import { use, useEffect, type ReactElement } from "react";
import { Modal } from "react-native";

import type { ModalLayerProps } from "./ModalLayerProps";
import { IsTopOverlayContext } from "./overlays";
import { restoreFocus } from "./restoreFocus.web";

export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactElement {
  useEffect(() => restoreFocus, []);
  return (
    <Modal transparent aria-label={label} aria-hidden={!use(IsTopOverlayContext)} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
