import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing, touchSize } from "../../theme";
import { AppText } from "./AppText";
import { PressableCard } from "./Card";
import { Icon } from "./Icon";
import { Column } from "./Stacks";

const STATE_ICONS = {
  radio: ["radio-button-off", "radio-button-on"],
  checkbox: ["square-outline", "checkbox"]
} as const;

interface OptionCardProps {
  title: string;
  /** The consequence of the choice. */
  description: string;
  isSelected: boolean;
  onPress(): void;
  role?: keyof typeof STATE_ICONS;
}

export function OptionIcon({
  role,
  isSelected
}: Required<Pick<OptionCardProps, "role" | "isSelected">>): ReactElement {
  return (
    <Icon
      name={STATE_ICONS[role][Number(isSelected)]}
      size={24}
      color={isSelected ? "accentText" : "muted"}
    />
  );
}

export function OptionCard({
  title,
  description,
  isSelected,
  role = "radio",
  ...touchableProps
}: OptionCardProps): ReactElement {
  return (
    <PressableCard
      {...touchableProps}
      label={`${title}, ${description}`}
      role={role}
      isSelected={isSelected}
      isHighlighted={isSelected}
      style={styles.card}
    >
      <Column gap="none" flex>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText color="muted">{description}</AppText>
      </Column>
      <OptionIcon role={role} isSelected={isSelected} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: touchSize.primary,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.md
  }
});
