import type { LadderRow } from "@classcourt/domain";
import { createContext, use, useEffect, useState, type ReactElement } from "react";
import { Animated, Easing, Platform, type CellRendererProps } from "react-native";

import { useReducedMotion } from "../../hooks/common/useReducedMotion";
import { useLayout } from "../../layout/useLayout";

const MOVE_DURATION_MS = 550;
const ROW_TEXT_HEIGHT = 40;
const ROW_SPACING_HEIGHT = 24;

/** The measured height of each rendered row, by player id. */
export const RowHeightsContext = createContext(new Map<string, number>());

/** The height of a row whose name takes one line. */
export function getMinRowHeight(fontScale: number): number {
  return Math.round(ROW_SPACING_HEIGHT + ROW_TEXT_HEIGHT * Math.max(1, fontScale));
}

interface CellMove {
  offset: Animated.Value;
  zIndex: number;
}

/** A list cell that slides from its previous index to its new one. */
export function LadderCell({
  item,
  index,
  style,
  onLayout,
  children
}: CellRendererProps<LadderRow>): ReactElement {
  const minHeight = getMinRowHeight(useLayout().fontScale);
  const rowHeights = use(RowHeightsContext);
  const isMotionReduced = useReducedMotion();
  const [previousIndex, setPreviousIndex] = useState(index);
  const [move, setMove] = useState<CellMove>();

  if (index !== previousIndex) {
    const rowDistance = previousIndex - index;
    setPreviousIndex(index);
    // A rising row passes over a falling one, and both pass over the rows between them.
    const zIndex = rowDistance > 0 ? 2 : 1;
    if (!isMotionReduced) setMove({ offset: new Animated.Value(rowDistance * minHeight), zIndex });
  }

  useEffect(() => {
    if (!move) return undefined;
    const animation = Animated.timing(move.offset, {
      toValue: 0,
      duration: MOVE_DURATION_MS,
      easing: Easing.inOut(Easing.cubic),
      useNativeDriver: Platform.OS !== "web"
    });
    animation.start(({ finished }) => finished && setMove(undefined));
    return () => animation.stop();
  }, [move]);

  return (
    <Animated.View
      onLayout={(event) => {
        rowHeights.set(item.player.id, event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
      style={[style, { minHeight, zIndex: move?.zIndex, transform: [{ translateY: move?.offset ?? 0 }] }]}
    >
      {children}
    </Animated.View>
  );
}
