import {
  formatOrdinal,
  getEntryScoring,
  getLadderRank,
  getPlayerNames,
  listOpenChallenges,
  listRankedPlayerIds,
  type ChallengePair,
  type Group,
  type Score,
  type ScoreEntry,
  type Scoring
} from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { showUndoToast } from "../../hooks/common/showUndoToast";
import { describeRankChange, getChallengeSideNames } from "../../messages/ladderMessages";
import { describeResult, describeScoring, formatSideNames } from "../../messages/scoreMessages";
import { useApp } from "../../providers/AppProvider";
import { requestConfirmation, showToast } from "../../state/feedback";
import {
  cancelOpenChallenge,
  saveChallengeResult,
  saveOpenChallenge,
  undoChallengeResult
} from "../../state/ladderCommands";
import { ScoreSheet, type ScoreSheetAction } from "../score/ScoreSheet";

interface ChallengeScoreSheetProps {
  group: Group;
  /** A new challenge, which is not stored yet, an open one or a scored one. */
  pair: ChallengePair;
  scoring: Scoring;
  onClose(): void;
}

function describeRanks(group: Group, { challengerId, defenderId }: ChallengePair): string {
  const rankedPlayerIds = listRankedPlayerIds(group);
  return [challengerId, defenderId]
    .map((id) => formatOrdinal(getLadderRank(rankedPlayerIds, id)))
    .join(" challenges ");
}

export function ChallengeScoreSheet({
  group,
  pair,
  scoring,
  onClose
}: ChallengeScoreSheetProps): ReactElement {
  const app = useApp();
  // Both are read once: a save changes the group just before the sheet closes.
  const [previousResult] = useState(() => group.challenges.find(({ id }) => id === pair.id));
  const [title] = useState(() => (previousResult ? "Correct the result" : describeRanks(group, pair)));
  const openChallenge = listOpenChallenges(group).find(({ id }) => id === pair.id);
  const sideNames = getChallengeSideNames(pair, getPlayerNames(group.players));

  async function saveResult({ result }: ScoreEntry): Promise<void> {
    const challenge = await saveChallengeResult(app, group.id, { ...pair, ...(result as Score) });
    onClose();
    showUndoToast(
      app,
      { message: describeResult(challenge, sideNames), detail: describeRankChange(challenge, sideNames) },
      () =>
        previousResult
          ? saveChallengeResult(app, group.id, previousResult)
          : undoChallengeResult(app, group.id, pair.id, openChallenge)
    );
  }

  async function leaveOpen(liveScore: Score): Promise<void> {
    const { court } = await saveOpenChallenge(app, group.id, { ...pair, liveScore });
    onClose();
    showToast({ message: "Challenge started", detail: `Court ${court}: ${formatSideNames(sideNames)}` });
  }

  async function undoResult(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Undo this result?",
      message: `It leaves the history and the statistics, and ${sideNames.A} and ${sideNames.B} return to the ranks that they had before it.`,
      confirmLabel: "Undo result",
      isDestructive: true
    });
    if (!isConfirmed) return;
    await undoChallengeResult(app, group.id, pair.id);
    onClose();
    showToast({ message: "Result undone" });
  }

  function getAction(): ScoreSheetAction {
    if (previousResult) return { label: "Undo result", isDestructive: true, runCommand: undoResult };
    // A stepper opens a new challenge, which must not turn "Leave open" into its opposite.
    if (!openChallenge || !("court" in pair)) return { label: "Leave open", runCommand: leaveOpen };
    return {
      label: "Call off",
      isDestructive: true,
      runCommand: async () => {
        await cancelOpenChallenge(app, group.id, pair.id);
        onClose();
        showUndoToast(app, { message: "Challenge called off" }, () =>
          saveOpenChallenge(app, group.id, openChallenge)
        );
      }
    };
  }

  return (
    <ScoreSheet
      title={title}
      subtitle={`${openChallenge ? `Court ${openChallenge.court} · ` : ""}${describeScoring(scoring)}`}
      sideNames={sideNames}
      scoring={getEntryScoring(scoring, previousResult)}
      initialResult={previousResult ?? openChallenge?.liveScore}
      action={getAction()}
      onLiveScore={
        previousResult ? undefined : (liveScore) => saveOpenChallenge(app, group.id, { ...pair, liveScore })
      }
      onValidate={saveResult}
      onClose={onClose}
    />
  );
}
