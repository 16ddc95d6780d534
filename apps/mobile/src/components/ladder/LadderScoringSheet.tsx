import type { Scoring } from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { useAction } from "../../hooks/common/useAction";
import { useApp } from "../../providers/AppProvider";
import { saveLadderScoring } from "../../state/ladderCommands";
import { ScoringFields } from "../setup/ScoringFields";
import { Button, ErrorNotice, Sheet } from "../ui";

interface LadderScoringSheetProps {
  groupId: string;
  scoring: Scoring;
  onClose(): void;
}

export function LadderScoringSheet({ groupId, scoring, onClose }: LadderScoringSheetProps): ReactElement {
  const app = useApp();
  const { runAction, isPending, error } = useAction("inline");
  const [draft, setDraft] = useState(scoring);

  async function saveScoring(): Promise<void> {
    if (await runAction(() => saveLadderScoring(app, groupId, draft))) onClose();
  }

  return (
    <Sheet
      title="Scoring"
      subtitle="For this group’s challenges, from now on"
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            blocksDoubleTap
            variant="primary"
            label="Save"
            isPending={isPending}
            onPress={saveScoring}
          />
        </>
      }
    >
      <ScoringFields scoring={draft} onChange={setDraft} />
    </Sheet>
  );
}
