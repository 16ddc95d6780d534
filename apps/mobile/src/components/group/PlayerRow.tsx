import { formatFullName, GENDERS, LEVELS, type Player, type PlayerEdit } from "@classcourt/domain";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { showErrorToast } from "../../hooks/common/useAction";
import { paths } from "../../navigation/paths";
import { useApp } from "../../providers/AppProvider";
import { editPlayer } from "../../state/rosterCommands";
import { spacing, touchSize } from "../../theme";
import { AppText, Icon, Touchable, useCardRowStyle, type CardRowEdges } from "../ui";
import { GENDER_NAMES } from "./playerOptions";
import { useCellStyles, ValueCells } from "./ValueCells";

interface PlayerRowProps extends CardRowEdges {
  player: Player;
  isExpanded: boolean;
}

export const PlayerRow = memo(function PlayerRow({
  player,
  isExpanded,
  ...edges
}: PlayerRowProps): ReactElement {
  const app = useApp();
  const cellStyles = useCellStyles();
  const frameStyle = useCardRowStyle(edges);
  const fullName = formatFullName(player);

  function changePlayer(getChanges: (storedPlayer: Player) => Partial<PlayerEdit>): void {
    editPlayer(app, player, getChanges).catch(showErrorToast);
  }

  return (
    <View style={[frameStyle, styles.row]}>
      <Touchable
        label={`Edit ${fullName}`}
        onPress={() => router.navigate(paths.toPlayerEditor(player.groupId, player.id))}
        style={styles.name}
      >
        <AppText variant="cardTitle" color={player.absent ? "muted" : "text"}>
          {fullName}
        </AppText>
        {player.absent && (
          <AppText variant="caption" color="warning">
            Absent
          </AppText>
        )}
      </Touchable>
      <ValueCells
        label={`Gender of ${fullName}`}
        values={GENDERS}
        value={player.gender}
        isExpanded={isExpanded}
        formatValue={(gender) => GENDER_NAMES[gender]}
        onChange={(getNextValue) => changePlayer(({ gender }) => ({ gender: getNextValue(gender) }))}
      />
      <ValueCells
        label={`Level of ${fullName}`}
        values={LEVELS}
        value={player.level}
        isExpanded={isExpanded}
        formatValue={String}
        onChange={(getNextValue) => changePlayer(({ level }) => ({ level: getNextValue(level) }))}
      />
      <Touchable
        role="checkbox"
        label={`${fullName} is present`}
        isSelected={!player.absent}
        onPress={() => changePlayer(({ absent }) => ({ absent: !absent }))}
        style={cellStyles.target}
      >
        <View style={[cellStyles.cell, player.absent ? cellStyles.warning : cellStyles.outlined]}>
          <Icon name={player.absent ? "close" : "checkmark"} color={player.absent ? "warning" : "success"} />
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  name: {
    flex: 1,
    minHeight: touchSize.primary,
    justifyContent: "center",
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm
  }
});
