export * from "./attendance";
export * from "./deletePlayer";
export * from "./errors";
export * from "./names";
export * from "./players";
export * from "./schema";
