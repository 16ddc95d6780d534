export * from "./errors";
export * from "./findScoreError";
export * from "./schema";
