export * from "./attendance";
export * from "./errors";
export * from "./names";
export * from "./players";
export * from "./schema";
