import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { hideAsync as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useReducedMotion } from "../../hooks/common/useReducedMotion";
import { useSystemColors } from "../../hooks/shell/useSystemColors";
import { useApp, useAppState } from "../../providers/AppProvider";
import { useTheme } from "../../theme";
import { TimerAlarm } from "../timer/TimerAlarm";
import { Button, EmptyState } from "../ui";
import { OverlayHost, useHasOverlay } from "../ui/overlays";
import { TapBlocker } from "../ui/TapBlocker";
import { ConfirmationHost } from "./ConfirmationHost";
import { StatusPage } from "./StatusPage";
import { ToastTimer } from "./ToastTimer";

/** TalkBack ignores `accessibilityViewIsModal`, so the stack hides itself while a sheet is open. */
function StackContainer({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      collapsable={false}
      importantForAccessibility={useHasOverlay() ? "no-hide-descendants" : "auto"}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

function LoadStatusPage(): ReactElement {
  const app = useApp();
  const loadStatus = useAppState((state) => state.loadStatus);
  return (
    <StatusPage>
      {loadStatus === "blocked" && (
        <EmptyState
          icon="copy-outline"
          title="ClassCourt is open in another tab"
          message="Use that tab, or close it to carry on here."
        />
      )}
      {loadStatus === "failed" && (
        <EmptyState
          icon="alert-circle-outline"
          title="Your data could not be opened"
          message="Nothing was changed. In a browser, use an https address and allow this site to store data."
        >
          <Button variant="primary" label="Try again" onPress={app.loadData} />
        </EmptyState>
      )}
    </StatusPage>
  );
}

export function AppShell(): ReactElement {
  const loadStatus = useAppState((state) => state.loadStatus);
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = theme.mode === "dark" ? DarkTheme : DefaultTheme;
  useSystemColors(theme);
  useEffect(() => {
    if (loadStatus !== "loading") void hideSplashScreen();
  }, [loadStatus]);

  if (loadStatus !== "ready") return <LoadStatusPage />;
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: theme.colors.background } }}
    >
      <StatusBar style={theme.mode === "dark" ? "light" : "dark"} />
      <StackContainer>
        <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }} />
      </StackContainer>
      <ConfirmationHost />
      <OverlayHost />
      <TapBlocker />
      <ToastTimer />
      <TimerAlarm />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
