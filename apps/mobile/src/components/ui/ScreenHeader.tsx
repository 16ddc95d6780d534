import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "../../layout/useLayout";
import { navigateBack } from "../../navigation/navigateBack";
import { spacing } from "../../theme";
import { AppText } from "./AppText";
import { DocumentEffects } from "./DocumentEffects";
import { IconButton } from "./IconButton";
import { SavingIndicator } from "./SavingIndicator";
import { Column, Row } from "./Stacks";

/** The characters that fit between two actions and the back button of a phone, at the default text size. */
const MAX_LARGE_TITLE_LENGTH = 17;

export interface ScreenHeaderProps {
  title: string;
  /** Replaces `title` in the browser's history, which outlives the data and may be synced to an account. */
  documentTitle?: string;
  subtitle?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  /** `IconButton`s. */
  actions?: ReactNode;
  onBack?(): void;
}

export function ScreenHeader({
  title,
  documentTitle = title,
  subtitle,
  leading,
  actions,
  onBack = navigateBack
}: ScreenHeaderProps): ReactElement {
  const { isTablet, fontScale, hasLargeText } = useLayout();
  const isCompact = !isTablet && (hasLargeText || title.length * fontScale > MAX_LARGE_TITLE_LENGTH);
  return (
    <Row gap="none" style={styles.header}>
      {leading ?? <IconButton icon="arrow-back" label="Go back" onPress={onBack} />}
      <Column gap="none" flex>
        <AppText variant={isCompact ? "section" : "title"} headingLevel={1} numberOfLines={isCompact ? 2 : 1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant={isCompact && hasLargeText ? "caption" : "body"} color="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <DocumentEffects title={documentTitle} />
      <SavingIndicator />
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 66, paddingLeft: spacing.xs, paddingRight: spacing.sm, paddingVertical: spacing.sm }
});
