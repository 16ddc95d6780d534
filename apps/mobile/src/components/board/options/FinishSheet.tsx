import {
  findFinishError,
  formatCount,
  getTournamentProgress,
  listDecisiveLiveScores,
  previewFinalRanking,
  type Tournament
} from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { confirmDiscard } from "../../../hooks/common/useUnsavedChangesGuard";
import { getErrorMessage } from "../../../messages/getErrorMessage";
import { useApp } from "../../../providers/AppProvider";
import { applyLiveScores, finishTournament } from "../../../state/tournamentCommands";
import { describeFinishRule } from "../../ranking/describeFinishRule";
import { describePodium } from "../../ranking/Podium";
import { PositionRow } from "../../ranking/PositionRow";
import { PagedListCard } from "../../stats/PagedListCard";
import { AppText, Notice, Section, Sheet } from "../../ui";
import { CurrentScores } from "./CurrentScores";
import { SubmitFooter } from "./SubmitFooter";
import type { OptionSheetProps } from "./types";

export function FinishSheet({ tournament, names, onClose }: OptionSheetProps): ReactElement {
  const app = useApp();
  // The save finishes `tournament` just before the sheet closes, and a finished one takes no live score.
  const [runningTournament] = useState(tournament);
  const [takesLiveScores, setTakesLiveScores] = useState(true);
  const [typedScores, setTypedScores] = useState<Tournament["liveScores"]>({});
  const draft = applyLiveScores(runningTournament, typedScores);
  const { doneCount, totalCount } = getTournamentProgress(draft);
  const unplayedCount = totalCount - doneCount - (takesLiveScores ? listDecisiveLiveScores(draft).length : 0);
  const refusal = findFinishError(draft, { takesLiveScores });
  const rows = refusal ? [] : previewFinalRanking(draft, { takesLiveScores });

  async function submitFinish(): Promise<void> {
    await finishTournament(app, tournament, typedScores, { takesLiveScores });
    onClose();
  }

  async function requestClose(): Promise<void> {
    if (draft === runningTournament || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title="Finish now"
      subtitle={`${tournament.name} · ${formatCount(unplayedCount, "match", "matches")} not played`}
      onClose={requestClose}
      footer={
        <>
          {refusal ? (
            <Notice tone="warning" message={getErrorMessage(refusal)} />
          ) : (
            <AppText variant="label" align="center">
              {describePodium({ rows, names })}
            </AppText>
          )}
          <SubmitFooter
            label="Finish with this ranking"
            isDisabled={refusal !== undefined}
            onSubmit={submitFinish}
          />
        </>
      }
    >
      <CurrentScores
        tournament={draft}
        names={names}
        isEnabled={takesLiveScores}
        onToggle={setTakesLiveScores}
        onChangeScore={(matchId, score) => setTypedScores({ ...typedScores, [matchId]: score })}
      />
      {!refusal && (
        <Section
          title="The ranking will be"
          description={`${describeFinishRule(draft)} You can reopen the tournament later.`}
        >
          <PagedListCard
            items={rows}
            itemsName="positions"
            renderItem={(row) => <PositionRow key={row.playerId} row={row} names={names} />}
          />
        </Section>
      )}
    </Sheet>
  );
}
