import type { PanGesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

import type { PlayerZone, Point } from "./dropZones";
import type { RowHandlers } from "./usePoolEditor";

/** Makes `pan` drag the player of `zone`. The callbacks run on the UI thread, and ignore a second finger. */
export function attachDragCallbacks(
  pan: PanGesture,
  { dragController, dropPlayer }: RowHandlers,
  zone: PlayerZone
): PanGesture {
  const { pointer, startDrag, finishDrag } = dragController;
  const { playerId } = zone;

  async function releasePlayer(offset: Point, isCompleted: boolean): Promise<void> {
    const targetZone = await finishDrag(offset);
    if (targetZone && isCompleted) dropPlayer(zone, targetZone);
  }

  return pan
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      "worklet";
      if (pointer.get()) return;
      pointer.set({ playerId, origin: { x: absoluteX, y: absoluteY }, offset: { x: 0, y: 0 } });
      scheduleOnRN(startDrag, playerId, { x, y });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      "worklet";
      const drag = pointer.get();
      if (drag?.playerId !== playerId) return;
      pointer.set({ ...drag, offset: { x: absoluteX - drag.origin.x, y: absoluteY - drag.origin.y } });
    })
    .onEnd((_, isCompleted) => {
      "worklet";
      const drag = pointer.get();
      if (drag?.playerId !== playerId) return;
      pointer.set(null);
      scheduleOnRN(releasePlayer, drag.offset, isCompleted);
    });
}
