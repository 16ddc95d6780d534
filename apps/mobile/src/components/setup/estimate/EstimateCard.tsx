import { applyLessonPlan, NO_VALUE } from "@classcourt/domain";
import type { ReactElement } from "react";

import { useLessonEstimate } from "../../../hooks/setup/useLessonEstimate";
import type { SetupForm } from "../../../hooks/setup/useSetupForm";
import { AppText, Card, Column, Divider, Row } from "../../ui";
import { formatRange } from "../setupText";
import { LessonFit } from "./LessonFit";
import { TimingFields } from "./TimingFields";

function EstimateFigure({
  value,
  label
}: {
  value: number | string | undefined;
  label: string;
}): ReactElement {
  return (
    <Column accessible role="group" aria-label={`${value ?? "Unknown"} ${label}`} gap="none" flex>
      <AppText variant="title" color={value === undefined ? "muted" : "accentText"}>
        {value ?? NO_VALUE}
      </AppText>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </Column>
  );
}

export function EstimateCard({ form }: { form: SetupForm }): ReactElement {
  const { plan, estimate } = useLessonEstimate(form.setup) ?? {};
  return (
    <Card isHighlighted testID="estimate">
      <AppText variant="cardTitle" headingLevel={2}>
        Estimate
      </AppText>
      <Row align="start">
        <EstimateFigure
          value={estimate?.matchCount}
          label={estimate?.matchCount === 1 ? "match" : "matches"}
        />
        <EstimateFigure
          value={estimate && formatRange(estimate.minMatchesPerPlayer, estimate.maxMatchesPerPlayer)}
          label="per player"
        />
        <EstimateFigure value={estimate?.durationMin} label="minutes" />
      </Row>
      {form.draft.courtCount === 0 ? (
        <AppText color="muted">{`Set the number of courts${form.draft.kind === "full" ? ", under Scoring," : ""} to see whether it fits the lesson.`}</AppText>
      ) : (
        <>
          <Divider />
          <TimingFields form={form} />
          {plan && estimate && (
            <LessonFit
              plan={plan}
              estimate={estimate}
              onApply={(nextPlan) => form.updateDraft((draft) => applyLessonPlan(draft, nextPlan))}
            />
          )}
        </>
      )}
    </Card>
  );
}
