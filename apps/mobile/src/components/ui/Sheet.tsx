import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";

import { requestDiscard } from "../../hooks/common/requestDiscard";
import { useUnloadGuard } from "../../hooks/common/useUnloadGuard";
import { AccentProvider, useTheme } from "../../theme";
import { OverlayPortal } from "./overlays";
import { SheetFrame, type SheetProps } from "./SheetFrame";

interface GuardedSheetProps extends SheetProps {
  /** Makes the sheet ask for a confirmation before it calls `onClose`. */
  hasUnsavedChanges?: boolean;
}

/**
 * A bottom sheet on a phone, a centred dialog on a tablet. It is open while it is mounted and its screen is
 * focused, so state that must survive a visit to another screen belongs to the component that renders it.
 */
export function Sheet({
  hasUnsavedChanges = false,
  onClose,
  ...frameProps
}: GuardedSheetProps): ReactElement | null {
  const { accentIndex } = useTheme();
  useUnloadGuard(hasUnsavedChanges);
  if (!useIsFocused()) return null;
  return (
    <OverlayPortal>
      <AccentProvider accentIndex={accentIndex}>
        <SheetFrame {...frameProps} onClose={() => requestDiscard(hasUnsavedChanges, onClose)} />
      </AccentProvider>
    </OverlayPortal>
  );
}
