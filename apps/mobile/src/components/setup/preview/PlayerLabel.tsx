import type { Player } from "@classcourt/domain";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { bindInitials } from "../../../messages/courtMessages";
import { spacing, touchSize } from "../../../theme";
import { AppText } from "../../ui";

export const HANDLE_WIDTH = 40;

interface PlayerLabelProps {
  player: Player;
  name: string;
  isOnAccent: boolean;
}

export function PlayerLabel({ player, name, isOnAccent }: PlayerLabelProps): ReactElement {
  return (
    <>
      <AppText variant="label" color={isOnAccent ? "onAccent" : "text"} flex style={rowStyles.name}>
        {bindInitials(name)}
      </AppText>
      <AppText
        variant="caption"
        color={isOnAccent ? "onAccent" : "muted"}
      >{`${player.gender}${player.level}`}</AppText>
    </>
  );
}

/** The layout that a pool's row shares with its dragged copy. */
export const rowStyles = StyleSheet.create({
  content: {
    minHeight: touchSize.standard,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.sm
  },
  handle: { width: HANDLE_WIDTH, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
  name: { paddingVertical: spacing.xs, paddingRight: spacing.xs }
});
