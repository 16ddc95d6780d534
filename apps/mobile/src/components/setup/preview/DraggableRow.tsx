import type { Player } from "@classcourt/domain";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { createStyleHook } from "../../../theme";
import { Icon, Touchable } from "../../ui";
import { attachDragCallbacks } from "./attachDragCallbacks";
import type { DropZone } from "./dropZones";
import { PlayerLabel, rowStyles } from "./PlayerLabel";
import { createRowPans, HANDLE_TOUCH_STYLE, preventScrollAfterLongPress } from "./rowGesture";
import type { RowHandlers } from "./usePoolEditor";

interface DraggableRowProps extends RowHandlers, Pick<DropZone, "sideIndex" | "poolIndex"> {
  player: Player;
  name: string;
  isSelected: boolean;
}

export const DraggableRow = memo(function DraggableRow({
  player,
  name,
  isSelected,
  sideIndex,
  poolIndex,
  ...handlers
}: DraggableRowProps): ReactElement {
  const styles = useStyles();
  const { dragController, pressZone } = handlers;
  const zone = { sideIndex, poolIndex, playerId: player.id };
  const isDragged = useStore(dragController.state, ({ draggedRow }) => draggedRow?.playerId === player.id);
  const isHovered = useStore(dragController.state, ({ hoveredZone }) => hoveredZone?.playerId === player.id);
  const gesture = Gesture.Race(...createRowPans().map((pan) => attachDragCallbacks(pan, handlers, zone)));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        ref={dragController.createZoneRef(zone)}
        collapsable={false}
        style={[
          styles.row,
          isHovered && styles.hovered,
          isSelected && styles.selected,
          isDragged && styles.dragged
        ]}
      >
        <Touchable
          ref={preventScrollAfterLongPress}
          role="checkbox"
          label={`${name}, ${player.gender}, level ${player.level}`}
          isSelected={isSelected}
          onPress={() => pressZone(zone)}
          style={rowStyles.content}
        >
          <View testID="drag-handle" style={[rowStyles.handle, HANDLE_TOUCH_STYLE]}>
            <Icon name="reorder-two" color={isSelected ? "onAccent" : "muted"} />
          </View>
          <PlayerLabel player={player} name={name} isOnAccent={isSelected} />
        </Touchable>
      </View>
    </GestureDetector>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: { borderTopWidth: 1, borderTopColor: colors.divider },
  hovered: { backgroundColor: colors.track },
  selected: { backgroundColor: colors.accent },
  dragged: { opacity: 0.35 }
}));
