export * from "./copyWithdrawals";
export * from "./latePlayers";
export * from "./lessonAttendance";
