import { formatFullName } from "@classcourt/domain";
import type { InvalidRosterRow, PlayerRosterRow } from "@classcourt/domain/csv";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing, touchSize } from "../../theme";
import { AppText, Card, Column, Icon, IconButton, Touchable, useToneStyles } from "../ui";
import { describeRowError, describeRowWarning, formatExcerpt } from "./importText";

export function InvalidPreviewRow({ row }: { row: InvalidRosterRow }): ReactElement {
  return (
    <Card padding="none" style={[styles.card, styles.content, useToneStyles().danger]}>
      <Icon name="close-circle-outline" size={24} color="danger" />
      <Column gap="none" flex>
        <AppText variant="cardTitle">
          Line {row.lineNumber} skipped{row.name ? `: ${formatExcerpt(row.name)}` : ""}
        </AppText>
        <AppText>{describeRowError(row.error)}</AppText>
      </Column>
    </Card>
  );
}

interface PlayerPreviewRowProps {
  row: PlayerRosterRow;
  isSelected: boolean;
  onSelect(isSelected: boolean): void;
  onSwap(): void;
}

export function PlayerPreviewRow({ row, isSelected, onSelect, onSwap }: PlayerPreviewRowProps): ReactElement {
  const { player, isNameOrderGuessed } = row;
  const fullName = formatFullName(player);
  const details = `${player.gender} · Level ${player.level}${isNameOrderGuessed ? ` · First name: ${player.firstName}` : ""}`;
  const warning = describeRowWarning(row);
  return (
    <Card padding="none" style={styles.card}>
      <Touchable
        role="checkbox"
        label={[fullName, details, warning].filter(Boolean).join(", ")}
        isSelected={isSelected}
        onPress={() => onSelect(!isSelected)}
        style={[styles.content, styles.checkbox]}
      >
        <Icon
          name={isSelected ? "checkbox" : "square-outline"}
          size={24}
          color={isSelected ? "accentText" : "muted"}
        />
        <Column gap="none" flex>
          <AppText variant="cardTitle" color={isSelected ? "text" : "muted"}>
            {fullName}
          </AppText>
          <AppText color="muted">{details}</AppText>
          {warning ? (
            <AppText variant="label" color="warning">
              {warning}
            </AppText>
          ) : null}
        </Column>
      </Touchable>
      {isNameOrderGuessed && (
        <IconButton
          icon="swap-horizontal"
          color="warning"
          label={`Swap the names of ${fullName}`}
          onPress={onSwap}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", marginTop: spacing.xs },
  content: {
    minHeight: touchSize.primary,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm
  },
  checkbox: { flex: 1, flexDirection: "row", alignItems: "center" }
});
