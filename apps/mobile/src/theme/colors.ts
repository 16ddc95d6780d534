type ColorMode = "light" | "dark";

/** 0 is lime. 1 is sky blue, for the second of two linked tournaments. */
export type AccentIndex = 0 | 1;

const BASE_COLORS = {
  dark: {
    background: "#0f172a",
    card: "#1e293b",
    sheet: "#020617",
    track: "#334155",
    scrim: "rgba(0,0,0,0.6)",
    text: "#e5e7eb",
    muted: "#9ca3af",
    onAccent: "#020617",
    onDanger: "#020617",
    success: "#4ade80",
    warning: "#fbbf24",
    danger: "#f97373",
    successTint: "#14302c",
    warningTint: "#302b22",
    dangerTint: "#33202e",
    cardBorder: "rgba(148,163,184,0.4)",
    buttonBorder: "rgba(148,163,184,0.55)",
    divider: "rgba(148,163,184,0.18)",
    controlBorder: "#94a3b8"
  },
  light: {
    background: "#f8fafc",
    card: "#ffffff",
    sheet: "#f1f5f9",
    track: "#e2e8f0",
    scrim: "rgba(15,23,42,0.5)",
    text: "#0f172a",
    muted: "#475569",
    onAccent: "#0f172a",
    onDanger: "#ffffff",
    success: "#15803d",
    warning: "#b45309",
    danger: "#b91c1c",
    successTint: "#f0fdf4",
    warningTint: "#fffbeb",
    dangerTint: "#fef2f2",
    cardBorder: "rgba(15,23,42,0.12)",
    buttonBorder: "rgba(15,23,42,0.28)",
    divider: "rgba(15,23,42,0.08)",
    controlBorder: "#64748b"
  }
};

const ACCENT_COLORS = {
  dark: [
    { accent: "#adff2f", accentText: "#adff2f", accentBorder: "#adff2f", accentTint: "#22332b" },
    { accent: "#38bdf8", accentText: "#7dd3fc", accentBorder: "#38bdf8", accentTint: "#152e47" }
  ],
  light: [
    { accent: "#84cc16", accentText: "#3f6212", accentBorder: "#5c940d", accentTint: "#f1fbdc" },
    { accent: "#38bdf8", accentText: "#075985", accentBorder: "#0284c7", accentTint: "#e6f5fe" }
  ]
};

export type Colors = (typeof BASE_COLORS)["dark"] & (typeof ACCENT_COLORS)["dark"][number];

export interface Theme {
  mode: ColorMode;
  accentIndex: AccentIndex;
  colors: Colors;
}

function createTheme(mode: ColorMode, accentIndex: AccentIndex): Theme {
  return { mode, accentIndex, colors: { ...BASE_COLORS[mode], ...ACCENT_COLORS[mode][accentIndex] } };
}

export const THEMES: Record<ColorMode, Record<AccentIndex, Theme>> = {
  light: [createTheme("light", 0), createTheme("light", 1)],
  dark: [createTheme("dark", 0), createTheme("dark", 1)]
};
