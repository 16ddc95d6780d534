import { MAX_SCORE, MAX_TIME_LIMIT_MIN, type Scoring } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useAppState } from "../../providers/AppProvider";
import { Column, SegmentedControl, Stepper } from "../ui";

const DEFAULT_TIME_LIMIT_MIN = 4;

interface ScoringFieldsProps {
  scoring: Scoring;
  onChange(scoring: Scoring): void;
}

export function ScoringStepper({ scoring, onChange }: ScoringFieldsProps): ReactElement {
  return "pointsToWin" in scoring ? (
    <Stepper
      key="points"
      label="Points to win"
      value={scoring.pointsToWin}
      min={1}
      max={MAX_SCORE}
      onChange={(pointsToWin) => onChange({ pointsToWin })}
    />
  ) : (
    <Stepper
      key="time"
      label="Minutes per match"
      description="The score at the end stands"
      value={scoring.timeLimitMin}
      min={1}
      max={MAX_TIME_LIMIT_MIN}
      onChange={(timeLimitMin) => onChange({ timeLimitMin })}
    />
  );
}

export function ScoringFields({ scoring, onChange }: ScoringFieldsProps): ReactElement {
  const pointsToWin = useAppState((state) => state.settings.defaultPointsToWin);
  const isTimed = "timeLimitMin" in scoring;

  function changeMode(isNextTimed: boolean): void {
    const defaultScoring = isNextTimed ? { timeLimitMin: DEFAULT_TIME_LIMIT_MIN } : { pointsToWin };
    onChange(isNextTimed === isTimed ? scoring : defaultScoring);
  }

  return (
    <Column>
      <SegmentedControl
        label="Scoring mode"
        isLabelHidden
        options={[
          { value: false, label: "Points" },
          { value: true, label: "Time limit" }
        ]}
        value={isTimed}
        onChange={changeMode}
      />
      <ScoringStepper scoring={scoring} onChange={onChange} />
    </Column>
  );
}
