import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { dismissToast, runToastAction, useFeedback } from "../../state/feedback";
import { createStyleHook, radius, spacing } from "../../theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { useHasOverlay } from "./overlays";
import { Row } from "./Stacks";

/** The current toast. `style` sets its `top` or `bottom`. */
export function ToastView({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  const toast = useFeedback((state) => state.toast);
  const isError = toast?.tone === "danger";

  return (
    <View role="status" style={[styles.layer, style]}>
      {toast && (
        <View style={[styles.toast, isError && styles.error]}>
          <Row>
            <Icon
              name={isError ? "alert-circle" : "checkmark-circle"}
              color={isError ? "danger" : "success"}
            />
            <AppText variant="label" flex>
              {toast.message}
            </AppText>
            <Row gap="none">
              {toast.action && <Button variant="ghost" label={toast.action.label} onPress={runToastAction} />}
              <IconButton icon="close" label="Dismiss" color="muted" onPress={dismissToast} />
            </Row>
          </Row>
          {toast.detail ? (
            <AppText variant="cardTitle" color="accentText" style={styles.detail}>
              {toast.detail}
            </AppText>
          ) : null}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  layer: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    alignItems: "center",
    pointerEvents: "box-none"
  },
  toast: {
    width: "100%",
    maxWidth: 560,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.lg,
    backgroundColor: colors.sheet,
    boxShadow: "0 6px 20px rgba(2,6,23,0.25)"
  },
  detail: { paddingRight: spacing.md, paddingBottom: spacing.sm },
  error: { borderColor: colors.danger }
}));

/** The `ToastView` of a screen. It renders only while no other screen or sheet covers that screen. */
export function ScreenToast({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const isFocused = useIsFocused();
  return !useHasOverlay() && isFocused ? <ToastView style={style} /> : null;
}
