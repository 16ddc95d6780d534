import { formatCount, getPoolSizes, type SetupSide } from "@classcourt/domain";
import type { ReactElement } from "react";

import type { SetupForm } from "../../../hooks/setup/useSetupForm";
import { describeScoring } from "../../../messages/scoreMessages";
import { ListCard, ListRow } from "../../ui";
import { describePoolSizes, PLACEMENT_LABELS, SEEDING_LABELS } from "../setupText";
import { describeSides } from "./sideEditor";
import { STEPS } from "./steps";

/** The choices of each step before the preview, in step order. */
function describeSteps({ players, formula, scoring }: SetupSide): string[] {
  return [
    [formatCount(players.length, "player")],
    [
      describePoolSizes(getPoolSizes(players.length, formula.poolSize)),
      SEEDING_LABELS[formula.seeding],
      formula.mixedBalancing && "Mixed"
    ],
    [`${formula.qualifiersPerPool} per pool`],
    [
      formula.repechage && "Repechage",
      formula.consolation && "Consolation",
      PLACEMENT_LABELS[formula.placement]
    ],
    [describeScoring(scoring)]
  ].map((parts) => parts.filter(Boolean).join(" · "));
}

interface SetupSummaryProps {
  form: SetupForm;
  stepIndex: number;
  onOpenStep(stepIndex: number): void;
}

export function SetupSummary({ form, stepIndex, onOpenStep }: SetupSummaryProps): ReactElement {
  return (
    <ListCard>
      {STEPS.slice(0, -1).map(({ title }, index) => (
        <ListRow
          key={title}
          title={title}
          description={describeSides(form.setup.sides, (side) => describeSteps(side)[index])}
          isHighlighted={index === stepIndex}
          onPress={() => onOpenStep(index)}
        />
      ))}
    </ListCard>
  );
}
