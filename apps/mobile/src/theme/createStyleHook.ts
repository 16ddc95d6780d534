import { memoizeByIdentity } from "@classcourt/domain";
import { StyleSheet } from "react-native";

import type { Colors } from "./colors";
import { useTheme } from "./ThemeContext";

/** Returns a hook that gives the style sheet of the current theme. Each theme's sheet is created once. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>
): () => Styles {
  const getStyles = memoizeByIdentity((colors: Colors) => StyleSheet.create(createStyles(colors)));
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
