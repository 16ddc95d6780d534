import type { Group } from "@classcourt/domain";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme";
import { Card, ListRow } from "../ui";
import { StartingOrderSheet } from "./StartingOrderSheet";

interface StartingOrderCardProps {
  group: Group;
  onManualReorder(): void;
}

export function StartingOrderCard({ group, onManualReorder }: StartingOrderCardProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card padding="none" style={styles.card}>
      <ListRow
        icon="swap-vertical"
        title="Starting order"
        description="Set it before the first challenge"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <StartingOrderSheet
          group={group}
          onManualReorder={onManualReorder}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm } });
