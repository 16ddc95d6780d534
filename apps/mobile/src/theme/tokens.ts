import { BROWSER_FONT_SCALE } from "./browserFontScale";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const radius = { sm: 6, md: 10, lg: 16, pill: 999 } as const;
/** For a view whose border is dashed in one state only: Android keeps the dashes when `borderStyle` is unset. */
export const solidBorder = { borderWidth: 1, borderStyle: "solid" } as const;

export const touchSize = { primary: 56, standard: 48 } as const;

/** The limit of Android and of WCAG. iOS goes up to 3.6, at which the columns of a table are wider than a phone. */
export const MAX_FONT_SCALE = 2;

type FontWeight = "400" | "500" | "600" | "700" | "800";

interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  fontWeight: FontWeight;
}

function createTextMetrics(size: number, lineHeight: number, fontWeight: FontWeight): TextMetrics {
  return { fontSize: size * BROWSER_FONT_SCALE, lineHeight: lineHeight * BROWSER_FONT_SCALE, fontWeight };
}

export const typography = {
  /** Not scaled with the text size: any larger, it would push its controls off a phone. */
  timer: { fontSize: 48, lineHeight: 56, fontWeight: "800" } satisfies TextMetrics,
  score: createTextMetrics(36, 44, "800"),
  title: createTextMetrics(24, 30, "700"),
  section: createTextMetrics(18, 24, "700"),
  button: createTextMetrics(17, 22, "700"),
  cardTitle: createTextMetrics(15, 20, "700"),
  input: createTextMetrics(16, 22, "400"),
  body: createTextMetrics(14, 20, "400"),
  label: createTextMetrics(14, 20, "600"),
  caption: createTextMetrics(12, 16, "500")
};

export type SpacingToken = keyof typeof spacing;
export type TextVariant = keyof typeof typography;
