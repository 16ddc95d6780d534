import { use, useLayoutEffect, type ReactElement } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { KeyboardAvoidingLayer } from "./keyboardLayout";
import type { ModalLayerProps } from "./ModalLayerProps";
import { IsTopOverlayContext } from "./overlays";

export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactElement {
  const isTop = use(IsTopOverlayContext);
  // KeyboardAvoidingView ignores a keyboard that is already open, which would cover the sheet. A layout
  // effect runs before the focus event of an `autoFocus` field in `children`, so that field keeps its focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <KeyboardAvoidingLayer
      role="dialog"
      aria-label={label}
      // View, unlike Pressable, does not map `aria-modal` to this prop.
      accessibilityViewIsModal={isTop}
      aria-hidden={!isTop}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </KeyboardAvoidingLayer>
  );
}
