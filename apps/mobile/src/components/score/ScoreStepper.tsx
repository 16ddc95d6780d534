import { MAX_SCORE } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useLayout } from "../../layout/useLayout";
import { createStyleHook, radius, touchSize } from "../../theme";
import { AppText, Row, Touchable } from "../ui";
import { KEY_INSET, ScoreKey } from "./ScoreKey";

/** Above this text size, two digits no longer fit between the two keys on a phone. */
const MAX_INLINE_FONT_SCALE = 1.1;

interface ScoreStepperProps {
  playerName: string;
  score: number;
  /** Replaces the score, which a forfeit does not have. */
  forfeitMark: "W" | "L" | undefined;
  isLeading: boolean;
  /** True while the keypad edits this score. */
  isActive: boolean;
  onActivate(): void;
  onStep(delta: 1 | -1): void;
}

export function ScoreStepper({
  playerName,
  score,
  forfeitMark,
  isLeading,
  isActive,
  onActivate,
  onStep
}: ScoreStepperProps): ReactElement {
  const styles = useStyles();
  const { isTablet, isShort, fontScale } = useLayout();
  const isInline = isTablet || isShort || fontScale <= MAX_INLINE_FONT_SCALE;
  const isOutOfRange = !forfeitMark && score > MAX_SCORE;
  const keyStyle = [styles.key, (isTablet || !isInline) && styles.flexible, isShort && styles.short];
  const scoreField = (
    <Touchable
      label={`Score of ${playerName}: ${forfeitMark ? "none" : score}`}
      onPress={onActivate}
      style={[
        styles.field,
        isInline && styles.flexible,
        isShort && styles.short,
        isActive && styles.activeField
      ]}
    >
      <AppText
        variant={isTablet && !isShort ? "timer" : isOutOfRange && isInline ? "title" : "score"}
        color={isOutOfRange ? "danger" : isLeading ? "accentText" : "text"}
        numberOfLines={1}
      >
        {forfeitMark ?? score}
      </AppText>
    </Touchable>
  );
  return (
    <>
      {!isInline && scoreField}
      <Row gap="none" align="stretch">
        <ScoreKey
          label={`Remove a point from ${playerName}`}
          icon="remove"
          isDisabled={score === 0}
          onPress={() => onStep(-1)}
          style={keyStyle}
        />
        {isInline && scoreField}
        <ScoreKey
          label={`Add a point to ${playerName}`}
          icon="add"
          isDisabled={score >= MAX_SCORE}
          onPress={() => onStep(1)}
          style={keyStyle}
        />
      </Row>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  key: { minHeight: touchSize.primary, backgroundColor: colors.sheet },
  // Yoga adds a flex share to `minWidth`, which would make the keys wider than the score.
  flexible: { flex: 1, minWidth: 0 },
  short: { minHeight: touchSize.standard },
  field: {
    minHeight: touchSize.primary,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: KEY_INSET,
    borderColor: colors.card,
    borderRadius: radius.md + KEY_INSET
  },
  activeField: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint }
}));
