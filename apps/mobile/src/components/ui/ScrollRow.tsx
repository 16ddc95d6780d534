import { Children, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "../../theme";

const PREVIOUS_ITEM_VISIBLE_WIDTH = 96;

interface ScrollRowProps {
  role: "tablist" | "radiogroup";
  label: string;
  /** The child at this index is scrolled into view. */
  selectedIndex: number;
  children: ReactNode;
}

/** One line of choices that scrolls sideways, from edge to edge of its padded container. */
export function ScrollRow({ role, label, selectedIndex, children }: ScrollRowProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const rowRef = useRef<View>(null);
  const selectedRef = useRef<View>(null);

  useEffect(() => {
    if (!rowRef.current) return;
    selectedRef.current?.measureLayout(rowRef.current, (x) =>
      scrollRef.current?.scrollTo({ x: Math.max(0, x - PREVIOUS_ITEM_VISIBLE_WIDTH), animated: false })
    );
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View ref={rowRef} role={role} aria-label={label} collapsable={false} style={styles.row}>
        {Children.map(children, (child, index) => (
          <View ref={index === selectedIndex ? selectedRef : undefined} collapsable={false}>
            {child}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  row: { flexDirection: "row", gap: spacing.sm, paddingHorizontal: spacing.lg }
});
