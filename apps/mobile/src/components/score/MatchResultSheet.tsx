import {
  getEntryScoring,
  getMatchResult,
  listCourtCalls,
  type CorrectionOptions,
  type CorrectionPreview,
  type Match,
  type MatchResult,
  type ScoreEntry
} from "@classcourt/domain";
import { useState, type ReactElement } from "react";

import { showUndoToast } from "../../hooks/common/showUndoToast";
import type { TournamentContext } from "../../hooks/common/useTournament";
import { formatCourtCalls } from "../../messages/courtMessages";
import { describeEntry, formatSideNames, getSideNames } from "../../messages/scoreMessages";
import { useApp } from "../../providers/AppProvider";
import { saveLiveScore, saveMatchResult, undoMatchResult } from "../../state/resultCommands";
import type { SheetProps } from "../ui/SheetFrame";
import { CorrectionSheet } from "./CorrectionSheet";
import { ScoreSheet } from "./ScoreSheet";

const FORFEIT_REASONS = ["forfeit", "absent"] as const;
/** A withdrawal leaves earlier results as they are, so it is not a correction. */
const CORRECTION_FORFEIT_REASONS = ["forfeit"] as const;

export interface MatchSheetProps {
  context: TournamentContext;
  match: Match;
  /** What replacing the match's result by `result` does to the current tournament. */
  getPreview(result?: MatchResult): CorrectionPreview | undefined;
  onClose(): void;
}

interface PendingCorrection {
  /** Undefined to clear the result. */
  entry: ScoreEntry | undefined;
  preview: CorrectionPreview;
}

/** Enters the result of a ready match, or corrects that of a done one. */
export function MatchResultSheet({
  context: { tournament, names },
  match,
  getPreview,
  ...sheetProps
}: MatchSheetProps & Pick<SheetProps, "title" | "subtitle" | "badge">): ReactElement {
  const app = useApp();
  const [correction, setCorrection] = useState<PendingCorrection>();
  const sideNames = getSideNames(match, names);
  const previousResult = getMatchResult(match);
  const isDone = match.status === "done";

  async function saveEntry(entry: ScoreEntry | undefined, options?: CorrectionOptions): Promise<void> {
    const change = await saveMatchResult(app, tournament, match, entry, options);
    sheetProps.onClose();
    showUndoToast(
      app,
      {
        message: entry ? describeEntry(entry, sideNames) : "Result cleared",
        detail: formatCourtCalls(listCourtCalls(change.before, change.after), names)
      },
      () => undoMatchResult(app, change)
    );
  }

  async function submitEntry(entry?: ScoreEntry): Promise<void> {
    const preview = isDone ? getPreview(entry?.result) : undefined;
    if (preview && (preview.hasPlayedDependent || preview.discardedMatches.length > 0)) {
      setCorrection({ entry, preview });
    } else {
      await saveEntry(entry);
    }
  }

  return (
    <>
      <ScoreSheet
        {...sheetProps}
        sideNames={sideNames}
        scoring={getEntryScoring(tournament.scoring, previousResult)}
        initialResult={previousResult ?? match.liveScore}
        forfeitReasons={isDone ? CORRECTION_FORFEIT_REASONS : FORFEIT_REASONS}
        isKnockout={match.phase !== "pool"}
        action={
          isDone ? { label: "Clear result", isDestructive: true, runCommand: () => submitEntry() } : undefined
        }
        onLiveScore={isDone ? undefined : (score) => saveLiveScore(app, tournament, match.id, score)}
        onValidate={submitEntry}
      />
      {correction && (
        <CorrectionSheet
          description={
            correction.entry
              ? `New result: ${describeEntry(correction.entry, sideNames)}`
              : `Clearing ${formatSideNames(sideNames)}`
          }
          preview={correction.preview}
          names={names}
          onConfirm={(options) => saveEntry(correction.entry, options)}
          onCancel={() => setCorrection(undefined)}
        />
      )}
    </>
  );
}
