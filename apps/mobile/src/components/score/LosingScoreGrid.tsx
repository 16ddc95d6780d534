import { memo, type ReactElement } from "react";

import { useStableCallback } from "../../hooks/common/useStableCallback";
import { touchSize } from "../../theme";
import { Row } from "../ui";
import { ScoreKey } from "./ScoreKey";

/** Seven rows, 21 scores on a phone, are the most that a 740 dp screen shows without scrolling. */
const MAX_ROW_COUNT = 7;
const MIN_COMPACT_ROW_COUNT = 6;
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

type LosingScoreKeyProps = Omit<LosingScoreGridProps, "selectedScore"> & {
  score: number;
  isSelected: boolean;
};

const LosingScoreKey = memo(function LosingScoreKey({
  playerName,
  pointsToWin,
  isTablet,
  onSelect,
  score,
  isSelected
}: LosingScoreKeyProps): ReactElement {
  const columnCount = getColumnCount(isTablet);
  const isCompact = Math.ceil(pointsToWin / columnCount) >= MIN_COMPACT_ROW_COUNT;
  return (
    <ScoreKey
      role="radio"
      label={`${playerName} loses with ${score}`}
      text={score}
      isSelected={isSelected}
      onPress={() => onSelect(score)}
      style={{
        width: `${Math.floor(10_000 / columnCount) / 100}%`,
        minWidth: 0,
        minHeight: isCompact ? COMPACT_KEY_HEIGHT : touchSize.primary
      }}
    />
  );
});

export function LosingScoreGrid({
  selectedScore,
  onSelect,
  ...keyProps
}: LosingScoreGridProps): ReactElement {
  const selectScore = useStableCallback(onSelect);
  return (
    <Row role="radiogroup" aria-label={`Losing score of ${keyProps.playerName}`} gap="none" wrap>
      {Array.from({ length: keyProps.pointsToWin }, (_, score) => (
        <LosingScoreKey
          key={score}
          {...keyProps}
          score={score}
          isSelected={score === selectedScore}
          onSelect={selectScore}
        />
      ))}
    </Row>
  );
}
