export * from "./attendanceDraft";
