export * from "./ExportButton";
export * from "./ExportPanel";
export * from "./ExportSheet";
export type { ExportSubject } from "./exportMenu";
