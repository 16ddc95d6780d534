import type { SideIndex } from "@classcourt/domain";
import type { LayoutRectangle } from "react-native";

export const LONG_PRESS_MS = 250;
const EDGE_HEIGHT = 64;
const MAX_SCROLL_DP_PER_MS = 0.7;

export interface Point {
  x: number;
  y: number;
}

/** A pool's card, or with `playerId` one of its rows. */
export interface DropZone {
  sideIndex: SideIndex;
  poolIndex: number;
  playerId?: string;
}

export type PlayerZone = Required<DropZone>;

export interface MeasuredZone extends LayoutRectangle {
  zone: DropZone;
}

export function isSamePool(first: DropZone | undefined, second: DropZone): boolean {
  return first?.sideIndex === second.sideIndex && first.poolIndex === second.poolIndex;
}

/** A row takes precedence over the card that contains it. */
export function findZoneAt(measuredZones: readonly MeasuredZone[], point: Point): DropZone | undefined {
  const zones = measuredZones
    .filter(
      ({ x, y, width, height }) => point.x >= x && point.x < x + width && point.y >= y && point.y < y + height
    )
    .map(({ zone }) => zone);
  return zones.find(({ playerId }) => playerId !== undefined) ?? zones.at(0);
}

/**
 * Signed dp per ms, growing as `pointerY` nears an edge of the viewport. Only the edge that `offsetY` moves
 * toward counts, so that starting a drag near an edge does not scroll.
 */
export function getAutoScrollSpeed(pointerY: number, offsetY: number, viewportHeight: number): number {
  const edgeDistance = offsetY < 0 ? pointerY : viewportHeight - pointerY;
  const depth = Math.min(1, Math.max(0, 1 - edgeDistance / EDGE_HEIGHT));
  return Math.sign(offsetY) * depth * MAX_SCROLL_DP_PER_MS;
}
