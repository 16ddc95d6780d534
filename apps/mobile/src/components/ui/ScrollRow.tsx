import { Children, useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "../../theme";

interface ScrollRowProps {
  role: "tablist" | "radiogroup";
  label: string;
  /** The child at this index is scrolled to the centre. */
  selectedIndex: number;
  children: ReactNode;
}

/** One line of choices that scrolls sideways, from edge to edge of its padded container. */
export function ScrollRow({ role, label, selectedIndex, children }: ScrollRowProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const rowRef = useRef<View>(null);
  const selectedRef = useRef<View>(null);
  const [viewportWidth, setViewportWidth] = useState(0);

  useEffect(() => {
    if (!rowRef.current || viewportWidth === 0) return;
    selectedRef.current?.measureLayout(rowRef.current, (x, _y, width) =>
      scrollRef.current?.scrollTo({ x: Math.max(0, x + (width - viewportWidth) / 2), animated: false })
    );
  }, [selectedIndex, viewportWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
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
