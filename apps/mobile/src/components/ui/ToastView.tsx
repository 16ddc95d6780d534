import { useIsFocused } from "expo-router";
import { useDeferredValue, type ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { dismissToast, runToastAction, useFeedback, type Toast } from "../../state/feedback";
import { createStyleHook, radius, spacing } from "../../theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { useHasOverlay } from "./overlays";
import { Row } from "./Stacks";

interface ToastProps {
  /** Sets the toast's `top` or `bottom`. */
  style: StyleProp<ViewStyle>;
}

function ToastView({ toast, style }: ToastProps & { toast: Toast | undefined }): ReactElement {
  const styles = useStyles();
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

/** Renders only while no other screen or sheet covers its screen. */
export function ScreenToast({ style }: ToastProps): ReactElement | null {
  const isFocused = useIsFocused();
  const isVisible = !useHasOverlay() && isFocused;
  const toast = useFeedback((state) => state.toast);
  return isVisible ? <ToastView toast={toast} style={style} /> : null;
}

/** Deferred, so that a sheet that closes on a save does not mount the toast of that save. */
export function SheetToast({ style }: ToastProps): ReactElement {
  const toast = useDeferredValue(useFeedback((state) => state.toast));
  return <ToastView toast={toast} style={style} />;
}
