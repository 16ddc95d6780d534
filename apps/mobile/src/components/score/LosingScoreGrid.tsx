import type { ReactElement } from "react";

import { touchSize } from "../../theme";
import { Row } from "../ui";
import { ScoreKey } from "./ScoreKey";

/** Seven rows, 21 scores on a phone, are the most that a 740 dp screen shows without scrolling. */
const MAX_ROW_COUNT = 7;
const COMPACT_KEY_HEIGHT = 44;

function getColumnCount(isTablet: boolean): number {
  return isTablet ? 6 : 3;
}

export function canShowLosingScores(pointsToWin: number, isTablet: boolean): boolean {
  return pointsToWin <= getColumnCount(isTablet) * MAX_ROW_COUNT;
}

interface LosingScoreGridProps {
  playerName: string;
  pointsToWin: number;
  selectedScore: number | undefined;
  isTablet: boolean;
  onSelect(score: number): void;
}

export function LosingScoreGrid({
  playerName,
  pointsToWin,
  selectedScore,
  isTablet,
  onSelect
}: LosingScoreGridProps): ReactElement {
  const columnCount = getColumnCount(isTablet);
  const isCompact = Math.ceil(pointsToWin / columnCount) === MAX_ROW_COUNT;
  const keyStyle = {
    width: `${Math.floor(10_000 / columnCount) / 100}%`,
    minWidth: 0,
    minHeight: isCompact ? COMPACT_KEY_HEIGHT : touchSize.primary
  } as const;
  return (
    <Row role="radiogroup" aria-label={`Losing score of ${playerName}`} gap="none" wrap>
      {Array.from({ length: pointsToWin }, (_, score) => (
        <ScoreKey
          key={score}
          role="radio"
          label={`${playerName} loses with ${score}`}
          text={score}
          isSelected={score === selectedScore}
          onPress={() => onSelect(score)}
          style={keyStyle}
        />
      ))}
    </Row>
  );
}
