import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AccentProvider, spacing } from "../../../theme";
import { AppText, Card, IconButton } from "../../ui";
import type { PoolEditor } from "./usePoolEditor";

export function PoolSelectionBar({
  editor: { selectedZone, names, clearSelection }
}: {
  editor: PoolEditor;
}): ReactElement | null {
  if (!selectedZone) return null;
  return (
    <AccentProvider accentIndex={selectedZone.sideIndex}>
      <Card isHighlighted padding="none" style={styles.bar}>
        <AppText role="alert" aria-live="polite" variant="label" flex>
          Tap a player to swap with {names.getShortName(selectedZone.playerId)}, or tap “Move here”
        </AppText>
        <IconButton icon="close" label="Cancel the move" onPress={clearSelection} />
      </Card>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    margin: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs
  }
});
