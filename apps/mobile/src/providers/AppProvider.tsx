import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";

import type { Services } from "../services/Services";
import { createApp, type App, type AppState } from "../state/createApp";
import { ThemeContext, THEMES } from "../theme";

const AppContext = createContext<App | undefined>(undefined);

interface AppProviderProps {
  services: Services;
  children: ReactNode;
}

/** Creates the app on `services`, loads the stored data and provides the theme. */
export function AppProvider({ services, children }: AppProviderProps): ReactElement {
  const [app] = useState(() => createApp(services));
  const themeSetting = useStore(app.state, (state) => state.settings.theme);
  const systemMode = useColorScheme() === "dark" ? "dark" : "light";

  useEffect(() => void app.loadData(), [app]);

  return (
    <AppContext value={app}>
      <ThemeContext value={THEMES[themeSetting === "system" ? systemMode : themeSetting][0]}>
        {children}
      </ThemeContext>
    </AppContext>
  );
}

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error("useApp requires an AppProvider ancestor");
  return app;
}

/** `select` must return a stable reference for an unchanged state. */
export function useAppState<Selection>(select: (state: AppState) => Selection): Selection {
  return useStore(useApp().state, select);
}
