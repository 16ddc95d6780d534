import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "../../layout/useLayout";
import { radius } from "../../theme";
import { AppText, useToneStyles } from "../ui";

const WIDTH = 26;

export function ResultMark({ isWin }: { isWin: boolean }): ReactElement {
  const tone = isWin ? "success" : "danger";
  const width = WIDTH * useLayout().fontScale;
  return (
    <AppText
      variant="caption"
      color={tone}
      align="center"
      style={[styles.mark, useToneStyles()[tone], { width }]}
    >
      {isWin ? "W" : "L"}
    </AppText>
  );
}

const styles = StyleSheet.create({
  mark: {
    flexShrink: 0,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: radius.sm,
    overflow: "hidden",
    fontWeight: "700"
  }
});
