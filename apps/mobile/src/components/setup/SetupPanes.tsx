import type { ReactElement, ReactNode } from "react";

import { useLayout } from "../../layout/useLayout";
import { useSafeWidth } from "../../layout/useSafeWidth";
import { CONTENT_PADDING, Deferred, ScrollPane, SplitView } from "../ui";

const MAIN_PANE_FRACTION = 0.58;

interface SetupPanesProps {
  /** Returns the scrolling main pane, which ends with `trailingContent`. */
  renderMainPane(trailingContent: ReactNode): ReactElement;
  /** A second pane on a tablet, and the end of the main pane on a phone. */
  children: ReactNode;
}

export function SetupPanes({ renderMainPane, children }: SetupPanesProps): ReactElement {
  if (!useLayout().isTablet) return renderMainPane(<Deferred>{children}</Deferred>);
  return (
    <SplitView
      listFraction={MAIN_PANE_FRACTION}
      list={renderMainPane(null)}
      detail={<ScrollPane>{children}</ScrollPane>}
    />
  );
}

/** The content width of each pane. */
export function usePaneWidths(): { mainWidth: number; secondaryWidth: number } {
  const { isTablet } = useLayout();
  const width = useSafeWidth();
  const getWidth = (fraction: number): number =>
    width * (isTablet ? fraction : 1) - 2 * CONTENT_PADDING.paddingHorizontal;
  return { mainWidth: getWidth(MAIN_PANE_FRACTION), secondaryWidth: getWidth(1 - MAIN_PANE_FRACTION) };
}
