import { MAX_COURT_COUNT, type LessonEstimate, type SetupSide } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useLessonEstimate } from "../../hooks/setup/useLessonEstimate";
import type { SetupForm } from "../../hooks/setup/useSetupForm";
import { COURT_OPTION_TEXTS, formatCourts } from "../../messages/courtMessages";
import { AccentProvider } from "../../theme";
import { AppText, Card, Notice, Stepper, ToggleRow } from "../ui";

function SideCourts({ side, estimate }: { side: SetupSide; estimate?: LessonEstimate }): ReactElement | null {
  const courtNumbers = estimate?.sides.at(side.sideIndex)?.courtNumbers ?? [];
  if (courtNumbers.length === 0) return null;
  return (
    <AccentProvider accentIndex={side.sideIndex}>
      <AppText variant="label" color="accentText">
        {`${side.shortName}: ${formatCourts(courtNumbers)}`}
      </AppText>
    </AccentProvider>
  );
}

export function CourtsCard({ form: { draft, setup, updateDraft } }: { form: SetupForm }): ReactElement {
  const estimate = useLessonEstimate(setup)?.estimate;
  const hasCourts = draft.courtCount > 0;
  return (
    <Card>
      <Stepper
        label="Courts"
        description={hasCourts ? "Filled automatically" : "Optional"}
        value={draft.courtCount}
        min={0}
        max={MAX_COURT_COUNT}
        onChange={(courtCount) => updateDraft(() => ({ courtCount }))}
      />
      {setup.sides.length > 1 &&
        setup.sides.map((side) => <SideCourts key={side.sideIndex} side={side} estimate={estimate} />)}
      {hasCourts && (
        <ToggleRow
          {...COURT_OPTION_TEXTS.hasReferees}
          value={draft.hasReferees}
          onChange={(hasReferees) => updateDraft(() => ({ hasReferees }))}
        />
      )}
      {estimate?.canUseCourtPerPool && (
        <ToggleRow
          {...COURT_OPTION_TEXTS.isCourtPerPool}
          value={draft.isCourtPerPool}
          onChange={(isCourtPerPool) => updateDraft(() => ({ isCourtPerPool }))}
        />
      )}
      {!hasCourts && setup.refereeOnlyIds.length > 0 && (
        <Notice message="Set the number of courts, so that the players marked “referee only” get matches to referee" />
      )}
    </Card>
  );
}
