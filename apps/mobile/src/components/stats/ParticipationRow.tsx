import {
  findMatch,
  formatDate,
  formatOrdinal,
  formatRecord,
  sumMatches,
  type Participation,
  type PlayerNames
} from "@classcourt/domain";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { createStyleHook, spacing } from "../../theme";
import { AppText, Column, Icon, PODIUM_SIZE, Row, Touchable } from "../ui";
import { MatchRow } from "./MatchRow";

interface ParticipationRowProps {
  participation: Participation;
  names: PlayerNames;
  isExpanded: boolean;
  onToggle(tournamentId: string): void;
}

export const ParticipationRow = memo(function ParticipationRow({
  participation: { tournament, position, playerCount, matches },
  names,
  isExpanded,
  onToggle
}: ParticipationRowProps): ReactElement {
  const styles = useStyles();
  const finish = position ? `${formatOrdinal(position)} of ${playerCount}` : "In play";
  const description = `${formatDate(tournament.createdAt)} · ${matches.length > 0 ? formatRecord(sumMatches(matches)) : "no match"}`;
  return (
    <>
      <Touchable
        label={`${tournament.name}, ${finish}, ${description}`}
        aria-expanded={isExpanded}
        onPress={() => onToggle(tournament.id)}
        style={styles.row}
      >
        <Column gap="none" flex>
          <Row gap="none" justify="between" wrap style={styles.titleRow}>
            <AppText variant="cardTitle">{tournament.name}</AppText>
            <AppText variant="cardTitle" color={position && position <= PODIUM_SIZE ? "accentText" : "text"}>
              {finish}
            </AppText>
          </Row>
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        </Column>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="muted" />
      </Touchable>
      {isExpanded && (
        <View style={styles.matches}>
          {/* Only the name of the round is derived, and only for an expanded tournament. */}
          {[...matches].reverse().map((match) => (
            <MatchRow
              key={match.id}
              match={match}
              names={names}
              caption={findMatch(tournament, match.id)?.label}
            />
          ))}
        </View>
      )}
    </>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  titleRow: { columnGap: spacing.sm },
  matches: { paddingVertical: spacing.xs, backgroundColor: colors.background }
}));
