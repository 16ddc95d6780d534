import {
  getDraftEntry,
  getOppositeSide,
  setDraftLosingScore,
  toggleDraftForfeit,
  type ForfeitReason,
  type ScoreDraft,
  type Side
} from "@classcourt/domain";
import { memo, type ReactElement } from "react";

import { useLayout } from "../../layout/useLayout";
import { createStyleHook, spacing } from "../../theme";
import { AppText, Card, Column } from "../ui";
import { ForfeitToggles } from "./ForfeitToggles";
import { LosingScoreGrid } from "./LosingScoreGrid";
import { KEY_INSET } from "./ScoreKey";
import { ScoreStepper } from "./ScoreStepper";

interface ScorePanelProps {
  side: Side;
  playerName: string;
  draft: ScoreDraft;
  /** The winner's score that a losing score implies. Undefined while the keypad replaces the losing scores. */
  pointsToWin: number | undefined;
  forfeitReasons: readonly ForfeitReason[] | undefined;
  isWinner: boolean;
  onChange(draft: ScoreDraft): void;
  onStep(side: Side, delta: 1 | -1): void;
  onOpenKeypad(side: Side): void;
}

export const ScorePanel = memo(function ScorePanel({
  side,
  playerName,
  draft,
  pointsToWin,
  forfeitReasons,
  isWinner,
  onChange,
  onStep,
  onOpenKeypad
}: ScorePanelProps): ReactElement {
  const styles = useStyles();
  const { isTablet, isShort, hasLargeText } = useLayout();
  const isLarge = isTablet && !isShort;
  const score = draft.scores[side];
  const opponentScore = draft.scores[getOppositeSide(side)];
  const isForfeit = "forfeit" in getDraftEntry(draft).result;
  return (
    <Card
      role="group"
      aria-label={playerName}
      padding="none"
      style={[styles.panel, isLarge && styles.largePanel, isWinner && styles.winner]}
    >
      <Column justify="center" style={[styles.name, isShort && styles.shortName]}>
        <AppText variant={isLarge ? "title" : hasLargeText ? "label" : "button"} align="center">
          {playerName}
        </AppText>
      </Column>
      <ScoreStepper
        playerName={playerName}
        score={score}
        forfeitMark={isForfeit ? (isWinner ? "W" : "L") : undefined}
        isLeading={isForfeit ? isWinner : score > opponentScore}
        isActive={pointsToWin === undefined && draft.activeSide === side}
        onActivate={() => onOpenKeypad(side)}
        onStep={(delta) => onStep(side, delta)}
      />
      {pointsToWin !== undefined && (
        <LosingScoreGrid
          playerName={playerName}
          pointsToWin={pointsToWin}
          selectedScore={!isForfeit && opponentScore === pointsToWin ? score : undefined}

          onSelect={(losingScore) => onChange(setDraftLosingScore(draft, side, losingScore, pointsToWin))}
        />
      )}
      {forfeitReasons && (
        <ForfeitToggles
          playerName={playerName}
          reasons={forfeitReasons}
          selectedReason={draft.forfeitReasons[side]}
          onToggle={(reason) => onChange(toggleDraftForfeit(draft, side, reason))}
        />
      )}
    </Card>
  );
});

const useStyles = createStyleHook((colors) => ({
  panel: { flex: 1, gap: spacing.xs, padding: KEY_INSET },
  largePanel: { gap: spacing.sm, padding: spacing.sm },
  winner: { borderColor: colors.accentBorder },
  // It takes the spare height, so that the keys of both panels align when one name wraps.
  name: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  shortName: { paddingTop: 0 }
}));
