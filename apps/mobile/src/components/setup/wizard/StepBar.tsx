import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "../../../layout/useLayout";
import { spacing, touchSize } from "../../../theme";
import { AppText, ProgressBar, Row, Touchable } from "../../ui";
import { STEPS } from "./steps";

/** The window width that the short titles need at the default text size. */
const SHORT_TITLES_MIN_WIDTH = 350;

interface StepBarProps {
  stepIndex: number;
  onSelect(stepIndex: number): void;
}

export function StepBar({ stepIndex, onSelect }: StepBarProps): ReactElement {
  const { width, fontScale, isTablet } = useLayout();
  const hasTitles = width >= SHORT_TITLES_MIN_WIDTH * fontScale;
  return (
    <Row role="tablist" aria-label="Steps" gap="xs">
      {STEPS.map(({ title, shortTitle }, index) => (
        <Touchable
          key={title}
          role="tab"
          label={title}
          isSelected={index === stepIndex}
          onPress={() => onSelect(index)}
          style={styles.step}
        >
          <ProgressBar fraction={Number(index <= stepIndex)} />
          {hasTitles && (
            <AppText
              variant={isTablet ? "label" : "caption"}
              color={index === stepIndex ? "accentText" : "muted"}
              align="center"
              numberOfLines={1}
            >
              {isTablet ? title : shortTitle}
            </AppText>
          )}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, minHeight: touchSize.standard, justifyContent: "center", gap: spacing.xs }
});
