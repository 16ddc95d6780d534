export * from "./latePlayers";
export * from "./lessonAttendance";
