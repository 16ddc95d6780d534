import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { paths } from "../../navigation/paths";
import { spacing, touchSize } from "../../theme";
import { AppText, Icon, Row, Touchable, type IconName } from "../ui";

export function ShortcutBar({ groupId }: { groupId?: string }): ReactElement {
  const shortcuts: { label: string; icon: IconName; path: string }[] = [
    { label: "Challenges", icon: "swap-vertical", path: paths.toChallenges(groupId) },
    { label: "Cycles", icon: "podium-outline", path: paths.toCycles(groupId) },
    { label: "Import", icon: "download-outline", path: paths.toImportExport(groupId) },
    { label: "Backups", icon: "archive-outline", path: paths.backups }
  ];
  return (
    <Row gap="xs" wrap style={styles.bar}>
      {shortcuts.map(({ label, icon, path }) => (
        <Touchable key={label} label={label} onPress={() => router.navigate(path)} style={styles.shortcut}>
          <Icon name={icon} size={24} color="accentText" />
          <AppText variant="caption">{label}</AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { margin: -spacing.sm },
  shortcut: {
    flexGrow: 1,
    minHeight: touchSize.primary,
    alignItems: "center",
    justifyContent: "center",
    gap: 2
  }
});
