import { createStyleHook } from "../../theme";
import type { TextColor } from "./AppText";

export const TONE_COLORS = {
  neutral: "muted",
  accent: "accentText",
  success: "success",
  warning: "warning",
  danger: "danger"
} satisfies Record<string, TextColor>;

export type Tone = keyof typeof TONE_COLORS;

/** The tint and border of each tone. */
export const useToneStyles = createStyleHook((colors) => ({
  neutral: { backgroundColor: colors.card, borderColor: colors.cardBorder },
  accent: { backgroundColor: colors.accentTint, borderColor: colors.accentBorder },
  success: { backgroundColor: colors.successTint, borderColor: colors.success },
  warning: { backgroundColor: colors.warningTint, borderColor: colors.warning },
  danger: { backgroundColor: colors.dangerTint, borderColor: colors.danger }
}));
