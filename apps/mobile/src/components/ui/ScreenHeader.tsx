import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { navigateBack } from "../../navigation/navigateBack";
import { spacing } from "../../theme";
import { AppText } from "./AppText";
import { DocumentEffects } from "./DocumentEffects";
import { IconButton } from "./IconButton";
import { SavingIndicator } from "./SavingIndicator";
import { Column, Row } from "./Stacks";

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  /** `IconButton`s. */
  actions?: ReactNode;
  onBack?(): void;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
  onBack = navigateBack
}: ScreenHeaderProps): ReactElement {
  return (
    <Row gap="none" style={styles.header}>
      {leading ?? <IconButton icon="arrow-back" label="Go back" onPress={onBack} />}
      <Column gap="none" flex>
        <AppText variant="title" headingLevel={1} numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText color="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <DocumentEffects title={title} />
      <SavingIndicator />
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingLeft: spacing.xs, paddingRight: spacing.sm, paddingVertical: spacing.xs }
});
