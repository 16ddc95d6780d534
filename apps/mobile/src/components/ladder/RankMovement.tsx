import type { ReactElement } from "react";

import { AppText, Icon, Row, type TextColor } from "../ui";

interface RankMovementProps {
  /** Positive for ranks gained. */
  movement: number;
  text: string | number;
  color?: TextColor;
}

export function RankMovement({ movement, text, color }: RankMovementProps): ReactElement {
  const textColor = color ?? (movement === 0 ? "muted" : movement > 0 ? "success" : "danger");
  return (
    <Row gap="none">
      {movement !== 0 && <Icon name={movement > 0 ? "arrow-up" : "arrow-down"} size={16} color={textColor} />}
      <AppText variant="label" color={textColor}>
        {text}
      </AppText>
    </Row>
  );
}
