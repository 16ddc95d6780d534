export const STEP_INDEXES = { players: 0, pools: 1, qualifiers: 2, finalPhase: 3, scoring: 4, preview: 5 };

export const STEPS = [
  { title: "Players", shortTitle: "Players" },
  { title: "Pools", shortTitle: "Pools" },
  { title: "Qualifiers", shortTitle: "Qualify" },
  { title: "Final phase", shortTitle: "Finals" },
  { title: "Scoring", shortTitle: "Scoring" },
  { title: "Preview", shortTitle: "Preview" }
];
