import { memo, type ReactElement } from "react";

import { useStableCallback } from "../../hooks/common/useStableCallback";
import { useLayout, type Layout } from "../../layout/useLayout";
import { touchSize } from "../../theme";
import { Row } from "../ui";
import { ScoreKey } from "./ScoreKey";

/** Seven rows, 21 scores on a phone, are the most that a 740 dp screen shows without scrolling. */
const MAX_ROW_COUNT = 7;
const MIN_COMPACT_ROW_COUNT = 6;
const COMPACT_KEY_HEIGHT = 44;

function getColumnCount({ isTablet, isShort }: Layout): number {
  return isTablet || isShort ? 6 : 3;
}

export function canShowLosingScores(pointsToWin: number, layout: Layout): boolean {
  return pointsToWin <= getColumnCount(layout) * MAX_ROW_COUNT;
}

interface LosingScoreGridProps {
  playerName: string;
  pointsToWin: number;
  selectedScore: number | undefined;
  onSelect(score: number): void;
}

type LosingScoreKeyProps = Pick<LosingScoreGridProps, "playerName" | "onSelect"> & {
  columnCount: number;
  isCompact: boolean;
  score: number;
  isSelected: boolean;
};

const LosingScoreKey = memo(function LosingScoreKey({
  playerName,
  columnCount,
  isCompact,
  onSelect,
  score,
  isSelected
}: LosingScoreKeyProps): ReactElement {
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
  playerName,
  pointsToWin,
  selectedScore,
  onSelect
}: LosingScoreGridProps): ReactElement {
  const selectScore = useStableCallback(onSelect);
  const layout = useLayout();
  const columnCount = getColumnCount(layout);
  const isCompact = layout.isShort || Math.ceil(pointsToWin / columnCount) >= MIN_COMPACT_ROW_COUNT;
  return (
    <Row role="radiogroup" aria-label={`Losing score of ${playerName}`} gap="none" wrap>
      {Array.from({ length: pointsToWin }, (_, score) => (
        <LosingScoreKey
          key={score}
          playerName={playerName}
          columnCount={columnCount}
          isCompact={isCompact}
          score={score}
          isSelected={score === selectedScore}
          onSelect={selectScore}
        />
      ))}
    </Row>
  );
}
