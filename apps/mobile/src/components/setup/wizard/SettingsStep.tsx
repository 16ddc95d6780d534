import { hasEqualSettings, type SideIndex } from "@classcourt/domain";
import type { ReactElement } from "react";

import type { SetupForm } from "../../../hooks/setup/useSetupForm";
import { AccentProvider } from "../../../theme";
import { AppText, Chip, Column, Notice, Row } from "../../ui";
import { CourtsCard } from "../CourtsCard";
import { FinalPhaseStep } from "./FinalPhaseStep";
import { PoolsStep } from "./PoolsStep";
import { QualifiersStep } from "./QualifiersStep";
import { ScoringStep } from "./ScoringStep";
import { STEP_INDEXES } from "./steps";

const STEP_COMPONENTS = {
  [STEP_INDEXES.pools]: PoolsStep,
  [STEP_INDEXES.qualifiers]: QualifiersStep,
  [STEP_INDEXES.finalPhase]: FinalPhaseStep,
  [STEP_INDEXES.scoring]: ScoringStep
};

interface SettingsStepProps {
  form: SetupForm;
  stepIndex: number;
  editedSide: SideIndex | "both";
  onSelectSide(side: SideIndex | "both"): void;
}

/** A step whose settings can differ between the sides of a split. */
export function SettingsStep({ form, stepIndex, editedSide, onSelectSide }: SettingsStepProps): ReactElement {
  const allSides = form.setup.sides;
  const isSplit = allSides.length > 1;
  const sides = isSplit && editedSide !== "both" ? [allSides[editedSide]] : allSides;
  const isScoringStep = stepIndex === STEP_INDEXES.scoring;
  const Step = STEP_COMPONENTS[stepIndex];
  return (
    <>
      <AccentProvider accentIndex={sides[0].sideIndex}>
        {isSplit && (
          <Column gap="xs">
            <AppText color="muted">Settings for</AppText>
            <Row role="radiogroup" aria-label="Settings for" wrap>
              <Chip label="Both" isSelected={editedSide === "both"} onPress={() => onSelectSide("both")} />
              {allSides.map(({ sideIndex, shortName }) => (
                <Chip
                  key={sideIndex}
                  label={shortName}
                  isSelected={editedSide === sideIndex}
                  onPress={() => onSelectSide(sideIndex)}
                />
              ))}
            </Row>
          </Column>
        )}
        <Step editor={{ form, sides }} />
        {!hasEqualSettings(sides, [isScoringStep ? "scoring" : "formula"]) && (
          <Notice message="The two tournaments have different settings. A choice made here applies to both." />
        )}
      </AccentProvider>
      {isScoringStep && <CourtsCard form={form} />}
    </>
  );
}
