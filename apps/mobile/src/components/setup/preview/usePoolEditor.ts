import {
  createEditedPools,
  editPools,
  getPlayerNames,
  getPoolName,
  previewPools,
  updateSides,
  type PlayerNames,
  type SetupSide,
  type SideDraft
} from "@classcourt/domain";
import { useEffect, useState } from "react";
import { useSharedValue } from "react-native-reanimated";

import type { SetupForm } from "../../../hooks/setup/useSetupForm";
import { useStableCallback } from "../../../hooks/common/useStableCallback";
import { useApp } from "../../../providers/AppProvider";
import { dismissToast, showToast } from "../../../state/feedback";
import { createDragController, type DragController, type DragPointer } from "./createDragController";
import type { DropZone, PlayerZone } from "./dropZones";

/** Each keeps its identity, so that an edit renders only the rows that it changes. */
export interface RowHandlers {
  dragController: DragController;
  pressZone(zone: DropZone): void;
  dropPlayer(source: PlayerZone, target: DropZone): void;
}

export interface PoolEditor extends RowHandlers {
  names: PlayerNames;
  /** The first tap of the alternative to dragging. */
  selectedZone: PlayerZone | undefined;
  clearSelection(): void;
  redrawPools(side: SetupSide, isEdited: boolean): void;
}

export function usePoolEditor({ group, setup, updateDraft }: SetupForm): PoolEditor {
  const { ids, haptics } = useApp().services;
  const pointer = useSharedValue<DragPointer | null>(null);
  const [dragController] = useState(() => createDragController(pointer));
  const [selectedZone, setSelectedZone] = useState<PlayerZone>();
  const names = getPlayerNames(group.players);

  useEffect(() => dismissToast, []);

  function updateSide({ sideIndex }: SetupSide, changes: Partial<SideDraft>): void {
    setSelectedZone(undefined);
    updateDraft((draft) => updateSides(draft, [sideIndex], () => changes));
  }

  function dropPlayer(source: PlayerZone, { sideIndex, poolIndex, playerId }: DropZone): void {
    if (sideIndex !== source.sideIndex) {
      haptics.signalRefusal();
      return showToast({
        tone: "danger",
        message: "To move a player to the other tournament, go back to Players"
      });
    }
    const side = setup.sides[sideIndex];
    const edit = editPools(
      previewPools(side).pools,
      source.playerId,
      playerId ? { playerId } : { poolIndex }
    );
    if (!edit) return;
    updateSide(side, { editedPools: createEditedPools(side, edit.pools) });
    haptics.signalSuccess();
    const playerName = names.getShortName(source.playerId);
    if (!edit.swappedPlayerId)
      return showToast({ message: `${playerName} moved to ${getPoolName(side, edit.poolIndex)}` });
    const reason = playerId ? "" : ", to keep the pool sizes even";
    showToast({ message: `${playerName} swapped with ${names.getShortName(edit.swappedPlayerId)}${reason}` });
  }

  function pressZone(zone: DropZone): void {
    if (dragController.isDragging()) return;
    const { sideIndex, poolIndex, playerId } = zone;
    if (selectedZone?.sideIndex === sideIndex && selectedZone.poolIndex !== poolIndex)
      return dropPlayer(selectedZone, zone);
    dismissToast();
    setSelectedZone(playerId && playerId !== selectedZone?.playerId ? { ...zone, playerId } : undefined);
  }

  function redrawPools(side: SetupSide, isEdited: boolean): void {
    const { randomSeed, editedPools } = side;
    updateSide(side, { randomSeed: ids.createRandomSeed(), editedPools: undefined });
    if (!isEdited) return;
    const action = { label: "Undo", onPress: () => updateSide(side, { randomSeed, editedPools }) };
    showToast({ message: "Pools redrawn, without your changes", action });
  }

  return {
    names,
    dragController,
    selectedZone,
    clearSelection: () => setSelectedZone(undefined),
    pressZone: useStableCallback(pressZone),
    dropPlayer: useStableCallback(dropPlayer),
    redrawPools
  };
}
