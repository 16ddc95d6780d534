import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";

import type { Theme } from "../../theme";

/** Colours the root view, which shows during a rotation. */
export function useSystemColors({ colors }: Theme): void {
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);
}
