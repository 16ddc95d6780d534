import { formatOrdinal, MAX_GRADE } from "@classcourt/domain";
import type { ReactElement, ReactNode } from "react";

import { createStyleHook, spacing } from "../../theme";
import { AppText, Column, Figure, Row } from "../ui";

interface GradeSummaryProps {
  title: string;
  positionLabel: string;
  position: number;
  playerCount: number;
  grade: number;
  /** Shown under the position. */
  children?: ReactNode;
}

/** The tinted head of a card: a position, the grade that it gives, and the arithmetic between them. */
export function GradeSummary({
  title,
  positionLabel,
  position,
  playerCount,
  grade,
  children
}: GradeSummaryProps): ReactElement {
  return (
    <Column gap="sm" style={useStyles().summary}>
      <AppText variant="cardTitle" headingLevel={2}>
        {title}
      </AppText>
      <Row align="start" justify="between" wrap>
        <Column gap="none">
          <Figure
            label={positionLabel}
            value={formatOrdinal(position)}
            suffix={`of ${playerCount}`}
            variant="score"
          />
          {children}
        </Column>
        <Column gap="none">
          <Figure label="Grade" value={grade} suffix={`/ ${MAX_GRADE}`} variant="score" color="accentText" />
          <AppText variant="caption" color="muted">
            {`${MAX_GRADE} × (${playerCount} − ${position} + 1) ÷ ${playerCount}`}
          </AppText>
        </Column>
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  summary: { padding: spacing.lg, backgroundColor: colors.accentTint }
}));
