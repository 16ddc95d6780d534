import { isJsonEqual, type Scoring } from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { useApp } from "../../providers/AppProvider";
import { saveLadderScoring } from "../../state/ladderCommands";
import { ScoringFields } from "../setup/ScoringFields";
import { Sheet, SubmitFooter } from "../ui";

interface LadderScoringSheetProps {
  groupId: string;
  scoring: Scoring;
  onClose(): void;
}

export function LadderScoringSheet({ groupId, scoring, onClose }: LadderScoringSheetProps): ReactElement {
  const app = useApp();
  const [draft, setDraft] = useState(scoring);

  async function saveScoring(): Promise<void> {
    await saveLadderScoring(app, groupId, draft);
    onClose();
  }

  return (
    <Sheet
      title="Scoring"
      subtitle="For this group's challenges, from now on"
      hasUnsavedChanges={!isJsonEqual(draft, scoring)}
      onClose={onClose}
      footer={<SubmitFooter label="Save" onSubmit={saveScoring} />}
    >
      <ScoringFields scoring={draft} onChange={setDraft} />
    </Sheet>
  );
}
