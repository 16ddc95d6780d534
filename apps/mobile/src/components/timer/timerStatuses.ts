import type { TimerState } from "@classcourt/domain";

import type { TextColor, Tone } from "../ui";

interface StatusAppearance {
  label: string;
  /** The label of the start or pause button. */
  actionLabel: string;
  tone: Tone;
  color: TextColor;
}

export const TIMER_STATUSES: Record<TimerState["status"], StatusAppearance> = {
  idle: { label: "Ready", actionLabel: "Start", tone: "neutral", color: "text" },
  running: { label: "Playing", actionLabel: "Pause", tone: "accent", color: "accentText" },
  paused: { label: "Paused", actionLabel: "Resume", tone: "warning", color: "warning" },
  expired: { label: "Time is up", actionLabel: "Restart", tone: "danger", color: "danger" }
};
