import type { SetupSide } from "@classcourt/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useStore } from "zustand";

import { radius, THEMES, useTheme } from "../../../theme";
import { Icon } from "../../ui";
import { PlayerLabel, rowStyles } from "./PlayerLabel";
import type { PoolEditor } from "./usePoolEditor";

/** The copy of the dragged row that follows the pointer, above the scroll pane. */
export function DraggedRow({
  sides,
  editor
}: {
  sides: SetupSide[];
  editor: PoolEditor;
}): ReactElement | null {
  const { mode } = useTheme();
  const { state, pointer } = editor.dragController;
  const draggedRow = useStore(state, (dragState) => dragState.draggedRow);
  const pointerStyle = useAnimatedStyle(() => {
    const offset = pointer.get()?.offset;
    return {
      opacity: offset ? 1 : 0,
      transform: [{ translateX: offset?.x ?? 0 }, { translateY: offset?.y ?? 0 }]
    };
  });
  const side = sides.find(({ players }) => players.some(({ id }) => id === draggedRow?.playerId));
  const player = side?.players.find(({ id }) => id === draggedRow?.playerId);
  if (!draggedRow || !side || !player) return null;
  const { x: left, y: top, width } = draggedRow.rectangle;
  const backgroundColor = THEMES[mode][side.sideIndex].colors.accent;
  return (
    <Animated.View
      aria-hidden
      style={[rowStyles.content, styles.row, { left, top, width, backgroundColor }, pointerStyle]}
    >
      <View style={rowStyles.handle}>
        <Icon name="reorder-two" color="onAccent" />
      </View>
      <PlayerLabel player={player} name={editor.names.getShortName(player.id)} isOnAccent />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: "absolute", borderRadius: radius.md, pointerEvents: "none" }
});
