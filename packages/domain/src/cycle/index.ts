export * from "./atpTable";
export * from "./calendar";
export * from "./cycles";
export * from "./errors";
export * from "./period";
export * from "./points";
export * from "./schema";
export * from "./sessions";
