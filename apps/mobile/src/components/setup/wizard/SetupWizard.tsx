import { hasEqualSettings, type SideIndex } from "@classcourt/domain";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";

import { useSetupForm, type SetupFormOptions } from "../../../hooks/setup/useSetupForm";
import { useStepHistory } from "../../../hooks/setup/useStepHistory";
import { useLayout } from "../../../layout/useLayout";
import { useApp } from "../../../providers/AppProvider";
import { GroupPicker, Screen, ScrollPane } from "../../ui";
import { EstimateCard } from "../estimate/EstimateCard";
import { AttendanceFields } from "../AttendanceFields";
import { LazyPreviewStep, preloadPreviewStep } from "../preview/LazyPreviewStep";
import { SetupPanes } from "../SetupPanes";
import { SETUP_TITLES } from "../setupText";
import { SettingsStep } from "./SettingsStep";
import { SetupSummary } from "./SetupSummary";
import { SideFields, SplitChoice } from "./SplitFields";
import { StepBar } from "./StepBar";
import { STEP_INDEXES, STEPS } from "./steps";
import { WizardFooter } from "./WizardFooter";

export function SetupWizard(options: SetupFormOptions): ReactElement {
  const form = useSetupForm("full", options);
  const { group, setup } = form;
  const { stepIndex: requestedStepIndex, openStep, openPreviousStep } = useStepHistory();
  const { haptics } = useApp().services;
  const { isTablet } = useLayout();
  const [editedSide, setEditedSide] = useState<SideIndex | "both">(
    hasEqualSettings(setup.sides, ["formula", "scoring"]) ? "both" : 0
  );
  // Later steps need valid sides, and the roster can change on a screen above this one.
  const stepIndex = setup.sidesError ? STEP_INDEXES.players : requestedStepIndex;
  const isPlayersStep = stepIndex === STEP_INDEXES.players;
  const isPreview = stepIndex === STEP_INDEXES.preview;
  const stepCounter = isPreview ? "" : `Step ${stepIndex + 1} of ${STEP_INDEXES.preview} · `;

  useEffect(preloadPreviewStep, []);

  function requestStep(nextStepIndex: number): void {
    if (setup.sidesError && nextStepIndex !== STEP_INDEXES.players) haptics.signalRefusal();
    else openStep(nextStepIndex);
  }

  function renderStep(trailingContent: ReactNode): ReactElement {
    if (isPreview) return <LazyPreviewStep form={form}>{trailingContent}</LazyPreviewStep>;
    return (
      <ScrollPane key={stepIndex}>
        {isPlayersStep ? (
          <>
            <GroupPicker groupId={group.id} onChange={form.selectGroup} />
            {!isTablet && <SplitChoice form={form} />}
            <AttendanceFields form={form} />
          </>
        ) : (
          <SettingsStep
            form={form}
            stepIndex={stepIndex}
            editedSide={editedSide}
            onSelectSide={setEditedSide}
          />
        )}
        {trailingContent}
      </ScrollPane>
    );
  }

  return (
    <Screen
      title={SETUP_TITLES.full}
      subtitle={`${stepCounter}${STEPS[stepIndex].title} · ${group.name}`}
      layout="fill"
      onBack={openPreviousStep}
      toolbar={<StepBar stepIndex={stepIndex} onSelect={requestStep} />}
      footer={
        <WizardFooter form={form} stepIndex={stepIndex} onBack={openPreviousStep} onOpenStep={requestStep} />
      }
    >
      <SetupPanes key={String(isPlayersStep)} renderMainPane={renderStep}>
        {isPlayersStep && isTablet && <SplitChoice form={form} />}
        {isPlayersStep && <SideFields form={form} />}
        <EstimateCard form={form} />
        {(isTablet || isPreview) && !isPlayersStep && (
          <SetupSummary form={form} stepIndex={stepIndex} onOpenStep={requestStep} />
        )}
      </SetupPanes>
    </Screen>
  );
}
