export * from "./createGroup";
export * from "./errors";
export * from "./findGroupInconsistency";
export * from "./groupOrder";
export * from "./isBackupOverdue";
export * from "./runningSessions";
export * from "./schema";
export * from "./tournaments";
