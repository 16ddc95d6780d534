import { router } from "expo-router";
import type { ReactElement } from "react";

import { useLayout } from "../../layout/useLayout";
import { paths } from "../../navigation/paths";
import { createStyleHook } from "../../theme";
import { AppText, Column, Icon, PressableCard, Row, type IconName } from "../ui";

const TILE_MIN_WIDTH = 140;

interface StartTileProps {
  icon: IconName;
  title: string;
  description: string;
  path: string;
  isPrimary?: boolean;
}

function StartTile({ icon, title, description, path, isPrimary }: StartTileProps): ReactElement {
  const styles = useStyles();
  const { fontScale, hasLargeText } = useLayout();
  return (
    <PressableCard
      label={title}
      padding="compact"
      onPress={() => router.navigate(path)}
      style={[
        styles.tile,
        { flexBasis: TILE_MIN_WIDTH * fontScale },
        hasLargeText && styles.inline,
        isPrimary && styles.primary
      ]}
    >
      <Icon name={icon} size={28} color={isPrimary ? "onAccent" : "accentText"} />
      <Column gap="none" flex={hasLargeText}>
        <AppText variant="cardTitle" color={isPrimary ? "onAccent" : "text"}>
          {title}
        </AppText>
        <AppText variant="caption" color={isPrimary ? "onAccent" : "muted"}>
          {description}
        </AppText>
      </Column>
    </PressableCard>
  );
}

interface StartActionsProps {
  groupId?: string;
  /** False while another action is the screen's main one. */
  isProminent: boolean;
}

export function StartActions({ groupId, isProminent }: StartActionsProps): ReactElement {
  return (
    <Row wrap gap="md" align="stretch">
      <StartTile
        icon="flash"
        title="Quick tournament"
        description="Start playing at once"
        path={paths.toQuickSetup(groupId)}
        isPrimary={isProminent}
      />
      <StartTile
        icon="git-network-outline"
        title="Full tournament"
        description="Pools, then a bracket"
        path={paths.toFullSetup(groupId)}
      />
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { flexGrow: 1 },
  inline: { flexDirection: "row", alignItems: "center" },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent }
}));
