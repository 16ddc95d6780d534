import type { PlayerMatch, PlayerNames } from "@classcourt/domain";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme";
import { AppText, Column, Row } from "../ui";
import { ResultMark } from "./ResultMark";

interface MatchRowProps {
  match: PlayerMatch;
  names: PlayerNames;
  /** The round of a tournament match, or the date of a challenge. */
  caption?: string;
}

/** The player's own score comes first. */
function formatOutcome({ score, isWin, isAbsence }: PlayerMatch): string {
  if (score) return `${score.pointsFor}–${score.pointsAgainst}`;
  return isAbsence && !isWin ? "Absent" : "Forfeit";
}

export function MatchRow({ match, names, caption = "" }: MatchRowProps): ReactElement {
  const opponentName = names.getFullName(match.opponentId);
  const outcome = formatOutcome(match);
  return (
    <Row
      gap="md"
      accessible
      role="group"
      aria-label={`${caption}: ${match.isWin ? "beat" : "lost to"} ${opponentName}, ${outcome}`}
      style={styles.row}
    >
      <ResultMark isWin={match.isWin} />
      <Column gap="none" flex>
        <AppText>{opponentName}</AppText>
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      </Column>
      <AppText variant={match.score ? "cardTitle" : "label"} color={match.score ? "text" : "warning"}>
        {outcome}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });
