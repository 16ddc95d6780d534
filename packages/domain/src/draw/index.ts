export * from "./errors";
export * from "./schema";
export * from "./setupPreferences";
