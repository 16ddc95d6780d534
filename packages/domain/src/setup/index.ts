export * from "./attendanceDraft";
export * from "./draftChanges";
export * from "./finalPhaseRoutes";
export * from "./generateTournaments";
export * from "./playerOverlap";
export * from "./previewPools";
export * from "./resolveSetup";
export * from "./setupDraft";
