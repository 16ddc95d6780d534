import { formatOrdinal, type PlayerNames, type RankingRow } from "@classcourt/domain";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useLayout } from "../../layout/useLayout";
import { createStyleHook, radius, spacing } from "../../theme";
import { AppText, Column, Icon, Row } from "../ui";

/** From left to right. */
const STEPS = [
  { position: 2, height: 68 },
  { position: 1, height: 96 },
  { position: 3, height: 48 }
];
const TABLET_HEIGHT_SCALE = 2;

interface PodiumProps {
  rows: readonly RankingRow[];
  names: PlayerNames;
}

/** "1st Léa M., 2nd Noé B., 3rd Tom O.". */
export function describePodium({ rows, names }: PodiumProps): string {
  return rows
    .filter(({ position }) => position <= STEPS.length)
    .map(({ position, playerId }) => `${formatOrdinal(position)} ${names.getShortName(playerId)}`)
    .join(", ");
}

export function Podium({ rows, names }: PodiumProps): ReactElement {
  const styles = useStyles();
  const { isTablet, isWide, isShort, fontScale } = useLayout();
  const heightScale = Math.max(fontScale, isTablet && !isShort ? TABLET_HEIGHT_SCALE : 1);
  const nameVariant = isWide ? "section" : fontScale > 1 && !isTablet ? "caption" : "label";

  return (
    <Row
      accessible
      role="img"
      aria-label={`Podium: ${describePodium({ rows, names })}`}
      align="end"
      justify="center"
      style={styles.podium}
    >
      {STEPS.map(({ position, height }) => {
        const stepRows = rows.filter((row) => row.position === position);
        const isWinner = position === 1;
        return stepRows.length === 0 ? null : (
          <Column key={position} gap="xs" flex>
            <View style={styles.icon}>
              <Icon
                name={isWinner ? "trophy" : "medal-outline"}
                size={isWinner ? 36 : 24}
                color={isWinner ? "accentText" : "muted"}
              />
            </View>
            {stepRows.map(({ playerId }) => (
              <AppText key={playerId} variant={nameVariant} align="center">
                {names.getShortName(playerId)}
              </AppText>
            ))}
            <View style={[styles.step, isWinner && styles.winnerStep, { height: height * heightScale }]}>
              <AppText variant={isWinner ? "score" : "title"} color={isWinner ? "onAccent" : "text"}>
                {position}
              </AppText>
            </View>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  podium: {
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radius.lg,
    overflow: "hidden",
    backgroundColor: colors.card
  },
  icon: { alignItems: "center" },
  step: {
    marginTop: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
    backgroundColor: colors.track
  },
  winnerStep: { backgroundColor: colors.accent }
}));
