import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Notice } from "../ui";

export function PreviewNotice(): ReactElement {
  return (
    <View style={styles.row}>
      <Notice message="Players appear here after the last pool match." />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.sm } });
