import { use, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Animated, Easing, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useHardwareBack } from "../../hooks/common/useHardwareBack";
import { useReducedMotion } from "../../hooks/common/useReducedMotion";
import { useLayout } from "../../layout/useLayout";
import { createStyleHook, radius, spacing } from "../../theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { KeyboardAwareFooter } from "./keyboardLayout";
import { ModalLayer } from "./ModalLayer";
import { IsTopOverlayContext } from "./overlays";
import { Column, Row } from "./Stacks";
import { TapBlocker, useDoubleTapGuard } from "./TapBlocker";
import { SheetToast } from "./ToastView";

const ENTRY_OFFSET = 32;
const ENTRY_DURATION_MS = 160;

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** A `Badge` before the title. */
  badge?: ReactNode;
  onClose(): void;
  /** Fixed below the scrolling content: an `ErrorNotice` and the buttons. */
  footer?: ReactNode;
  /** 760 dp wide on a tablet, in place of 520. */
  isWide?: boolean;
  children: ReactNode;
}

/** The offset of a sheet that slides in. A browser has no native animation driver and shows it at once. */
function useEntryOffset(): Animated.Value {
  const isAnimated = !useReducedMotion() && Platform.OS !== "web";
  const [offset] = useState(() => new Animated.Value(isAnimated ? ENTRY_OFFSET : 0));
  useEffect(() => {
    if (!isAnimated) return;
    Animated.timing(offset, {
      toValue: 0,
      duration: ENTRY_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true
    }).start();
  }, [isAnimated, offset]);
  return offset;
}

export function SheetFrame({
  title,
  subtitle,
  badge,
  onClose,
  footer,
  isWide,
  children
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const translateY = useEntryOffset();
  const bottomPadding = { paddingBottom: insets.bottom + (isTablet ? spacing.sm : 0) };
  const isTop = use(IsTopOverlayContext);
  useHardwareBack(isTop, onClose);
  useDoubleTapGuard();
  return (
    <ModalLayer label={title} onClose={onClose}>
      <View
        style={[
          styles.layer,
          { paddingTop: insets.top + spacing.sm, paddingLeft: insets.left, paddingRight: insets.right },
          isTablet && [styles.centered, bottomPadding]
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.scrim} />
        <Animated.View
          style={[
            styles.sheet,
            isTablet ? styles.dialog : bottomPadding,
            isWide && styles.wide,
            { transform: [{ translateY }] }
          ]}
        >
          <Row style={styles.header}>
            <Column gap="none" flex>
              <Row wrap>
                {badge}
                <AppText variant="section" headingLevel={1}>
                  {title}
                </AppText>
              </Row>
              {subtitle ? <AppText color="muted">{subtitle}</AppText> : null}
            </Column>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <KeyboardAwareFooter style={styles.footer}>{footer}</KeyboardAwareFooter> : null}
        </Animated.View>
        {isTop && <SheetToast style={{ top: insets.top + spacing.sm }} />}
        <TapBlocker />
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyleHook((colors) => ({
  layer: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  centered: { justifyContent: "center" },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim, cursor: "auto" },
  sheet: {
    width: "100%",
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.sheet
  },
  dialog: { maxWidth: 520, borderWidth: 1, borderRadius: radius.lg },
  wide: { maxWidth: 760 },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs
  },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider
  }
}));
