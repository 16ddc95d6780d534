import type { ReactElement } from "react";

import { createStyleHook, radius, spacing, touchSize } from "../../theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { ScrollRow } from "./ScrollRow";
import { Touchable } from "./Touchable";

export interface Tab<Key extends string = string> {
  key: Key;
  label: string;
  icon?: IconName;
  /** Shown beside the label when above 0. */
  count?: number;
  accessibilityLabel?: string;
}

interface TabBarProps<Key extends string> {
  label: string;
  tabs: readonly Tab<Key>[];
  selectedKey: Key;
  onSelect(key: Key): void;
}

export function TabBar<Key extends string>({
  label,
  tabs,
  selectedKey,
  onSelect
}: TabBarProps<Key>): ReactElement {
  return (
    <ScrollRow role="tablist" label={label} selectedIndex={tabs.findIndex(({ key }) => key === selectedKey)}>
      {tabs.map(({ key, ...tab }) => (
        <TabButton key={key} {...tab} tabKey={key} isSelected={key === selectedKey} onSelect={onSelect} />
      ))}
    </ScrollRow>
  );
}

interface TabButtonProps<Key extends string> extends Omit<Tab, "key"> {
  tabKey: Key;
  isSelected: boolean;
  onSelect(key: Key): void;
}

function TabButton<Key extends string>({
  tabKey,
  label,
  icon,
  count,
  accessibilityLabel,
  isSelected,
  onSelect
}: TabButtonProps<Key>): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "onAccent" : "text";
  return (
    <Touchable
      role="tab"
      label={accessibilityLabel ?? label}
      isSelected={isSelected}
      onPress={() => onSelect(tabKey)}
      style={[styles.tab, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="cardTitle" color={color}>
        {label}
      </AppText>
      {count ? (
        <AppText variant="caption" align="center" style={[styles.count, isSelected && styles.selectedCount]}>
          {count}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tab: {
    minHeight: touchSize.standard,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radius.pill,
    backgroundColor: colors.card
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  count: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.lg,
    overflow: "hidden",
    backgroundColor: colors.track
  },
  selectedCount: { backgroundColor: colors.card }
}));
