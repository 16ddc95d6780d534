import {
  applyLiveScores,
  findFinishError,
  formatMatchCount,
  getTournamentProgress,
  listDecisiveLiveScores,
  previewFinalRanking,
  type Tournament
} from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import type { TournamentSheetProps } from "../../../hooks/common/useTournament";
import { bindInitials } from "../../../messages/courtMessages";
import { getErrorMessage } from "../../../messages/getErrorMessage";
import { useApp } from "../../../providers/AppProvider";
import { finishTournament } from "../../../state/tournamentCommands";
import { describeFinishRule } from "../../ranking/describeFinishRule";
import { describePodium } from "../../ranking/Podium";
import { PositionRow } from "../../ranking/PositionRow";
import { AppText, Notice, PagedListCard, Section, Sheet, SubmitFooter } from "../../ui";
import { CurrentScores } from "./CurrentScores";

export function FinishSheet({ tournament, names, onClose }: TournamentSheetProps): ReactElement {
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

  return (
    <Sheet
      title="Finish now"
      subtitle={`${tournament.name} · ${formatMatchCount(unplayedCount)} not played`}
      hasUnsavedChanges={draft !== runningTournament}
      onClose={onClose}
      footer={
        <>
          {refusal ? (
            <Notice tone="warning" message={getErrorMessage(refusal)} />
          ) : (
            <AppText variant="label" align="center">
              {bindInitials(describePodium({ rows, names }))}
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
