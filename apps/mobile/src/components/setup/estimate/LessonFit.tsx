import {
  memoizeByIdentity,
  suggestLessonChanges,
  type LessonEstimate,
  type LessonPlan
} from "@classcourt/domain";
import type { ReactElement } from "react";

import { ListCard, ListRow, Notice } from "../../ui";
import { getSuggestionLabel } from "./suggestionText";

/** An urgent render repeats the deferred plan, and must not repeat its search. */
const listSuggestions = memoizeByIdentity(suggestLessonChanges);

interface LessonFitProps {
  plan: LessonPlan;
  estimate: LessonEstimate;
  onApply(plan: LessonPlan): void;
}

export function LessonFit({ plan, estimate, onApply }: LessonFitProps): ReactElement | null {
  const { durationMin, availableMin, fitsLesson } = estimate;
  if (durationMin === undefined || availableMin === undefined) return null;
  if (fitsLesson)
    return (
      <Notice tone="success" message={`Fits the lesson, with ${availableMin - durationMin} min to spare`} />
    );
  const suggestions = listSuggestions(plan);
  return (
    <>
      <Notice
        tone="warning"
        title={`${durationMin - availableMin} min too long for one lesson`}
        message={
          suggestions.length > 0
            ? "Tap a change that makes it fit, or carry on next lesson."
            : "Add courts, or carry on next lesson."
        }
      />
      {suggestions.length > 0 && (
        <ListCard>
          {suggestions.map((suggestion) => {
            const label = getSuggestionLabel(suggestion);
            return (
              <ListRow
                key={label}
                title={label}
                description={`Takes ${suggestion.durationMin} min`}
                onPress={() => onApply(suggestion.plan)}
              />
            );
          })}
        </ListCard>
      )}
    </>
  );
}
