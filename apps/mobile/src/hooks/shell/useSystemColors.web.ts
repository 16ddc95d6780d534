import { useEffect } from "react";

import type { Theme } from "../../theme";

/** Colours the page, its scroll bars, the focus ring and the browser's toolbar. */
export function useSystemColors({ mode, colors }: Theme): void {
  useEffect(() => {
    Object.assign(document.documentElement.style, { colorScheme: mode, backgroundColor: colors.background });
    document.querySelector('meta[name="theme-color"]')?.setAttribute("content", colors.background);
  }, [mode, colors]);
}
