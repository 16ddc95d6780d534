export * from "./createGroup";
export * from "./errors";
export * from "./schema";
export * from "./tournaments";
