import { use, type ReactElement } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";

import { useHardwareBack } from "../../hooks/common/useHardwareBack";
import type { ModalLayerProps } from "./ModalLayerProps";
import { IsTopOverlayContext } from "./overlays";

export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactElement {
  const isTop = use(IsTopOverlayContext);
  useHardwareBack(isTop, onClose);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="dialog"
      aria-label={label}
      aria-modal={isTop}
      aria-hidden={!isTop}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
