export * from "./assignCourts";
export * from "./courtPerPool";
export * from "./errors";
export * from "./schema";
export * from "./shareCourts";
