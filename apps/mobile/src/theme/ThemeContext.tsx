import { createContext, use, type ReactElement, type ReactNode } from "react";

import { THEMES, type AccentIndex, type Theme } from "./colors";

export const ThemeContext = createContext<Theme>(THEMES.dark[0]);

export function useTheme(): Theme {
  return use(ThemeContext);
}

interface AccentProviderProps {
  /** A tournament's `split?.sideIndex`. */
  accentIndex: AccentIndex | undefined;
  children: ReactNode;
}

/** Recolours every accent below it, in sheets too. */
export function AccentProvider({ accentIndex = 0, children }: AccentProviderProps): ReactElement {
  return <ThemeContext value={THEMES[useTheme().mode][accentIndex]}>{children}</ThemeContext>;
}
