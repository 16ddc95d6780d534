import type { Match } from "@classcourt/domain";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { createStyleHook, radius, spacing } from "../../theme";
import { AppText, Touchable } from "../ui";
import { useBoard } from "./BoardContext";
import { MatchSideRow } from "./MatchSideRow";
import { getMatchLabel, getSideText, getStatusLabel, isInPlay } from "./matchText";

const NO_BREAK_SPACE = "\u00a0";

interface MatchCardProps {
  match: Match;
  width: number;
  isLarge?: boolean;
}

function formatDestinations({ winnerDestination, loserDestination }: Match): string {
  return [winnerDestination && `Win: ${winnerDestination}`, loserDestination && `Lose: ${loserDestination}`]
    .filter(Boolean)
    .join("\n")
    .replace(/ (?=\d+$)/gm, NO_BREAK_SPACE);
}

/** The engine keeps the identity of an unchanged `match`, so a score renders one card. */
export const MatchCard = memo(function MatchCard({ match, width, isLarge }: MatchCardProps): ReactElement {
  const styles = useStyles();
  const { names, onOpenMatch } = useBoard();
  const { status, refereeId } = match;
  const isHighlighted = isInPlay(match);
  const destinations = formatDestinations(match);
  const label = getMatchLabel(match, names);
  const cardProps = {
    testID: `match-${status}`,
    style: [styles.card, styles[status], isLarge && styles.large, isHighlighted && styles.inPlay, { width }]
  };
  const content = (
    <>
      <View style={styles.header}>
        <AppText variant="caption" color="muted">
          {match.phase === "pool" ? `Round ${match.round}` : match.shortLabel}
        </AppText>
        {status !== "pending" && (
          <AppText
            variant="caption"
            color={isHighlighted ? "onAccent" : status === "ready" ? "accentText" : "muted"}
            style={isHighlighted && styles.inPlayStatus}
          >
            {getStatusLabel(match)}
          </AppText>
        )}
      </View>
      <MatchSideRow {...getSideText(match, "A", names)} isDone={status === "done"} isLarge={isLarge} />
      <View style={styles.divider} />
      <MatchSideRow {...getSideText(match, "B", names)} isDone={status === "done"} isLarge={isLarge} />
      {refereeId !== undefined && (
        <AppText variant="caption">{`Referee: ${names.getShortName(refereeId)}`}</AppText>
      )}
      {destinations !== "" && (
        <AppText variant="caption" color="muted">
          {destinations}
        </AppText>
      )}
    </>
  );
  return status === "pending" ? (
    <View {...cardProps} accessible role="group" aria-label={label}>
      {content}
    </View>
  ) : (
    <Touchable {...cardProps} label={label} onPress={() => onOpenMatch(match.tournamentId, match.id)}>
      {content}
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radius.md
  },
  large: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.lg },
  pending: { borderStyle: "dashed", borderColor: colors.buttonBorder },
  ready: { backgroundColor: colors.card, borderColor: colors.controlBorder },
  done: { backgroundColor: colors.card },
  inPlay: { backgroundColor: colors.accentTint, borderColor: colors.accentBorder },
  header: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.xs },
  inPlayStatus: {
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
    overflow: "hidden",
    backgroundColor: colors.accent
  },
  divider: { height: 1, backgroundColor: colors.divider }
}));
