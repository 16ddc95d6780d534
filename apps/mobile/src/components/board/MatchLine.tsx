import type { Match } from "@classcourt/domain";
import { memo, type ReactElement } from "react";

import { useLayout } from "../../layout/useLayout";
import { bindInitials } from "../../messages/courtMessages";
import { createStyleHook, spacing, touchSize } from "../../theme";
import { AppText, Touchable } from "../ui";
import { useBoard } from "./BoardContext";
import { getMatchLabel, getSideText, getStatusLabel, isInPlay } from "./matchText";

const OUTCOME_WIDTH = 56;

/** A pool match on one line, for the overview of all pools. */
export const MatchLine = memo(function MatchLine({ match }: { match: Match }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const { names, onOpenMatch } = useBoard();
  const sideA = getSideText(match, "A", names);
  const sideB = getSideText(match, "B", names);
  const isReady = match.status === "ready";
  const score = sideA.score === undefined ? undefined : `${sideA.score}–${sideB.score}`;
  const outcome = sideA.forfeitLabel ?? sideB.forfeitLabel ?? score;
  const [nameA, nameB] = [sideA, sideB].map(({ name, isWinner }, index) => (
    <AppText
      key={index}
      variant={isReady || isWinner ? "label" : "body"}
      color={isReady ? "text" : "muted"}
      align={index === 0 ? "right" : undefined}
      flex
    >
      {bindInitials(name)}
    </AppText>
  ));
  return (
    <Touchable
      label={getMatchLabel(match, names)}
      testID={`match-${match.status}`}
      isDisabled={match.status === "pending"}
      onPress={() => onOpenMatch(match.tournamentId, match.id)}
      style={[styles.line, isInPlay(match) && styles.inPlay]}
    >
      {nameA}
      <AppText
        variant={score && !isReady ? "label" : "caption"}
        color={isReady ? "accentText" : "muted"}
        align="center"
        style={{ width: OUTCOME_WIDTH * fontScale }}
      >
        {match.status === "done"
          ? outcome
          : [getStatusLabel(match).replace(" · ", "\n"), score].filter(Boolean).join(" ")}
      </AppText>
      {nameB}
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  line: {
    minHeight: touchSize.standard,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background
  },
  inPlay: { backgroundColor: colors.accentTint }
}));
