import type { ReactElement } from "react";

import type { SetupForm } from "../../../hooks/setup/useSetupForm";
import { Button, ErrorNotice, Grid } from "../../ui";
import { STEP_INDEXES } from "./steps";

interface WizardFooterProps {
  form: SetupForm;
  stepIndex: number;
  onBack(): void;
  onOpenStep(stepIndex: number): void;
}

export function WizardFooter({ form, stepIndex, onBack, onOpenStep }: WizardFooterProps): ReactElement {
  const { sidesError, error } = form.setup;
  return (
    <>
      <ErrorNotice error={(stepIndex < STEP_INDEXES.scoring ? sidesError : error) ?? form.saveError} />
      <Grid columnCount={2} gap="sm">
        {stepIndex === STEP_INDEXES.players ? (
          <Button
            size="large"
            label="Skip to preview"
            flex
            onPress={() => onOpenStep(STEP_INDEXES.preview)}
          />
        ) : (
          <Button size="large" label="Back" flex onPress={onBack} />
        )}
        {stepIndex === STEP_INDEXES.preview ? (
          <Button
            variant="primary"
            label="Generate"
            flex
            blocksDoubleTap
            isPending={form.isSaving}
            onPress={form.submitDraft}
          />
        ) : (
          <Button
            variant="primary"
            label="Next"
            flex
            blocksDoubleTap={stepIndex === STEP_INDEXES.scoring}
            onPress={() => onOpenStep(stepIndex + 1)}
          />
        )}
      </Grid>
    </>
  );
}
