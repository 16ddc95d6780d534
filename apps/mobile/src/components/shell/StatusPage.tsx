import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";

import { createStyleHook, spacing } from "../../theme";
import { AppText, Row } from "../ui";
import { Logo } from "./Logo";

/** A page outside the navigation stack, for the states in which no screen can render. */
export function StatusPage({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.page} contentContainerStyle={styles.content}>
      <Row justify="center" gap="none">
        <Logo />
        <AppText variant="title" headingLevel={1}>
          ClassCourt
        </AppText>
      </Row>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: "center", padding: spacing.xxl }
}));
