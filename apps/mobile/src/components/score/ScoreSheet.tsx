import {
  getDraftEntry,
  getDraftScore,
  getWinnerSide,
  selectDraftSide,
  SIDES,
  type ForfeitReason,
  type Score,
  type Side
} from "@classcourt/domain";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useScoreDraft, type ScoreDraftOptions } from "../../hooks/score/useScoreDraft";
import { useLayout } from "../../layout/useLayout";
import { describeDraftEntry, type SideNames } from "../../messages/scoreMessages";
import { touchSize } from "../../theme";
import { AppText, Button, Column, ErrorNotice, IconButton, Row, Sheet } from "../ui";
import type { SheetProps } from "../ui/SheetFrame";
import { canShowLosingScores } from "./LosingScoreGrid";
import { ScoreKeypad } from "./ScoreKeypad";
import { ScorePanel } from "./ScorePanel";

export interface ScoreSheetAction {
  label: string;
  isDestructive?: boolean;
  /** `score` is the draft, which is not validated. A rejection is shown in the sheet. */
  runCommand(score: Score): unknown;
}

interface ScoreSheetProps extends ScoreDraftOptions, Pick<SheetProps, "title" | "subtitle" | "badge"> {
  sideNames: SideNames;
  /** The forfeits that each side offers. */
  forfeitReasons?: readonly ForfeitReason[];
  isKnockout?: boolean;
  /** A button beside Validate. */
  action?: ScoreSheetAction;
}

/** The score entry of a match or a challenge. Its owner closes it after `onValidate` or an action. */
export function ScoreSheet({
  title,
  subtitle,
  badge,
  sideNames,
  forfeitReasons,
  isKnockout = false,
  action,
  ...draftOptions
}: ScoreSheetProps): ReactElement {
  const { scoring } = draftOptions;
  const layout = useLayout();
  const { draft, editDraft, stepScore, validateDraft, requestClose, runAction, isPending, error } =
    useScoreDraft(draftOptions);
  const [isKeypadRequested, setIsKeypadRequested] = useState(false);
  const hasLosingScores =
    scoring !== undefined && "pointsToWin" in scoring && canShowLosingScores(scoring.pointsToWin, layout);
  const pointsToWin = hasLosingScores && !isKeypadRequested ? scoring.pointsToWin : undefined;
  const isKeypadVisible = pointsToWin === undefined;
  const entry = getDraftEntry(draft);
  const outcome = describeDraftEntry(entry, sideNames, scoring, isKnockout);
  const hint = isKeypadVisible
    ? `Type the score of ${sideNames[draft.activeSide]}`
    : "Tap the loser's score under their name";

  function openKeypad(side: Side): void {
    setIsKeypadRequested(true);
    editDraft(selectDraftSide(draft, side));
  }

  const FooterStack = layout.isShort ? Row : Column;
  const footer = (
    <FooterStack gap="sm">
      <Column justify="center" flex={layout.isShort} style={styles.status}>
        <ErrorNotice error={error} />
        {error === undefined && (
          <AppText
            aria-live="polite"
            variant={outcome ? "cardTitle" : "body"}
            color={entry.absentSides.length > 0 ? "warning" : outcome ? "text" : "muted"}
            align="center"
          >
            {outcome ?? hint}
          </AppText>
        )}
      </Column>
      <Row wrap flex={layout.isShort}>
        {action && (
          <Button
            flex
            blocksDoubleTap
            variant={action.isDestructive ? "danger" : "secondary"}
            label={action.label}
            onPress={() => runAction(() => action.runCommand(getDraftScore(draft)))}
          />
        )}
        <Row style={styles.mainActions}>
          {hasLosingScores && (
            <IconButton
              isOutlined
              icon={isKeypadVisible ? "grid-outline" : "keypad"}
              label={isKeypadVisible ? "Show the losing scores" : "Show the keypad"}
              onPress={() => setIsKeypadRequested(!isKeypadRequested)}
            />
          )}
          <Button
            flex
            blocksDoubleTap
            variant="primary"
            label="Validate"
            isPending={isPending}
            onPress={validateDraft}
          />
        </Row>
      </Row>
    </FooterStack>
  );

  return (
    <Sheet isWide title={title} subtitle={subtitle} badge={badge} onClose={requestClose} footer={footer}>
      <Column gap="sm">
        <Row align="stretch">
          {SIDES.map((side) => (
            <ScorePanel
              key={side}
              side={side}
              playerName={sideNames[side]}
              draft={draft}
              pointsToWin={pointsToWin}
              forfeitReasons={forfeitReasons}
              isWinner={outcome !== undefined && getWinnerSide(entry.result) === side}
              onChange={editDraft}
              onStep={stepScore}
              onOpenKeypad={openKeypad}
            />
          ))}
        </Row>
        {isKeypadVisible && <ScoreKeypad draft={draft} onChange={editDraft} />}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // As high as a one-line refusal, so that the keys do not move under the finger when one appears.
  status: { minHeight: touchSize.standard },
  mainActions: { flexGrow: 4, minWidth: 190 }
});
