import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { Appearance } from "react-native";

import { useAppState } from "../../providers/AppProvider";
import type { Theme } from "../../theme";

/** Colours the root view, which shows during a rotation, and system views such as scroll bars and menus. */
export function useSystemColors({ colors }: Theme): void {
  const themeSetting = useAppState((state) => state.settings.theme);
  useEffect(
    () => Appearance.setColorScheme(themeSetting === "system" ? "unspecified" : themeSetting),
    [themeSetting]
  );
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);
}
