import { useState } from "react";

import { navigateBack } from "../../navigation/navigateBack";
import { useStepBack } from "../common/useStepBack";

interface StepHistory {
  stepIndex: number;
  openStep(stepIndex: number): void;
  /** Returns to the nearest earlier step that was visited, or leaves the screen from the first. */
  openPreviousStep(): void;
}

export function useStepHistory(): StepHistory {
  const [stepIndexes, setStepIndexes] = useState([0]);
  const hasPreviousStep = stepIndexes.length > 1;

  function openPreviousStep(): void {
    if (hasPreviousStep) setStepIndexes(stepIndexes.slice(0, -1));
    else navigateBack();
  }

  useStepBack(hasPreviousStep, openPreviousStep);

  return {
    stepIndex: stepIndexes[stepIndexes.length - 1],
    openStep: (stepIndex) => setStepIndexes([...stepIndexes.filter((index) => index < stepIndex), stepIndex]),
    openPreviousStep
  };
}
