import { listTimedSides, type Tournament } from "@classcourt/domain";
import { useState } from "react";

import { useLayout } from "../../layout/useLayout";
import { useSafeWidth } from "../../layout/useSafeWidth";

export const SIDEBAR_WIDTH = 310;

interface BoardLayout {
  /** True when the toolbar and the footer form a column beside the board. */
  hasSidebar: boolean;
  isSideBySide: boolean;
  /** Absent when two boards cannot be shown. */
  setSideBySide?(isSideBySide: boolean): void;
  paneWidth: number;
}

export function useBoardLayout(tournaments: readonly Tournament[]): BoardLayout {
  const { width, isShort, isWide } = useLayout();
  const safeWidth = useSafeWidth();
  const [prefersSideBySide, setPrefersSideBySide] = useState(false);
  const isPair = tournaments.length > 1;
  // In a short window, a switch or a timer above the tabs would leave no height for the matches.
  const hasSidebar =
    isShort && width > 2 * SIDEBAR_WIDTH && (isPair || listTimedSides(tournaments).length > 0);
  const canShowBoth = isPair && isWide && !hasSidebar;
  const isSideBySide = canShowBoth && prefersSideBySide;
  return {
    hasSidebar,
    isSideBySide,
    setSideBySide: canShowBoth ? setPrefersSideBySide : undefined,
    paneWidth: (safeWidth - (hasSidebar ? SIDEBAR_WIDTH : 0)) / (isSideBySide ? 2 : 1)
  };
}
