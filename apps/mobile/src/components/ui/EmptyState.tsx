import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createStyleHook, radius, spacing } from "../../theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Stacks";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Names the next step. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="lg" style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={32} color="accentText" />
      </View>
      <Column gap="xs">
        <AppText variant="section" align="center" headingLevel={2}>
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {message}
        </AppText>
      </Column>
      {children ? <Column gap="sm">{children}</Column> : null}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { width: "100%", maxWidth: 400, alignSelf: "center", paddingVertical: spacing.xxl },
  iconCircle: {
    width: 72,
    height: 72,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint
  }
}));
