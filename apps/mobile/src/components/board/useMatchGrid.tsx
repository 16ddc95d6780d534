import type { Match } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useLayout } from "../../layout/useLayout";
import { renderGridRows } from "./gridRows";
import { MatchCard } from "./MatchCard";

/** Two cards fit across a phone. */
const MIN_CARD_WIDTH = { phone: 148, tablet: 190, large: 260 };

export function useMinCardWidth(isLarge = false): number {
  const { isTablet, fontScale } = useLayout();
  return MIN_CARD_WIDTH[isLarge ? "large" : isTablet ? "tablet" : "phone"] * fontScale;
}

/** Returns a function that renders matches as `BoardList` rows of `width` dp. */
export function useMatchGrid(width: number, isLarge = false): (matches: readonly Match[]) => ReactElement[] {
  const minCellWidth = useMinCardWidth(isLarge);
  return (matches) =>
    renderGridRows(matches, { width, minCellWidth }, (match, cellWidth) => (
      <MatchCard key={match.id} match={match} width={cellWidth} isLarge={isLarge} />
    ));
}
