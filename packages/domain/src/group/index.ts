export * from "./createGroup";
export * from "./errors";
export * from "./findGroupInconsistency";
export * from "./isBackupOverdue";
export * from "./runningSessions";
export * from "./schema";
export * from "./tournaments";
