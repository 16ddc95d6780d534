import type { ReactElement, Ref } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";

import { spacing } from "../../theme";

/** The padding of a screen's scrolling content; the bottom lets the last item scroll clear of a toast. */
export const CONTENT_PADDING = { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: 96 };

export interface ScrollPaneProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A padded, vertically scrolling column of sections. */
export function ScrollPane({ contentContainerStyle, ...scrollProps }: ScrollPaneProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.pane}
      {...scrollProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ pane: { flex: 1 }, content: { ...CONTENT_PADDING, gap: spacing.xl } });
