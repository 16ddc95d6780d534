import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme";
import { AppText } from "../ui";

export function ListHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="section" headingLevel={2} style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.sm } });
