import type { ReactElement } from "react";

import { AppText, Icon, Row } from "../ui";

/** "up 2", "down 1", "unchanged", or "new" for a player who had no rank before the latest session. */
export function describeTrend(rankChange: number | undefined): string {
  if (rankChange === undefined) return "new";
  return rankChange === 0 ? "unchanged" : `${rankChange > 0 ? "up" : "down"} ${Math.abs(rankChange)}`;
}

export function TrendMark({ rankChange }: { rankChange: number | undefined }): ReactElement {
  if (rankChange === undefined) {
    return (
      <AppText variant="caption" color="accentText">
        New
      </AppText>
    );
  }
  if (rankChange === 0) return <Icon name="remove" size={14} color="muted" />;
  const color = rankChange > 0 ? "success" : "danger";
  return (
    <Row gap="none">
      <Icon name={rankChange > 0 ? "arrow-up" : "arrow-down"} size={14} color={color} />
      <AppText variant="caption" color={color}>
        {Math.abs(rankChange)}
      </AppText>
    </Row>
  );
}
