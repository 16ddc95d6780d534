import {
  createScoreDraft,
  findScoreError,
  findScoreRangeError,
  getDraftEntry,
  getDraftScore,
  isJsonEqual,
  stepDraftScore,
  type MatchResult,
  type Score,
  type ScoreDraft,
  type ScoreEntry,
  type Scoring,
  type Side
} from "@classcourt/domain";
import { useRef, useState } from "react";

import { useApp } from "../../providers/AppProvider";
import { requestDiscard } from "../common/requestDiscard";
import { showErrorToast, useAction, type Action } from "../common/useAction";
import { useStableCallback } from "../common/useStableCallback";
import { useUnloadGuard } from "../common/useUnloadGuard";

export interface ScoreDraftOptions {
  /** Undefined accepts any score that has a winner. */
  scoring: Scoring | undefined;
  /** The live score, or the result to correct. It is read once. */
  initialResult?: MatchResult;
  /** Saves each stepper change. Without it, nothing is written before validation. */
  onLiveScore?(score: Score): Promise<unknown>;
  /** Receives valid entries only. A rejection is shown, and the draft stays. */
  onValidate(entry: ScoreEntry): Promise<void>;
  onClose(): void;
}

interface ScoreDraftControls extends Pick<Action, "runAction" | "isPending" | "error"> {
  draft: ScoreDraft;
  /** Changes the draft without a write. */
  editDraft(nextDraft: ScoreDraft): void;
  stepScore(side: Side, delta: 1 | -1): void;
  validateDraft(): void;
  /** Asks first when the draft differs from what is stored. */
  requestClose(): void;
}

export function useScoreDraft({
  scoring,
  initialResult,
  onLiveScore,
  onValidate,
  onClose
}: ScoreDraftOptions): ScoreDraftControls {
  const { haptics } = useApp().services;
  const { runAction, isPending, error, clearError } = useAction("inline");
  const [draft, setDraft] = useState(() => createScoreDraft(initialResult));
  /** The draft that is stored or queued; undefined after a failed write. */
  const [savedDraft, setSavedDraft] = useState<ScoreDraft | undefined>(draft);
  const [draftError, setDraftError] = useState<unknown>();
  const writeCountRef = useRef(0);
  const isClosedRef = useRef(false);
  const isSaved = savedDraft !== undefined && isJsonEqual(getDraftEntry(savedDraft), getDraftEntry(draft));
  useUnloadGuard(!isSaved);

  function reportDraftError(thrown: unknown): void {
    haptics.signalRefusal();
    setDraftError(thrown);
  }

  function editDraft(nextDraft: ScoreDraft): void {
    if (isPending) return;
    setDraft(nextDraft);
    clearError();
    const { result } = getDraftEntry(nextDraft);
    const scoreError = "forfeit" in result ? undefined : findScoreRangeError(result);
    if (scoreError) reportDraftError(scoreError);
    else setDraftError(undefined);
  }

  function stepScore(side: Side, delta: 1 | -1): void {
    if (isPending) return;
    const nextDraft = stepDraftScore(draft, side, delta);
    editDraft(nextDraft);
    if (!onLiveScore) return;
    setSavedDraft(nextDraft);
    const writeNumber = ++writeCountRef.current;
    onLiveScore(getDraftScore(nextDraft)).catch((thrown) => {
      // A later write carries the whole score, so only the outcome of the last one matters.
      if (writeNumber !== writeCountRef.current) return;
      if (isClosedRef.current) showErrorToast(thrown);
      setSavedDraft(undefined);
      reportDraftError(thrown);
    });
  }

  function validateDraft(): void {
    void runAction(() => {
      const entry = getDraftEntry(draft);
      const scoreError = "forfeit" in entry.result ? undefined : findScoreError(entry.result, scoring);
      setDraftError(undefined);
      return scoreError ? Promise.reject(scoreError) : onValidate(entry);
    });
  }

  async function requestClose(): Promise<void> {
    // The draft must outlive a validation that may still fail.
    if (isPending) return;
    await requestDiscard(!isSaved, () => {
      isClosedRef.current = true;
      onClose();
    });
  }

  return {
    draft,
    // Constant identities keep the panels from rendering again while a validation is pending.
    editDraft: useStableCallback(editDraft),
    stepScore: useStableCallback(stepScore),
    validateDraft,
    requestClose,
    runAction,
    isPending,
    error: error ?? draftError
  };
}
