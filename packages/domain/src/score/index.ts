export * from "./errors";
export * from "./findScoreError";
export * from "./formatScore";
export * from "./schema";
export * from "./scoreDraft";
