import { createElement, lazy, Suspense, useState, type ComponentType, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useTheme } from "../../../theme";
import type { PreviewStepProps } from "./PreviewStep";

let loadedComponent: ComponentType<PreviewStepProps> | undefined;

/** This chunk alone holds gesture-handler and reanimated. */
async function loadPreviewStep(): Promise<{ default: ComponentType<PreviewStepProps> }> {
  loadedComponent = (await import("./PreviewStep")).PreviewStep;
  return { default: loadedComponent };
}

const suspendingComponent = lazy(loadPreviewStep);

/** A failure here is not reported: rendering loads the chunk again, and reports its own. */
export function preloadPreviewStep(): void {
  loadPreviewStep().catch(() => undefined);
}

export function LazyPreviewStep(props: PreviewStepProps): ReactElement {
  const { colors } = useTheme();
  // React.lazy suspends on its first render even when the chunk has loaded.
  const [component] = useState(() => loadedComponent ?? suspendingComponent);
  return (
    <Suspense
      fallback={
        <ActivityIndicator
          aria-label="Drawing the pools"
          size="large"
          color={colors.accentText}
          style={StyleSheet.absoluteFill}
        />
      }
    >
      {createElement(component, props)}
    </Suspense>
  );
}
