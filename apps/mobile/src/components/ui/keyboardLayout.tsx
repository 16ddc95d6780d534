import type { ReactElement } from "react";
import { Keyboard, KeyboardAvoidingView, StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { useLayout } from "../../layout/useLayout";

/** The height of a header, one labelled field and a footer. */
const MIN_FORM_HEIGHT = 240;

const useKeyboardHeight = create<number>((setState) => {
  Keyboard.addListener("keyboardDidShow", ({ endCoordinates }) => setState(endCoordinates.height));
  Keyboard.addListener("keyboardDidHide", () => setState(0));
  return 0;
});

/** A full-window view that ends at the keyboard. Its content must apply the bottom safe-area inset itself. */
export function KeyboardAvoidingLayer(viewProps: ViewProps): ReactElement {
  // The keyboard covers the bottom inset, so the offset removes that inset from the padding.
  const { bottom } = useSafeAreaInsets();
  return <KeyboardAvoidingView {...viewProps} behavior="padding" keyboardVerticalOffset={-bottom} />;
}

/** Hidden while it would leave no height for the focused field, as on a phone in landscape. */
export function KeyboardAwareFooter({ style, ...viewProps }: ViewProps): ReactElement {
  const { height } = useLayout();
  const isHidden = useKeyboardHeight(
    (keyboardHeight) => keyboardHeight > 0 && height - keyboardHeight < MIN_FORM_HEIGHT
  );
  return <View {...viewProps} style={[style, isHidden && styles.hidden]} />;
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
