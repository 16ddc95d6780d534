export type BoardSheetName =
  | "options"
  | "findPlayer"
  | "finish"
  | "lateArrival"
  | "attendance"
  | "courts"
  | "export"
  | "rename"
  | "delete";
