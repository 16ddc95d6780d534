import {
  getMatchDurationMin,
  MAX_CHANGEOVER_MIN,
  MAX_LESSON_MIN,
  MAX_TIME_LIMIT_MIN,
  SIDE_INDEXES,
  updateSides,
  hasEqualSettings
} from "@classcourt/domain";
import type { ReactElement } from "react";

import type { SetupForm } from "../../../hooks/setup/useSetupForm";
import { Stepper } from "../../ui";

const LESSON_STEP_MIN = 5;

export function TimingFields({ form: { draft, setup, updateDraft } }: { form: SetupForm }): ReactElement {
  const isShared = hasEqualSettings(setup.sides, ["scoring", "matchDurationMin"]);
  // In time mode the time limit is the match length.
  const pointsModeSides = setup.sides
    .slice(0, isShared ? 1 : undefined)
    .filter(({ scoring }) => "pointsToWin" in scoring);
  return (
    <>
      {pointsModeSides.map((side) => (
        <Stepper
          key={side.sideIndex}
          label={isShared ? "Match minutes" : `Match minutes, ${side.name}`}
          value={getMatchDurationMin(side)}
          min={1}
          max={MAX_TIME_LIMIT_MIN}
          onChange={(matchDurationMin) =>
            updateDraft((current) =>
              updateSides(current, isShared ? SIDE_INDEXES : [side.sideIndex], () => ({ matchDurationMin }))
            )
          }
        />
      ))}
      <Stepper
        label="Lesson minutes"
        value={draft.lessonMin}
        min={LESSON_STEP_MIN}
        max={MAX_LESSON_MIN}
        step={LESSON_STEP_MIN}
        onChange={(lessonMin) => updateDraft(() => ({ lessonMin }))}
      />
      <Stepper
        label="Warm-up minutes"
        value={draft.warmUpMin}
        min={0}
        max={MAX_LESSON_MIN}
        step={LESSON_STEP_MIN}
        onChange={(warmUpMin) => updateDraft(() => ({ warmUpMin }))}
      />
      <Stepper
        label="Changeover minutes"
        value={draft.changeoverMin}
        min={0}
        max={MAX_CHANGEOVER_MIN}
        onChange={(changeoverMin) => updateDraft(() => ({ changeoverMin }))}
      />
    </>
  );
}
