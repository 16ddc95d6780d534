import { formatCount, formatFullName, type LadderRow } from "@classcourt/domain";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { paths } from "../../navigation/paths";
import { createStyleHook, radius, solidBorder, spacing } from "../../theme";
import {
  AppText,
  Column,
  describeTrend,
  Icon,
  IconButton,
  PODIUM_SIZE,
  Row,
  Touchable,
  TrendArrow
} from "../ui";

/** The fields of the row are separate props, so that a save renders only the rows that it changed. */
interface LadderRowCardProps extends LadderRow {
  isSelected: boolean;
  /** True when the selected challenger can challenge this player. */
  isOpponent: boolean;
  onPress(rank: number): void;
}

function getStatusText({ player, openChallenge }: LadderRow, isOpponent: boolean): string | undefined {
  if (player.absent) return "Absent";
  if (openChallenge) return `On court ${openChallenge.court}`;
  return isOpponent ? "In range" : undefined;
}

function getRowLabel(
  { rank, player, winCount, lossCount, movement }: LadderRow,
  statusText?: string
): string {
  return [
    `Rank ${rank}`,
    formatFullName(player),
    formatCount(winCount, "win"),
    formatCount(lossCount, "loss", "losses"),
    movement !== 0 && describeTrend(movement),
    statusText
  ]
    .filter(Boolean)
    .join(", ");
}

export const LadderRowCard = memo(function LadderRowCard({
  isSelected,
  isOpponent,
  onPress,
  ...row
}: LadderRowCardProps): ReactElement {
  const styles = useStyles();
  const { rank, player, winCount, lossCount, movement, openChallenge } = row;
  const fullName = formatFullName(player);
  const statusText = getStatusText(row, isOpponent);
  const selectedColor = isSelected ? "onAccent" : undefined;
  const textColor = selectedColor ?? (player.absent ? "muted" : "text");
  const rankColor = rank <= PODIUM_SIZE && textColor === "text" ? "accentText" : textColor;
  const detailColor = selectedColor ?? (isOpponent ? "accentText" : openChallenge ? "warning" : "muted");
  return (
    <View
      style={[
        styles.card,
        player.absent && styles.absent,
        isOpponent && styles.opponent,
        isSelected && styles.selected
      ]}
    >
      <Touchable
        blocksDoubleTap={isOpponent || openChallenge !== undefined}
        label={getRowLabel(row, isSelected ? "Selected" : statusText)}
        onPress={() => onPress(rank)}
        style={styles.main}
      >
        <AppText variant="section" color={rankColor} align="center" style={styles.rank}>
          {rank}
        </AppText>
        <Column gap="none" flex>
          <AppText variant="cardTitle" color={textColor}>
            {fullName}
          </AppText>
          <Row gap="xs">
            {isOpponent && <Icon name="flash" size={16} color="accentText" />}
            <AppText color={detailColor} numberOfLines={1} flex>
              {`${statusText ? `${statusText} · ` : ""}${winCount} W · ${lossCount} L`}
            </AppText>
            {movement !== 0 && <TrendArrow rankChange={movement} color={selectedColor} />}
          </Row>
        </Column>
      </Touchable>
      <IconButton
        icon="stats-chart-outline"
        label={`Statistics of ${fullName}`}
        color={selectedColor ?? "muted"}
        onPress={() => router.push(paths.toPlayerStats(player.groupId, player.id))}
      />
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  card: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    marginBottom: 6,
    ...solidBorder,
    borderColor: colors.cardBorder,
    borderRadius: radius.lg,
    backgroundColor: colors.card
  },
  absent: { borderStyle: "dashed", backgroundColor: colors.background },
  opponent: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  main: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm
  },
  rank: { minWidth: 36, flexShrink: 0 }
}));
