import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { AppProvider } from "./providers/AppProvider";
import type { Services } from "./services/Services";

/** Starts the app on `services`. Each entry point calls it once. */
export function registerApp(services: Services): void {
  const routeContext = require.context("../app", true, /\.tsx$/);

  function Root(): ReactElement {
    return (
      <AppProvider services={services}>
        <ExpoRoot context={routeContext} />
      </AppProvider>
    );
  }

  // AppShell hides it once the stored data has loaded.
  void preventAutoHideAsync();
  registerRootComponent(Root);
}
