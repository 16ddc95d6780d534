import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import type { SetupForm } from "../../../hooks/setup/useSetupForm";
import { AccentProvider, spacing } from "../../../theme";
import { ScrollPane } from "../../ui";
import { DraggedRow } from "./DraggedRow";
import { PoolSelectionBar } from "./PoolSelectionBar";
import { SidePools } from "./SidePools";
import { usePoolEditor } from "./usePoolEditor";

export interface PreviewStepProps {
  form: SetupForm;
  /** Follows the pools in the scroll pane. */
  children: ReactNode;
}

export function PreviewStep({ form, children }: PreviewStepProps): ReactElement {
  const editor = usePoolEditor(form);
  const { scrollPaneProps, setContainer } = editor.dragController;
  const { sides } = form.setup;
  return (
    <GestureHandlerRootView style={styles.root}>
      <ScrollPane {...scrollPaneProps}>
        <View ref={setContainer} collapsable={false} style={styles.sides}>
          {sides.map((side) => (
            <AccentProvider key={side.sideIndex} accentIndex={side.sideIndex}>
              <SidePools side={side} editor={editor} />
            </AccentProvider>
          ))}
        </View>
        {children}
      </ScrollPane>
      <PoolSelectionBar editor={editor} />
      <DraggedRow sides={sides} editor={editor} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: "hidden" }, sides: { gap: spacing.xl } });
