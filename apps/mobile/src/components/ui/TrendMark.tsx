import type { ReactElement } from "react";

import { AppText, type TextColor } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Stacks";

/** "up 2", "down 1", "unchanged", or "new" for a player who had no previous rank. */
export function describeTrend(rankChange: number | undefined): string {
  if (rankChange === undefined) return "new";
  return rankChange === 0 ? "unchanged" : `${rankChange > 0 ? "up" : "down"} ${Math.abs(rankChange)}`;
}

interface TrendArrowProps {
  /** Positive for ranks gained. 0 has no arrow. */
  rankChange: number;
  /** Defaults to the absolute value of `rankChange`. */
  text?: string;
  color?: TextColor;
  isCompact?: boolean;
}

export function TrendArrow({ rankChange, text, color, isCompact }: TrendArrowProps): ReactElement {
  const textColor = color ?? (rankChange === 0 ? "muted" : rankChange > 0 ? "success" : "danger");
  return (
    <Row gap="none">
      {rankChange !== 0 && (
        <Icon
          name={rankChange > 0 ? "arrow-up" : "arrow-down"}
          size={isCompact ? 14 : 16}
          color={textColor}
        />
      )}
      <AppText variant={isCompact ? "caption" : "label"} color={textColor}>
        {text ?? Math.abs(rankChange)}
      </AppText>
    </Row>
  );
}

/** The visual form of `describeTrend`. */
export function TrendMark({ rankChange }: { rankChange: number | undefined }): ReactElement {
  if (rankChange === undefined) {
    return (
      <AppText variant="caption" color="accentText">
        New
      </AppText>
    );
  }
  if (rankChange === 0) return <Icon name="remove" size={14} color="muted" />;
  return <TrendArrow rankChange={rankChange} isCompact />;
}
