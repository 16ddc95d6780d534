import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyleHook, spacing } from "../../theme";
import { KeyboardAvoidingLayer, KeyboardAwareFooter } from "./keyboardLayout";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { ScrollPane } from "./ScrollPane";
import { useDoubleTapGuard } from "./TapBlocker";
import { ScreenToast } from "./ToastView";

interface ScreenProps extends ScreenHeaderProps {
  /** Fixed below the header: tabs or a group picker. */
  toolbar?: ReactNode;
  /** Fixed at the bottom: an `ErrorNotice` and the main action. */
  footer?: ReactNode;
  /** The `listFraction` of a `SplitView`, for a footer that acts on its list and so sits below it. */
  footerFraction?: number;
  /**
   * "narrow" scrolls one centred column, and "wide" scrolls the whole width. "fill" gives `children` the
   * remaining height, for a FlashList, a `SplitView` or a `ScrollPane` of its own.
   */
  layout?: "narrow" | "wide" | "fill";
  children: ReactNode;
}

export function Screen({
  toolbar,
  footer,
  footerFraction,
  layout = "narrow",
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  useDoubleTapGuard();
  const columnStyle = layout === "narrow" && styles.narrow;
  return (
    <KeyboardAvoidingLayer role="main" style={styles.screen}>
      <View
        style={[
          styles.fill,
          { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }
        ]}
      >
        <ScreenHeader {...headerProps} />
        {toolbar ? <View style={[styles.toolbar, columnStyle]}>{toolbar}</View> : null}
        <View style={styles.fill}>
          {layout === "fill" ? (
            children
          ) : (
            <ScrollPane contentContainerStyle={columnStyle}>{children}</ScrollPane>
          )}
          <ScreenToast style={{ bottom: spacing.sm }} />
        </View>
        {footer ? (
          <KeyboardAwareFooter style={styles.footer}>
            <View
              style={[
                styles.footerContent,
                footerFraction ? { width: `${footerFraction * 100}%` } : styles.narrow
              ]}
            >
              {footer}
            </View>
          </KeyboardAwareFooter>
        ) : null}
      </View>
    </KeyboardAvoidingLayer>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  narrow: { width: "100%", maxWidth: 680, alignSelf: "center" },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md }
}));
