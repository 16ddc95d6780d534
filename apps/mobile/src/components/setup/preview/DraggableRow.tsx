import type { Player } from "@classcourt/domain";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { createStyleHook } from "../../../theme";
import { Icon, Touchable } from "../../ui";
import { attachDragCallbacks } from "./attachDragCallbacks";
import { isSameZone, type DropZone } from "./dropZones";
import { HANDLE_WIDTH, PlayerLabel, rowStyles } from "./PlayerLabel";
import { createRowPan, preventScrollAfterLongPress } from "./rowGesture";
import type { RowHandlers } from "./usePoolEditor";

/** Below the touch slop of a native scroll view, so that the handle's pan activates first. */
const HANDLE_MIN_DISTANCE = 2;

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
  const isLifted = useStore(dragController.state, ({ liftedRow }) => liftedRow?.playerId === player.id);
  const isHovered = useStore(dragController.state, ({ hoveredZone }) => isSameZone(hoveredZone, zone));
  const handlePan = attachDragCallbacks(Gesture.Pan().minDistance(HANDLE_MIN_DISTANCE), handlers, zone, 0);
  const labelPan = attachDragCallbacks(createRowPan(), handlers, zone, HANDLE_WIDTH);
  return (
    <View
      ref={dragController.createZoneRef(zone)}
      collapsable={false}
      style={[
        styles.row,
        isHovered && styles.hovered,
        isSelected && styles.selected,
        isLifted && styles.lifted
      ]}
    >
      <GestureDetector gesture={handlePan}>
        <View collapsable={false} testID="drag-handle" style={rowStyles.handle}>
          <Icon name="reorder-two" color={isSelected ? "onAccent" : "muted"} />
        </View>
      </GestureDetector>
      <GestureDetector gesture={labelPan} touchAction="pan-y">
        <View ref={preventScrollAfterLongPress} collapsable={false} style={styles.labelContainer}>
          <Touchable
            role="checkbox"
            label={`${name}, ${player.gender}, level ${player.level}`}
            isSelected={isSelected}
            onPress={() => pressZone(zone)}
            style={rowStyles.label}
          >
            <PlayerLabel player={player} name={name} isOnAccent={isSelected} />
          </Touchable>
        </View>
      </GestureDetector>
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: "row", borderTopWidth: 1, borderTopColor: colors.divider },
  labelContainer: { flex: 1, flexDirection: "row" },
  hovered: { backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.accent },
  lifted: { opacity: 0.35 }
}));
