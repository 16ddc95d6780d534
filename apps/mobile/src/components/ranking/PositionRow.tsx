import { formatOrdinal, type PlayerNames, type RankingRow } from "@classcourt/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useLayout } from "../../layout/useLayout";
import { paths } from "../../navigation/paths";
import type { TournamentReference } from "../../state/tournamentCommands";
import { createStyleHook, spacing, touchSize } from "../../theme";
import { AppText, Touchable } from "../ui";

const POSITION_WIDTH = 40;
const LAST_PODIUM_POSITION = 3;

interface PositionRowProps {
  row: RankingRow;
  names: PlayerNames;
  /** Makes the row open the player's statistics in this tournament. */
  tournament?: TournamentReference;
}

/** Its accessible name is "Joint 3rd, Léa MARTIN, lost a semi-final". */
export function PositionRow({ row, names, tournament }: PositionRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const { playerId, position, isShared, reason } = row;
  const name = names.getFullName(playerId);
  const ordinal = `${isShared ? "Joint " : ""}${formatOrdinal(position)}`;
  const label = `${ordinal}, ${name}, ${reason}`;
  const content = (
    <>
      <AppText
        variant="section"
        color={position <= LAST_PODIUM_POSITION ? "accentText" : "text"}
        align="center"
        style={{ width: POSITION_WIDTH * fontScale }}
      >
        {position}
      </AppText>
      <View style={styles.text}>
        <AppText variant="cardTitle">{name}</AppText>
        <AppText color="muted">
          {isShared ? `${ordinal} · ${reason}` : reason.charAt(0).toUpperCase() + reason.slice(1)}
        </AppText>
      </View>
    </>
  );
  return tournament ? (
    <Touchable
      label={label}
      testID="position-row"
      onPress={() =>
        router.push(paths.toPlayerStats(tournament.groupId, playerId, { tournamentId: tournament.id }))
      }
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} testID="position-row" style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: touchSize.primary,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider
  },
  text: { flex: 1 }
}));
