import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme";
import { AppText } from "./AppText";
import { Column, Row } from "./Stacks";

interface SectionProps {
  title: string;
  description?: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps): ReactElement {
  const hasTallAction = Boolean(action) && !description;
  return (
    <Column>
      <Row style={hasTallAction && styles.actionRow}>
        <Column gap="none" flex style={hasTallAction && styles.title}>
          <AppText variant="section" headingLevel={2}>
            {title}
          </AppText>
          {description ? <AppText color="muted">{description}</AppText> : null}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}

// A control is taller than the title, and must not change the spacing of the sections.
const styles = StyleSheet.create({
  actionRow: { marginVertical: -spacing.sm },
  title: { paddingVertical: spacing.sm }
});
