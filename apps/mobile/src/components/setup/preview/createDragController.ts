import type { RefCallback } from "react";
import type { LayoutRectangle, ScrollView, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { createStore, type StoreApi } from "zustand";

import { CONTENT_PADDING, type ScrollPaneProps } from "../../ui";
import { findZoneAt, getAutoScrollSpeed, type DropZone, type MeasuredZone, type Point } from "./dropZones";

/** Bounds the scroll step after a dropped frame. */
const MAX_FRAME_MS = 50;

/** The active drag, written on the UI thread. `origin` is in window coordinates, and `offset` is from it. */
export interface DragPointer {
  playerId: string;
  origin: Point;
  offset: Point;
}

interface DragState {
  /** `rectangle` is the row's position in the viewport at the start of the drag. */
  draggedRow?: { playerId: string; rectangle: LayoutRectangle };
  hoveredZone?: DropZone;
}

interface DragSession {
  zones: MeasuredZone[];
  /** In viewport coordinates. */
  startPoint: Point;
}

export interface DragController {
  pointer: SharedValue<DragPointer | null>;
  state: StoreApi<DragState>;
  scrollPaneProps: ScrollPaneProps;
  /** The ref of the scroll pane's first child, which contains every zone. */
  setContainer: RefCallback<View>;
  createZoneRef(zone: DropZone): RefCallback<View>;
  /** `touchPoint` is relative to the player's row. */
  startDrag(playerId: string, touchPoint: Point): Promise<void>;
  /** Resolves to the zone at `offset` from the start of the drag. */
  finishDrag(offset: Point): Promise<DropZone | undefined>;
  isDragging(): boolean;
}

/** Hit testing and auto-scroll, outside React so that a moving pointer renders only the hovered zone. */
export function createDragController(pointer: DragController["pointer"]): DragController {
  const state = createStore<DragState>(() => ({}));
  const viewsByZone = new Map<DropZone, View>();
  const scroll = { offset: 0, viewportHeight: 0, isAutomatic: false };
  let scrollView: ScrollView | null = null;
  let container: View | null = null;
  let activeSession: Promise<DragSession> | undefined;

  function measureZone([zone, view]: [DropZone, View]): Promise<MeasuredZone> {
    const { paddingHorizontal, paddingTop } = CONTENT_PADDING;
    return new Promise((resolve) =>
      view.measureLayout(container as View, (x, y, width, height) =>
        resolve({ zone, x: x + paddingHorizontal, y: y + paddingTop, width, height })
      )
    );
  }

  async function createSession(playerId: string, touchPoint: Point): Promise<DragSession> {
    const zones = await Promise.all([...viewsByZone].map(measureZone));
    const row = zones.find(({ zone }) => zone.playerId === playerId) as MeasuredZone;
    const rectangle = { ...row, y: row.y - scroll.offset };
    state.setState({ draggedRow: { playerId, rectangle } });
    return { zones, startPoint: { x: rectangle.x + touchPoint.x, y: rectangle.y + touchPoint.y } };
  }

  function findHoveredZone({ zones, startPoint }: DragSession, offset: Point): DropZone | undefined {
    const y = startPoint.y + offset.y;
    if (y < 0 || y > scroll.viewportHeight) return undefined;
    return findZoneAt(zones, { x: startPoint.x + offset.x, y: y + scroll.offset });
  }

  function scrollToward({ zones, startPoint }: DragSession, offset: Point, elapsedMs: number): void {
    const speed = getAutoScrollSpeed(startPoint.y + offset.y, offset.y, scroll.viewportHeight);
    scroll.isAutomatic = speed !== 0;
    if (!scroll.isAutomatic) return;
    const zonesBottom = Math.max(...zones.map(({ y, height }) => y + height)) + CONTENT_PADDING.paddingBottom;
    const maxOffset = Math.max(scroll.offset, zonesBottom - scroll.viewportHeight);
    scroll.offset = Math.max(
      0,
      Math.min(maxOffset, scroll.offset + speed * Math.min(elapsedMs, MAX_FRAME_MS))
    );
    scrollView?.scrollTo({ y: scroll.offset, animated: false });
  }

  async function startDrag(playerId: string, touchPoint: Point): Promise<void> {
    const ownSession = createSession(playerId, touchPoint);
    activeSession = ownSession;
    const session = await ownSession;
    let previousTimeMs: number | undefined;
    requestAnimationFrame(function trackPointer(timeMs) {
      const offset = pointer.get()?.offset;
      if (!offset || activeSession !== ownSession) return;
      scrollToward(session, offset, timeMs - (previousTimeMs ?? timeMs));
      previousTimeMs = timeMs;
      const hoveredZone = findHoveredZone(session, offset);
      if (hoveredZone !== state.getState().hoveredZone) state.setState({ hoveredZone });
      requestAnimationFrame(trackPointer);
    });
  }

  async function finishDrag(offset: Point): Promise<DropZone | undefined> {
    const ownSession = activeSession;
    // A browser sends a click after the release, and `isDragging` must still be true for it.
    setTimeout(() => {
      if (activeSession === ownSession) activeSession = undefined;
    });
    const session = await ownSession;
    scroll.isAutomatic = false;
    state.setState({}, true);
    return session && findHoveredZone(session, offset);
  }

  return {
    pointer,
    state,
    startDrag,
    finishDrag,
    isDragging: () => activeSession !== undefined,
    setContainer: (view) => {
      container = view;
      // An unmount during a drag ends the frame loop.
      activeSession = undefined;
    },
    createZoneRef: (zone) => (view) => {
      if (view) viewsByZone.set(zone, view);
      else viewsByZone.delete(zone);
    },
    scrollPaneProps: {
      ref: (view) => void (scrollView = view),
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        // The event of an automatic step arrives late, and would undo the next step.
        if (!scroll.isAutomatic) scroll.offset = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => (scroll.viewportHeight = nativeEvent.layout.height)
    }
  };
}
